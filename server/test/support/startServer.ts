import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { READING_PATH } from '../../../contracts/reading';

const ENTRY_PATH = path.join(__dirname, '../../dist/server/src/main.js');
const DEFAULT_ENVIRONMENT = {
  HOST: '127.0.0.1',
  PORT: '0',
  RATE_LIMIT_PER_MINUTE: '10000',
  // As in `npm run server`: glibc then returns freed image buffers to the system.
  MALLOC_MMAP_THRESHOLD_: '131072',
};

export type RunningServer = Awaited<ReturnType<typeof startServer>>;

/** Starts the compiled server in its own process, on a free port. */
export async function startServer(environment: Record<string, string> = {}) {
  const child = spawn(process.execPath, [ENTRY_PATH], {
    env: { ...DEFAULT_ENVIRONMENT, ...environment },
  });
  const exit = once(child, 'close');
  let log = '';

  const url = await new Promise<string>((resolve, reject) => {
    function appendLog(chunk: Buffer) {
      log += chunk.toString();
      const [, address] = /ready: (http:[\d/.:]+)/.exec(log) ?? [];
      if (address) resolve(address);
    }
    child.stdout.on('data', appendLog);
    child.stderr.on('data', appendLog);
    void exit.then(() => reject(new Error(`The server exited during start-up:\n${log}`)));
  });

  return {
    url,
    pid: child.pid,
    getLog: () => log,
    postPhoto: (jpeg: Uint8Array, headers: Record<string, string> = {}, signal?: AbortSignal) =>
      fetch(url + READING_PATH, {
        method: 'POST',
        headers: { 'Content-Type': 'image/jpeg', 'Accept-Language': 'en-US', ...headers },
        body: new Uint8Array(jpeg),
        signal,
      }),
    async stopServer() {
      child.kill('SIGTERM');
      await exit;
    },
  };
}
