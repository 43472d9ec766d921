import { writeFile } from 'node:fs/promises';
import { describe, expect, it, vi } from 'vitest';
import { startSmtpReceiver } from '../../dev/fakes/smtp-receiver.ts';
import { createSmtpMailSender } from '../../src/adapters/mail-sender.ts';
import { createStudent } from '../support/factories.ts';
import { requestUpload } from '../support/records.ts';
import { listRows } from '../support/rows.ts';
import { api, context, outbox, storageDirectory } from '../support/test-server.ts';

describe('with the SMTP server down', () => {
  async function requestCode() {
    const smtpReceiver = await startSmtpReceiver(outbox);
    smtpReceiver.close();
    context.mailSender = createSmtpMailSender(smtpReceiver.url, 'office@example.com');
    return api.post('/auth/request-code').send({ contact: 'arjun@example.com' });
  }

  it('says that the code was not sent', async () => {
    expect(await requestCode()).toMatchObject({
      status: 503,
      body: { message: 'We could not send the code. Try again in a moment.' },
    });
  });

  it('stores no code', async () => {
    await requestCode();

    expect(await listRows('oneTimeCodes')).toEqual([]);
  });
});

describe('with storage that cannot be written', () => {
  it('says that the file was not saved', async () => {
    await writeFile(storageDirectory, 'A file has the path of the directory.');

    expect(await requestUpload(await createStudent())).toMatchObject({
      status: 503,
      body: { message: 'We could not save the file. Try again.' },
    });
  });

  it("closes the upload's temporary file", async () => {
    const save = vi.fn().mockRejectedValue(new Error('ENOSPC'));
    context.fileStorage = { save };

    await requestUpload(await createStudent());

    expect(save.mock.lastCall[0].destroyed).toBe(true);
  });
});
