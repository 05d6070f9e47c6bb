import { spawn, spawnSync } from 'node:child_process';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/** Runs an entry point to its end with only `environment` set. */
export function runEntryPoint(args: string[], environment: object) {
  return spawnSync(process.execPath, args, {
    cwd: SERVER_DIRECTORY,
    env: environment,
    encoding: 'utf8',
  });
}

/** Starts the production entry on a loopback port, and kills it when the test ends. */
export async function startProductionProcess(environment: object) {
  const childProcess = spawn(process.execPath, ['src/main.ts'], {
    cwd: SERVER_DIRECTORY,
    env: { HOST: '127.0.0.1', PORT: '0', ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  onTestFinished(() => void childProcess.kill('SIGKILL'));
  const port = await new Promise((resolve, reject) => {
    childProcess.once('exit', (exitCode) =>
      reject(new Error(`Server exited before listening: exitCode=${exitCode}`)),
    );
    createInterface(childProcess.stdout).on('line', (line) => {
      const logEntry = JSON.parse(line);
      if (logEntry.port) resolve(logEntry.port);
    });
  });
  return { childProcess, port };
}
