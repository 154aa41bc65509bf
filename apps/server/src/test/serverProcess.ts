import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

const DEV_SERVER_PATH = path.resolve(__dirname, '../../../../dev/server.ts');

/** Runs the dev entry point in a child process, and resolves when it prints its first line. */
export async function spawnDevServer(environment: Record<string, string>) {
  const child = spawn(process.execPath, ['--import', 'tsx', DEV_SERVER_PATH], {
    env: { ...process.env, DEV_SERVER_HOST: '127.0.0.1', DEV_SERVER_PORT: '0', ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = once(child, 'exit').then(([code]) => code);
  const lines = createInterface(child.stdout);
  const [firstLine = '']: string[] = await Promise.race([
    once(lines, 'line'),
    once(lines, 'close'),
  ]);

  const url = /http:\/\/[\d.:]+/.exec(firstLine)?.[0] ?? '';

  function stopProcess(signal: NodeJS.Signals) {
    child.kill(signal);
    return exitCode;
  }

  const isHealthy = () =>
    fetch(`${url}/health`).then(
      ({ ok }) => ok,
      () => false,
    );

  /** Sends SIGTERM and resolves when the server refuses new requests. */
  async function beginShutdown() {
    child.kill('SIGTERM');
    while (await isHealthy()) continue;
  }

  return { firstLine, url, exitCode, stopProcess, beginShutdown };
}
