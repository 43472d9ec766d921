import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, rm } from 'node:fs/promises';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import supertest from 'supertest';
import { expect, it, onTestFinished, vi } from 'vitest';
import { startSmtpReceiver } from '../dev/fakes/smtp-receiver.ts';
import { createAdmin, createBatch, createStudent } from './support/factories.ts';
import { createCashBooking } from './support/front-desk.ts';
import { requestUpload } from './support/records.ts';
import { PROFILE } from './support/sign-in.ts';
import { clock, databaseUrl, outbox, storageDirectory } from './support/test-server.ts';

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

async function startServer(settings) {
  // The production entry uses the system clock, so the fixtures' sessions must too.
  clock.freezeAt(new Date());
  const smtpReceiver = await startSmtpReceiver(outbox);
  onTestFinished(() => smtpReceiver.close());
  const server = spawnServer({ SMTP_URL: smtpReceiver.url, ...settings });
  const addressesByMessage = {};
  createInterface(server.child.stdout).on('line', (line) => {
    const { msg, address } = JSON.parse(line);
    addressesByMessage[msg] = address;
  });
  const { port } = await vi.waitUntil(() => addressesByMessage.Listening, { timeout: 50_000 });
  return {
    ...server,
    api: supertest.agent(`http://127.0.0.1:${port}`),
    metricsAddress: addressesByMessage['Serving metrics'],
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

it('counts requests on the metrics port', async () => {
  const { api, metricsAddress } = await startServer({ METRICS_PORT: '0' });
  await api.get('/courses');

  const response = await supertest(`http://127.0.0.1:${metricsAddress.port}`).get('/metrics');

  expect(response.text).toContain(
    'fairlead_request_duration_seconds_count{operation="listCourses",status="200"} 1',
  );
});

it.each([undefined, ''])('serves metrics on loopback when METRICS_HOST is %j', async (host) => {
  const { metricsAddress } = await startServer({ METRICS_PORT: '0', METRICS_HOST: host });

  expect(metricsAddress.address).toBe('127.0.0.1');
});

it('serves no metrics on the public port', async () => {
  const { api } = await startServer({ METRICS_PORT: '0' });

  expect((await api.get('/metrics')).status).toBe(404);
});

it('answers an upload with 503 when the temporary directory cannot be written', async () => {
  const temporaryDirectory = `${storageDirectory}/temporary`;
  await mkdir(temporaryDirectory, { recursive: true });
  const { api } = await startServer({ TMPDIR: temporaryDirectory });
  await rm(temporaryDirectory, { recursive: true });
  const student = { api: api.auth((await createStudent()).token, { type: 'bearer' }) };

  expect((await requestUpload(student)).status).toBe(503);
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
