import { parseArgs } from 'node:util';
import { dateSchema } from '../http/fieldSchemas.ts';
import { deleteSeason, previewSeasonDeletion } from '../modules/maintenance/deleteSeason.ts';
import { runInContext } from '../runtime.ts';
import { runDatabaseCommand } from './runCommand.ts';

await runDatabaseCommand(async (runtime) => {
  const { values } = parseArgs({
    options: { through: { type: 'string' }, confirm: { type: 'boolean' } },
  });
  const { data: lastDate } = dateSchema.safeParse(values.through);
  if (!lastDate)
    throw new Error('Usage: npm run delete-season -- --through YYYY-MM-DD [--confirm]');

  const runOperation = values.confirm ? deleteSeason : previewSeasonDeletion;
  const counts = await runInContext(runtime, (context) => runOperation(context, lastDate));
  console.log(`Pilgrims, with their stays, history and issues: ${counts.pilgrims}`);
  console.log(`Notifications: ${counts.notifications}`);
  console.log(`Guides' phone numbers: ${counts.guidePhones}`);
  console.log(`Idempotency keys: ${counts.idempotencyKeys}`);
  console.log(values.confirm ? 'Deleted.' : 'Nothing was deleted. Add --confirm to delete these.');
});
