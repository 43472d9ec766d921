import { api, outbox } from './test-server.ts';

export const PROFILE = {
  fullName: 'Arjun Nair',
  dob: '1996-04-12',
  mobile: '9123456789',
  acceptsPrivacyNotice: true,
};

/** Requests a code and returns the one that was sent. */
export async function receiveCode(contact) {
  await api.post('/auth/request-code').send({ contact }).expect(204);
  return outbox.messages[0].body.match(/\d{6}/)[0];
}

export function verifyCode(body) {
  return api.post('/auth/verify').send(body);
}

export async function signIn(contact, extraFields = {}) {
  return verifyCode({ contact, code: await receiveCode(contact), ...extraFields });
}

export function signUp(contact, profileOverrides = {}) {
  return signIn(contact, { profile: { ...PROFILE, ...profileOverrides } });
}
