import crypto from 'node:crypto';
import { syncBuiltinESMExports } from 'node:module';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { startSmtpReceiver } from '../../dev/fakes/smtp-receiver.ts';
import { createSmtpMailSender } from '../../src/adapters/mail-sender.ts';
import { runOverlapping } from '../support/concurrency.ts';
import { createStudent } from '../support/factories.ts';
import { listRows } from '../support/rows.ts';
import { receiveCode, verifyCode } from '../support/sign-in.ts';
import { api, clock, context, outbox } from '../support/test-server.ts';

const contact = 'arjun@example.com';

function requestCode(requestedContact = contact) {
  return api.post('/auth/request-code').send({ contact: requestedContact });
}

function receiveFixedCode(number) {
  vi.spyOn(crypto, 'randomInt').mockReturnValueOnce(number);
  syncBuiltinESMExports();
  return receiveCode(contact);
}

describe('requesting a code', () => {
  it('delivers it over SMTP', async () => {
    const receiver = await startSmtpReceiver(outbox);
    onTestFinished(() => receiver.close());
    context.mailSender = createSmtpMailSender(receiver.url, 'office@example.com');

    await requestCode();

    expect(outbox.messages).toMatchObject([
      { to: contact, body: expect.stringMatching(/^\d{6} /) },
    ]);
  });

  it('keeps leading zeros', async () => {
    expect(await receiveFixedCode(4217)).toBe('004217');
  });

  it('stores neither the code nor the contact in clear text', async () => {
    await receiveFixedCode(4217);

    expect(
      JSON.stringify([await listRows('oneTimeCodes'), await listRows('rateLimits')]),
    ).not.toMatch(/"004217"|arjun@/);
  });

  it('refuses a resend within 30 seconds', async () => {
    await requestCode();
    clock.advanceSeconds(29);

    expect(await requestCode()).toMatchObject({ status: 429, headers: { 'retry-after': '30' } });
  });

  it('refuses the eleventh code in an hour', async () => {
    for (let count = 0; count < 10; count += 1) {
      await requestCode().expect(204);
      clock.advanceSeconds(30);
    }

    expect((await requestCode()).status).toBe(429);
  });

  it('allows an immediate resend after an SMTP outage', async () => {
    context.mailSender = { send: () => Promise.reject(new Error('ECONNREFUSED')) };
    await requestCode().expect(503);
    context.mailSender = outbox.mailSender;

    expect((await requestCode()).status).toBe(204);
  });

  it('asks for an email address when there is no SMS sender', async () => {
    context.smsSender = undefined;

    expect((await requestCode('9123456789')).body.code).toBe('sms_unavailable');
  });
});

describe('verifying a code', () => {
  it.each([
    ['004217', 200],
    ['4217', 400],
    ['004218', 422],
  ])('answers %s with %i when 004217 was sent', async (code, expectedStatus) => {
    await createStudent({ email: contact });
    await receiveFixedCode(4217);

    expect((await verifyCode({ contact, code })).status).toBe(expectedStatus);
  });

  it('refuses it after 10 minutes', async () => {
    const code = await receiveCode(contact);
    clock.advanceSeconds(600);

    expect((await verifyCode({ contact, code })).body.code).toBe('code_expired');
  });

  it('refuses it a second time', async () => {
    await createStudent({ email: contact });
    const code = await receiveCode(contact);
    await verifyCode({ contact, code }).expect(200);

    expect((await verifyCode({ contact, code })).body.code).toBe('code_expired');
  });

  it('refuses it once a newer code was sent', async () => {
    const code = await receiveFixedCode(111_111);
    clock.advanceSeconds(30);
    await receiveFixedCode(222_222);

    expect((await verifyCode({ contact, code })).body.code).toBe('code_incorrect');
  });

  it('compares only 5 of 20 concurrent wrong codes', async () => {
    await receiveFixedCode(111_111);
    const guesses = Array(20).fill(() => verifyCode({ contact, code: '222222' }));

    const responses = await runOverlapping('select from one_time_codes for update', guesses);

    expect(responses.filter(({ body }) => body.code === 'code_incorrect')).toHaveLength(5);
  });
});
