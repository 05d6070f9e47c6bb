import cors from 'cors';
import { truncateAllTables } from '../../dev/databaseAdmin.ts';
import { seedWorkingDay } from '../../dev/seed/index.ts';
import { runInContext } from '../../src/runtime.ts';
import { startTestServer } from './testServer.ts';

// The app's test suites fork this file and control the server through IPC messages.
const server = await startTestServer({ entryMiddleware: cors({ maxAge: 600 }) });

const commands = {
  reset: server.reset,
  setNow: server.setNow,
  createBackup: server.createBackup,
  restoreBackup: server.restoreBackup,
  async seed() {
    await truncateAllTables(server.runtime.db);
    await runInContext(server.runtime, seedWorkingDay);
  },
};

process.on('message', async ({ command, argument }) =>
  process.send({ result: await commands[command](argument) }),
);
process.once('disconnect', async () => {
  await server.stop();
  process.exit(0);
});
process.send({ result: server.url });
