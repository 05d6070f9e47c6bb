import { applyMigrations } from '../db/migrate.ts';
import { runDatabaseCommand } from './runCommand.ts';

await runDatabaseCommand(async ({ pool }) => {
  await applyMigrations(pool);
  console.log('Migrations applied.');
});
