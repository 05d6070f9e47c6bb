import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

const CHILD_ENTRY_PATH = path.resolve(__dirname, '../../server/tests/support/testServerChild.ts');

/** Runs the real server on a temporary database, in a child process. Await each command before the next. */
export async function forkTestServer() {
  const childProcess = fork(CHILD_ENTRY_PATH, { execArgv: [] });
  const exitPromise = once(childProcess, 'exit');

  async function receiveResult() {
    const [message] = await Promise.race([once(childProcess, 'message'), exitPromise]);
    if (!childProcess.connected)
      throw new Error(`Test server exited: exitCode=${childProcess.exitCode}`);
    return message.result;
  }

  function sendCommand(command: string, argument?: unknown) {
    childProcess.send({ command, argument });
    return receiveResult();
  }

  return {
    url: await receiveResult(),
    /** Restores the real clock, leaves one admin in the database and returns their credentials. */
    reset: () => sendCommand('reset'),
    setNow: (isoTimestamp: string) => sendCommand('setNow', isoTimestamp),
    /** Replaces all data with the dev data. */
    seed: () => sendCommand('seed'),
    createBackup: () => sendCommand('createBackup'),
    restoreBackup: () => sendCommand('restoreBackup'),
    async stop() {
      childProcess.disconnect();
      await exitPromise;
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof forkTestServer>>;
