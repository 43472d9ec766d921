import { describe, expect, it } from 'vitest';
import { createAdmin, createBatch, createClient, createStudent } from '../support/factories.ts';
import { createCashBooking } from '../support/front-desk.ts';
import { signIn } from '../support/sign-in.ts';

const WALK_IN = { fullName: 'Sagar Bhoir', dob: '2003-08-19', mobile: '9123456789' };

describe('search', () => {
  it.each(['bhoir sag', '091234 56789', 'Sagar@Example.com', '18nm 1234', 'rc/26-27/1'])(
    'finds a student by "%s"',
    async (search) => {
      const admin = await createAdmin();
      const student = await createStudent({
        fullName: 'Sagar Bhoir',
        mobile: '+919123456789',
        email: 'sagar@example.com',
        indosNo: '18NM1234',
      });
      await createCashBooking(admin, student, await createBatch());

      expect((await admin.api.get('/admin/students').query({ search })).body.items).toMatchObject([
        { id: student.id },
      ]);
    },
  );

  it('treats a percent sign as text', async () => {
    const admin = await createAdmin();

    expect((await admin.api.get('/admin/students').query({ search: '%' })).body.items).toEqual([]);
  });
});

describe('a walk-in', () => {
  it('later signs in with that contact and finds the booking', async () => {
    const admin = await createAdmin();
    const { body: student } = await admin.api.post('/admin/students').send(WALK_IN);
    await createCashBooking(admin, student, await createBatch());

    const { body: session } = await signIn('9123456789', { dob: '2003-08-19' });

    expect((await createClient(session.token).get('/enrolments')).body.items).toMatchObject([
      { status: 'paid' },
    ]);
  });

  it.each([
    ['verified', 422],
    ['unverified', 200],
  ])("whose mobile is another account's %s one gets %i", async (mobileStatus, expectedStatus) => {
    const admin = await createAdmin();
    await createStudent({ mobile: '+919123456789', mobileStatus });

    expect((await admin.api.post('/admin/students').send(WALK_IN)).status).toBe(expectedStatus);
  });
});

describe('editing', () => {
  it.each([
    ['office_entered', { mobile: '+919123456789' }],
    ['verified', { code: 'contact_verified' }],
  ])('answers a change of a %s mobile number with %o', async (mobileStatus, expected) => {
    const [admin, student] = await Promise.all([
      createAdmin(),
      createStudent({ mobile: '+919000000001', mobileStatus }),
    ]);

    const response = await admin.api
      .put(`/admin/students/${student.id}`)
      .send({ ...WALK_IN, email: student.email });

    expect(response.body).toMatchObject(expected);
  });
});
