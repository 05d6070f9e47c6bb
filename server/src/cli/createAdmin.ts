import { parseArgs } from 'node:util';
import promptPassword from '@inquirer/password';
import { z } from 'zod';
import { staffInputSchema } from '../modules/staff/schemas.ts';
import { createStaff } from '../modules/staff/service.ts';
import { runDatabaseCommand } from './runCommand.ts';

await runDatabaseCommand(async ({ db }) => {
  const { values } = parseArgs({
    options: { email: { type: 'string' }, name: { type: 'string' } },
  });
  if (!values.email || !values.name)
    throw new Error('Usage: npm run create-admin -- --email EMAIL --name NAME');

  const password = process.env.ADMIN_PASSWORD ?? (await promptPassword({ message: 'Password:' }));
  const input = staffInputSchema.safeParse({ ...values, password, role: 'admin' });
  if (!input.success) throw new Error(z.prettifyError(input.error));

  const admin = await createStaff(db, { ...input.data, mustChangePassword: false });
  console.log(`Admin created: email=${admin.email}, id=${admin.id}`);
});
