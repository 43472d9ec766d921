import { describe, expect, it } from 'vitest';
import { createAdmin, createStudent } from '../support/factories.ts';
import { uploadDocument } from '../support/records.ts';
import { api, clock } from '../support/test-server.ts';

const INSTITUTE = {
  name: 'Fairlead Academy',
  address: 'Plot 14\nHarbour Road',
  privacyNotice: 'We keep your data safe.',
};

async function getAdminHome() {
  const admin = await createAdmin();
  return (await admin.api.get('/admin/home').expect(200)).body;
}

async function updateInstitute(overrides = {}) {
  const admin = await createAdmin();
  return admin.api.put('/admin/institute').send({ ...INSTITUTE, ...overrides });
}

describe('the admin home', () => {
  it('counts only deletion requests that are open', async () => {
    await createStudent({ deletionRequestedAt: clock.now() });
    await createStudent({ deletionRequestedAt: clock.now(), erasedAt: clock.now() });

    expect(await getAdminHome()).toMatchObject({ deletionRequestCount: 1 });
  });

  it('lists the set-up steps that remain', async () => {
    await updateInstitute();

    expect((await getAdminHome()).setupItems).toMatchObject([
      { link: '/admin/courses/new' },
      { link: '/admin/batches/new' },
    ]);
  });
});

describe('institute settings', () => {
  it('store the address on one line and numbers in international form', async () => {
    await updateInstitute({ whatsapp: '91234 56789' });

    expect((await api.get('/institute')).body).toMatchObject({
      address: 'Plot 14, Harbour Road',
      whatsapp: '+919123456789',
    });
  });

  it('refuse a malformed GSTIN', async () => {
    expect((await updateInstitute({ gstin: '1234' })).body.fieldErrors).toHaveProperty('gstin');
  });
});

it('counts pending documents on the Admin home', async () => {
  const admin = await createAdmin();
  await uploadDocument(await createStudent());

  expect((await admin.api.get('/admin/home')).body.documentCount).toBe(1);
});
