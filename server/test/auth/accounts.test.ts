import { describe, expect, it } from 'vitest';
import { createAdmin, createClient, createStudent } from '../support/factories.ts';
import { PROFILE, receiveCode, signIn, signUp, verifyCode } from '../support/sign-in.ts';
import { clock, database } from '../support/test-server.ts';

const DAY_SECONDS = 86_400;
const contact = 'arjun@example.com';

describe('sign-up', () => {
  it('returns a token for a new student account', async () => {
    const { body } = await signUp(' Arjun@Example.com ');

    const response = await createClient(body.token).get('/me');
    expect(response.body).toMatchObject({ role: 'student', email: contact, isEmailVerified: true });
  });

  it('keeps the code valid while it asks for the profile', async () => {
    const code = await receiveCode(contact);

    expect((await verifyCode({ contact, code })).body.code).toBe('profile_required');
    expect((await verifyCode({ contact, code, profile: PROFILE })).status).toBe(200);
  });

  it.each(["Zoë D'Souza", 'Tenzin', 'K. P. Nair-Menon'])(
    'accepts the name %s',
    async (fullName) => {
      expect((await signUp(contact, { fullName })).body.user.fullName).toBe(fullName);
    },
  );

  it.each([
    ['fullName', 'अर्जुन'],
    ['fullName', '<script>'],
    ['indosNo', '1234'],
    ['cdcNo', 'M'],
    ['mobile', '12345'],
    ['dob', '1996-02-30'],
    ['acceptsPrivacyNotice', false],
  ])('names the field when %s is %s', async (field, value) => {
    const { body } = await signUp(contact, { [field]: value });

    expect(Object.keys(body.fieldErrors)).toEqual([`profile.${field}`]);
  });

  it('refuses a date of birth in the future', async () => {
    expect((await signUp(contact, { dob: '2030-01-01' })).body.code).toBe('invalid_dob');
  });

  it('normalises the INDoS number', async () => {
    expect((await signUp(contact, { indosNo: '18 nm 1234' })).body.user.indosNo).toBe('18NM1234');
  });

  it('accepts a referral code in any letter case', async () => {
    const referrer = await createStudent();

    const { body } = await signUp(contact, { referralCode: referrer.referralCode.toLowerCase() });

    expect(body.user.referredBy).toBe(referrer.id);
  });

  it('reports an unknown referral code on its field', async () => {
    const { body } = await signUp(contact, { referralCode: 'ZZZZZ0' });

    expect(body.fieldErrors).toEqual({ referralCode: 'We do not know this referral code' });
  });
});

describe('contacts', () => {
  it.each(['9123456789', '09123456789', '+91 91234-56789'])(
    'signs %s in to the one account',
    async (mobile) => {
      const student = await createStudent({ mobile: '+919123456789', mobileStatus: 'verified' });

      expect((await signIn(mobile)).body.user.id).toBe(student.id);
    },
  );

  it('gives the real owner of an unverified mobile number a separate account', async () => {
    const emailSignUp = await signUp(contact, { mobile: '9123456789' });

    const mobileSignUp = await signUp('9123456789');

    expect(mobileSignUp.body.user.id).not.toBe(emailSignUp.body.user.id);
  });

  it('links a verified contact to the signed-in account', async () => {
    const student = await createStudent();
    const code = await receiveCode('9123456789');

    const { body } = await student.api.post('/me/contacts').send({ contact: '9123456789', code });

    expect(body).toMatchObject({ mobile: '+919123456789', isMobileVerified: true });
  });

  it("refuses to link another account's contact", async () => {
    const [student] = await Promise.all([createStudent(), createStudent({ email: contact })]);
    const code = await receiveCode(contact);

    const { body } = await student.api.post('/me/contacts').send({ contact, code });

    expect(body.code).toBe('contact_in_use');
  });

  it.each([
    [undefined, { code: 'dob_required' }],
    ['1996-04-13', { code: 'dob_mismatch' }],
    ['1996-04-12', { user: { isEmailVerified: true } }],
  ])('checks the date of birth %s for a contact that the office entered', async (dob, expected) => {
    await createStudent({ email: contact, emailStatus: 'office_entered', dob: '1996-04-12' });

    expect((await signIn(contact, { dob })).body).toMatchObject(expected);
  });
});

describe('sessions', () => {
  it.each([
    ['student', 364, 200],
    ['student', 366, 401],
    ['admin', 29, 200],
    ['admin', 31, 401],
  ])('answers a %s after %i days with %i', async (role, dayCount, expectedStatus) => {
    const user = await createStudent({ role });
    clock.advanceSeconds(dayCount * DAY_SECONDS);

    expect((await user.api.get('/me')).status).toBe(expectedStatus);
  });

  it('revokes the token on sign-out', async () => {
    const student = await createStudent();

    await student.api.post('/auth/sign-out');

    expect((await student.api.get('/me')).status).toBe(401);
  });

  it('applies a role change to the next request', async () => {
    const admin = await createAdmin();

    await database.updateTable('users').set({ role: 'student' }).execute();

    expect((await admin.api.get('/admin/refunds')).status).toBe(403);
  });
});
