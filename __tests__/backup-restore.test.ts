import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { createDatabase, dropDatabase } from '../dev/database';
import { createUser } from './support/accounts';
import { listLogIds } from './support/log-requests';
import { startMediaPhone } from './support/media-phone';
import { createMediaItem } from './support/media-server';
import { PHOTO_CONTENT } from './support/test-media';
import { startTestServer } from './support/test-server';

const MANUAL_PATH = path.join(__dirname, '../docs/deployment.md');

const runProgram = promisify(execFile);

let server;
let backupDirectory;

/** pg_dump refuses a server with a higher major version than its own. */
async function canDumpDatabase() {
  const { stdout } = await runProgram('pg_dump', ['--version']).catch(() => ({
    stdout: '0',
  }));
  const { rows } = await server.pool.query('SHOW server_version');
  const parseMajorVersion = text => Number(text.match(/\d+/)[0]);
  return parseMajorVersion(stdout) >= parseMajorVersion(rows[0].server_version);
}

/** Runs the first shell block under `heading` in the deployment manual. */
async function runDocumentedCommands(heading) {
  const [, section] = (await readFile(MANUAL_PATH, 'utf8')).split(
    `## ${heading}\n`,
  );
  const [, commands] = section.match(/```sh\n(.+?)```/s);
  await runProgram('sh', ['-euc', commands], {
    cwd: backupDirectory,
    env: {
      ...process.env,
      DATABASE_URL: server.databaseUrl,
      MEDIA_DIRECTORY: getMediaDirectory(),
    },
  });
}

function getMediaDirectory() {
  return path.dirname(server.mediaStore.stagingDirectory);
}

async function eraseServerData() {
  await dropDatabase(server.databaseUrl);
  await createDatabase(server.databaseUrl);
  await rm(getMediaDirectory(), { recursive: true });
}

beforeEach(async ({ skip }) => {
  server = await startTestServer();
  backupDirectory = await mkdtemp(path.join(tmpdir(), 'sumbi-backup-'));
  skip(
    !(await canDumpDatabase()),
    "PATH has no pg_dump of the server's version.",
  );
});

afterEach(async () => {
  await server.close();
  await rm(backupDirectory, { recursive: true });
});

test('a restored server has the session and the photo of the backup', async () => {
  const photo = await createMediaItem(server);
  await photo.putContent(PHOTO_CONTENT);
  await runDocumentedCommands('Back up');

  await eraseServerData();
  await runDocumentedCommands('Restore');

  await photo.getContent().expect(200, PHOTO_CONTENT);
});

test('a phone returns a dive and its photo from after the backup to a restored server', async () => {
  const phone = await startMediaPhone(server);
  const { api } = await createUser(server, { email: phone.email });
  const earlierLog = await phone.saveLog();
  await phone.waitForStatus('uploaded');
  await runDocumentedCommands('Back up');
  const laterLog = await phone.saveLog();
  await phone.waitForStatus('uploaded');
  const laterPhoto = phone
    .listItems()
    .find(({ logId }) => logId === laterLog.id);

  phone.device.setNetwork({ isOnline: false });
  await eraseServerData();
  await runDocumentedCommands('Restore');
  phone.device.setNetwork({ isOnline: true });
  await phone.syncRecords();
  await phone.waitForStatus('uploaded');

  expect(await listLogIds(api)).toEqual([earlierLog.id, laterLog.id]);
  await api
    .get(`/v1/media/${laterPhoto.id}/content`)
    .expect(200, PHOTO_CONTENT);
});
