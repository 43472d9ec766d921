import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import supertest from 'supertest';
import { expect, it, onTestFinished } from 'vitest';
import { startSmtpReceiver } from '../dev/fakes/smtp-receiver.ts';
import { createAdmin, createBatch, createStudent } from './support/factories.ts';
import { createCashBooking } from './support/front-desk.ts';
import { PROFILE } from './support/sign-in.ts';
import { databaseUrl, outbox, storageDirectory, clock } from './support/test-server.ts';

function spawnServer(settings) {
  const env = {
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: 'https://api.institute.example',
    SECRET_KEY: 'k'.repeat(32),
    MAIL_FROM: 'office@example.com',
    STORAGE_DIRECTORY: storageDirectory,
    PORT: '0',
    ...settings,
  };
  const child = spawn(process.execPath, ['--import=tsx', 'src/main.ts'], { env });
  const exitCode = once(child, 'exit').then(([code]) => code);
  onTestFinished(async () => {
    child.kill();
    await exitCode;
  });
  return { child, exitCode };
}

async function startServer() {
  // The production entry uses the system clock, so the fixtures' sessions must too.
  clock.freezeAt(new Date());
  const smtpReceiver = await startSmtpReceiver(outbox);
  onTestFinished(() => smtpReceiver.close());
  const server = spawnServer({ SMTP_URL: smtpReceiver.url });
  const [firstLogLine] = await once(createInterface(server.child.stdout), 'line');
  return {
    ...server,
    api: supertest.agent(`http://127.0.0.1:${JSON.parse(firstLogLine).address.port}`),
  };
}

it('reports that it has no gateway, SMS or push', async () => {
  const { api } = await startServer();

  expect((await api.get('/institute')).body.capabilities).toEqual({
    onlinePayment: false,
    sms: false,
    push: false,
  });
});

it('has no development routes', async () => {
  const { api } = await startServer();

  expect((await api.get('/dev/messages')).status).toBe(404);
});

it('signs a student up by email', async () => {
  const { api } = await startServer();
  const contact = 'arjun@example.com';
  await api.post('/auth/request-code').send({ contact });
  const [code] = outbox.messages[0].body.match(/\d{6}/);

  const response = await api.post('/auth/verify').send({ contact, code, profile: PROFILE });

  expect(response.body.user.email).toBe(contact);
});

it('takes an office booking', async () => {
  const { api } = await startServer();
  const admin = { api: api.auth((await createAdmin()).token, { type: 'bearer' }) };

  const enrolment = await createCashBooking(admin, await createStudent(), await createBatch());

  expect(enrolment.status).toBe('paid');
});

it('exits cleanly on SIGTERM', async () => {
  const { api, child, exitCode } = await startServer();
  await api.get('/health');

  child.kill('SIGTERM');

  expect(await exitCode).toBe(0);
});

it('names an invalid setting and does not start', async () => {
  const { child, exitCode } = spawnServer({ SECRET_KEY: 'short' });

  expect(await text(child.stderr)).toContain('SECRET_KEY');
  expect(await exitCode).toBe(1);
});
