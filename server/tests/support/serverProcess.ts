import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { onTestFinished } from 'vitest';
import { createApiClient, type ApiClient } from './apiClient.ts';
import { SERVER_DIRECTORY } from './entryPoint.ts';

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

/** Starts the production entry as if behind a proxy, and returns a client with `token` for it. */
export async function startProxiedProcess(databaseUrl: string, { token }: ApiClient) {
  const { childProcess, port } = await startProductionProcess({
    DATABASE_URL: databaseUrl,
    TRUST_PROXY: '1',
  });
  const client = createApiClient(`http://127.0.0.1:${port}`, token, {
    'X-Forwarded-Proto': 'https',
  });
  return { childProcess, client };
}
