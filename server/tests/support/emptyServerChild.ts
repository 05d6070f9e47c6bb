import cors from 'cors';
import { startTestServer } from './testServer.ts';

// A migrated server with no account. The parent gets the database's URL to run commands against it.
const { url, runtime, stop } = await startTestServer({ entryMiddleware: cors() });
process.once('disconnect', () => stop().then(() => process.exit(0)));
process.send({ url, databaseUrl: runtime.databaseUrl });
