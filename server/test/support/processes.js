import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

/** Runs a built entry point under dist/ and collects its output. */
function spawnEntryPoint(relativePath, commandArguments, environment) {
  const path = fileURLToPath(
    new URL(`../../dist/${relativePath}`, import.meta.url),
  );
  const child = spawn(process.execPath, [path, ...commandArguments], {
    env: { ...process.env, ...environment },
  });
  const output = { stdout: '', stderr: '' };
  for (const streamName of ['stdout', 'stderr']) {
    child[streamName].setEncoding('utf8').on('data', text => {
      output[streamName] += text;
    });
  }
  const result = once(child, 'close').then(([exitCode]) => ({
    exitCode,
    ...output,
  }));
  return { child, output, result };
}

/** Starts an operator command. `result` resolves to `{exitCode, stdout, stderr}`. */
export function spawnCli(databaseUrl, commandArguments) {
  return spawnEntryPoint('cli/main.js', commandArguments, {
    DATABASE_URL: databaseUrl,
  });
}

export function runCli(databaseUrl, commandArguments) {
  return spawnCli(databaseUrl, commandArguments).result;
}

export function spawnServer(environment) {
  return spawnEntryPoint('main.js', [], { PORT: '0', ...environment });
}

/** Starts a server process on a free port and resolves once it listens. */
export async function startServerProcess(environment) {
  const { child, output, result } = spawnServer(environment);
  const url = await new Promise((resolve, reject) => {
    child.stdout.on('data', () => {
      const match = /Listening on (http:[^"]+)/.exec(output.stdout);
      if (match) {
        resolve(match[1]);
      }
    });
    result.then(({ stderr }) =>
      reject(new Error(`The server exited before listening: ${stderr}`)),
    );
  });
  return {
    url,
    child,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return result;
    },
  };
}
