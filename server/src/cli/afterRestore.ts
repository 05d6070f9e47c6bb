import { applyMigrations } from '../db/migrate.ts';
import { resetSync } from '../modules/maintenance/resetSync.ts';
import { runInContext } from '../runtime.ts';
import { runDatabaseCommand } from './runCommand.ts';

await runDatabaseCommand(async (runtime) => {
  // The backup can be older than this release.
  await applyMigrations(runtime.pool);
  await runInContext(runtime, ({ db }) => resetSync(db));
  // A dump holds no planner statistics.
  await runtime.pool.query('analyze');
  console.log('New sync epoch started: every phone downloads its data again at its next refresh.');
});
