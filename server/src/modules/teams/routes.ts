import { deleteRecord, updateRecord } from '../../db/records.ts';
import { teams } from '../../db/schema/index.ts';
import { defineResourceRoutes } from '../../http/defineResourceRoutes.ts';
import { searchQuerySchema } from '../../http/fieldSchemas.ts';
import { teamInputSchema, teamPatchSchema, teamSchema } from './schemas.ts';
import { createTeam, getTeam, listTeams } from './service.ts';

export const teamRoutes = defineResourceRoutes({
  path: '/teams',
  name: 'Team',
  pluralName: 'Teams',
  writeRole: 'admin',
  schemas: {
    record: teamSchema,
    query: searchQuerySchema,
    input: teamInputSchema,
    patch: teamPatchSchema,
  },
  listRecords: listTeams,
  getRecord: getTeam,
  createRecord: ({ db }, input) => createTeam(db, input),
  updateRecord: ({ db }, id, patch) => updateRecord(db, teams, id, patch),
  deleteRecord: ({ db }, id) => deleteRecord(db, teams, id),
});
