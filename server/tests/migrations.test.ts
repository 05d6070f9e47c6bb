import { expect, onTestFinished, test } from 'vitest';
import { dropDatabase } from '../dev/databaseAdmin.ts';
import journal from '../migrations/meta/_journal.json' with { type: 'json' };
import { createMany } from './support/factories.ts';
import { createTestDatabase, startTestInstance } from './support/testServer.ts';

test('two instances that start on an empty database apply each migration once', async () => {
  const databaseUrl = await createTestDatabase();
  onTestFinished(() => dropDatabase(databaseUrl));
  const instances = await createMany(2, () => startTestInstance(databaseUrl));
  for (const instance of instances) onTestFinished(instance.stop);

  const { rowCount } = await instances[0].runtime.pool.query(
    'select from drizzle.__drizzle_migrations',
  );
  expect(rowCount).toBe(journal.entries.length);
});
