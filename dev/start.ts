import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { configSchema, parseEnvironment } from '../server/src/config';
import { runCommand } from '../server/src/run-command';
import { DEFAULT_DATABASE_URL, openDevDatabase } from './database';
import { servePreviewSource } from './preview/serve';
import { startDevServer } from './server';
import { printMail } from './stand-ins/mailer';
import { TEST_LOGINS } from './test-logins';

const REACT_NATIVE_CLI = path.join(
  __dirname,
  '../node_modules/react-native/cli.js',
);

runCommand(async () => {
  const config = parseEnvironment(configSchema.partial(), process.env);
  const pool = await openDevDatabase(
    config.DATABASE_URL ?? DEFAULT_DATABASE_URL,
  );
  const host = process.env.DEV_HOST || '127.0.0.1';
  const metro = fork(REACT_NATIVE_CLI, [
    'start',
    '--no-interactive',
    '--host',
    host,
  ]);
  process.on('exit', () => metro.kill());
  const api = await startDevServer({
    pool,
    host,
    port: config.PORT ?? 3000,
    config,
    onMail: printMail,
  });
  const preview = await servePreviewSource(api.url);

  console.log(`
Sumbi is running.
  Preview  ${preview.url}
  API      ${api.url}
  Metro    http://localhost:8081
Test logins (the sign-in code prints here):
  ${TEST_LOGINS.sample.email}  with sample data
  ${TEST_LOGINS.empty.email}  empty
`);

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  process.exit();
});
