import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/** Runs an entry point to its end with only `environment` set. */
export function runEntryPoint(args: string[], environment: object) {
  return spawnSync(process.execPath, args, {
    cwd: SERVER_DIRECTORY,
    env: environment,
    encoding: 'utf8',
  });
}
