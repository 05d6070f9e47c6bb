import type { ReactNode } from 'react';
import { RecordLoader } from '../../../../src/components/domain/admin/RecordLoader';
import { TeamForm } from '../../../../src/components/domain/admin/TeamForm';

export default function EditTeamScreen(): ReactNode {
  return (
    <RecordLoader resource="teams" requestRecord={(api, id) => api.getTeam(id)}>
      {(team) => <TeamForm team={team} />}
    </RecordLoader>
  );
}
