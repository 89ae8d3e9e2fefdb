import { execFile, execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { promisify } from 'node:util';
import { mapValues, memoize } from 'es-toolkit';
import { scripts } from '../server/package.json';
import { configSchema } from '../server/src/config';

const SERVER_DIRECTORY = path.join(__dirname, '../server');

// Once, because a second build would rewrite the bundle while a server loads it.
const buildServer = memoize(() =>
  execFileSync(process.execPath, ['build.mjs'], { cwd: SERVER_DIRECTORY }),
);

async function readListeningPort(log: Readable): Promise<number> {
  for await (const line of createInterface(log)) {
    const { port } = JSON.parse(line);
    if (port) {
      return port;
    }
  }
  throw new Error('The production server exited before it was listening.');
}

/** Builds the production server and runs it in a child process on a free loopback port. It sends mail only if `environment` has `SMTP_URL`. */
export async function startProductionServer(
  environment: Record<string, string>,
) {
  buildServer();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'sumbi-media-'));
  // The script of `npm start`, without npm. Its `exec` makes the child the server itself.
  const child = spawn(scripts.start, {
    shell: true,
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      // An empty variable counts as unset, and keeps the developer's .env from setting it.
      ...mapValues(configSchema.shape, () => ''),
      LISTEN_HOST: '127.0.0.1',
      PORT: '0',
      SMTP_URL: 'smtp://mail.invalid',
      MAIL_FROM: 'no-reply@sumbi.test',
      MEDIA_DIRECTORY: mediaDirectory,
      ...environment,
    },
  });
  const exitEvent = once(child, 'exit');
  const port = await readListeningPort(child.stdout);
  // A full pipe would block the server's logger.
  child.stdout.resume();

  return {
    url: `http://127.0.0.1:${port}`,
    async measureMemoryMb(): Promise<number> {
      const { stdout: residentKib } = await promisify(execFile)('ps', [
        '-o',
        'rss=',
        '-p',
        String(child.pid),
      ]);
      return Number(residentKib) / 1024;
    },
    /** Sends SIGKILL and waits for the exit. Call `stop` too, which removes the temporary files. */
    async kill(): Promise<void> {
      child.kill('SIGKILL');
      await exitEvent;
    },
    /** Sends SIGTERM and resolves to the exit code. */
    async stop(): Promise<number | null> {
      child.kill('SIGTERM');
      const [exitCode] = await exitEvent;
      await rm(mediaDirectory, { recursive: true, force: true });
      return exitCode;
    },
  };
}

export type ProductionServer = Awaited<
  ReturnType<typeof startProductionServer>
>;
