import { spawnSync } from 'node:child_process';
import { SetupError } from './setupError.mjs';

const PROJECT_DIRECTORY = new URL('../..', import.meta.url);

/** Runs a shell command in the project's root, with its output on the terminal. */
export function runCommand(command, environment = {}) {
  const { status } = spawnSync(command, {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...environment },
    shell: true,
    stdio: 'inherit',
  });
  if (status !== 0) {
    throw new SetupError(`\`${command}\` failed. Fix the error above.`);
  }
}
