import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { mapValues } from 'es-toolkit';
import { scripts } from '../server/package.json';
import { configSchema } from '../server/src/config';

const SERVER_DIRECTORY = path.join(__dirname, '../server');

async function readListeningPort(log: Readable): Promise<number> {
  for await (const line of createInterface(log)) {
    const { port } = JSON.parse(line);
    if (port) {
      return port;
    }
  }
  throw new Error('The production server exited before it was listening.');
}

/** Builds the production server and runs it in a child process on a free port. It cannot send mail. */
export async function startProductionServer(
  environment: Record<string, string>,
) {
  execFileSync(process.execPath, ['build.mjs'], { cwd: SERVER_DIRECTORY });
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'sumbi-media-'));
  // The arguments of `npm start`, without npm, so that signals and `pid` refer to the server.
  const nodeArguments = scripts.start.split(' ').slice(1);
  const child = spawn(process.execPath, nodeArguments, {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      // An empty variable counts as unset, and keeps the developer's .env from setting it.
      ...mapValues(configSchema.shape, () => ''),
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
    pid: child.pid,
    /** Sends SIGTERM and resolves to the exit code. */
    async stop(): Promise<number | null> {
      child.kill('SIGTERM');
      const [exitCode] = await exitEvent;
      await rm(mediaDirectory, { recursive: true, force: true });
      return exitCode;
    },
  };
}
