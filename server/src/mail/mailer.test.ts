import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import request from 'supertest';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { createEmail } from '../../../__tests__/support/accounts';
import { startTestServer } from '../../../__tests__/support/test-server';
import { createSmtpMailer } from './mailer';

const receivedMails = [];
let smtpServer;
let smtpPort = 0;
let server;

async function startSmtpServer() {
  smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, _session, callback) {
      receivedMails.push(await simpleParser(stream));
      callback();
    },
  });
  const listener = smtpServer.listen(smtpPort, '127.0.0.1');
  await once(listener, 'listening');
  smtpPort = listener.address().port;
}

function stopSmtpServer() {
  return new Promise(resolve => smtpServer.close(resolve));
}

function requestCode(email, language = 'en') {
  return request(server.url).post('/v1/auth/codes').send({ email, language });
}

function sendLastCode() {
  const { to, text } = receivedMails.at(-1);
  return request(server.url)
    .post('/v1/auth/sessions')
    .send({ email: to.text, code: text.match(/\d{6}/)[0] });
}

async function requestCodesDuringOutage(email, requestCount) {
  await stopSmtpServer();
  for (let index = 0; index < requestCount; index++) {
    await requestCode(email).expect(503);
  }
  await startSmtpServer();
}

beforeAll(async () => {
  await startSmtpServer();
  server = await startTestServer({
    mailer: createSmtpMailer({
      smtpUrl: `smtp://127.0.0.1:${smtpPort}`,
      from: 'Sumbi <sign-in@sumbi.test>',
    }),
  });
});

afterAll(async () => {
  await server.close();
  await stopSmtpServer();
});

it('delivers a code that signs the recipient in', async () => {
  await requestCode(createEmail()).expect(204);
  await sendLastCode().expect(201);
});

it.each([
  ['en', /^Your Sumbi sign-in code: \d{6}$/],
  ['ko', /^숨비 로그인 코드: \d{6}$/],
  ['ja', /^スンビのログインコード：\d{6}$/],
  ['zh', /^Sumbi 登录验证码：\d{6}$/],
])('writes the mail in %s', async (language, expectedSubject) => {
  await requestCode(createEmail(), language);
  expect(receivedMails.at(-1).subject).toMatch(expectedSubject);
});

it('sends a code after an SMTP outage, however often it was requested during it', async () => {
  const email = createEmail();
  await requestCodesDuringOutage(email, 21);
  await requestCode(email).expect(204);
});

it('keeps a delivered code valid when sending another fails', async () => {
  const email = createEmail();
  await requestCode(email);
  await requestCodesDuringOutage(email, 1);
  await sendLastCode().expect(201);
});
