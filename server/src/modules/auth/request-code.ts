import type { Context } from '../../context.ts';
import { FieldRuleError, ServiceUnavailableError } from '../../errors.ts';
import { consumeRateLimit, type RateLimit } from '../../http/rate-limit.ts';
import type { Contact } from '../users/contacts.ts';
import {
  CODE_LIFETIME_MINUTES,
  deleteCode,
  generateCode,
  hashCode,
  saveCode,
} from './one-time-codes.ts';

const CONTACT_LIMIT: RateLimit = { name: 'code-contact', maxCount: 10, windowSeconds: 3600 };
// Leaves room for 300 students behind one campus address.
const ADDRESS_LIMIT: RateLimit = { name: 'code-address', maxCount: 1500, windowSeconds: 3600 };

export async function requestCode(
  context: Context,
  contact: Contact,
  ipAddress: string,
): Promise<void> {
  const sendCode = getCodeSender(context, contact);
  await consumeRateLimit(context, ADDRESS_LIMIT, ipAddress);
  await consumeRateLimit(context, CONTACT_LIMIT, contact.value);

  const code = generateCode();
  const hashedCode = hashCode(context, contact, code);
  await saveCode(context, hashedCode);

  // Sent in the request, not by a job: the user needs to know now, and a job would store the code.
  try {
    await sendCode(code);
  } catch (error) {
    await deleteCode(context, hashedCode);
    throw new ServiceUnavailableError('We could not send the code. Try again in a moment.', error);
  }
}

function getCodeSender(context: Context, contact: Contact): (code: string) => Promise<void> {
  const { mailSender, smsSender } = context;
  if (contact.kind === 'email') {
    return (code) =>
      mailSender.send({
        to: contact.value,
        subject: 'Your Fairlead code',
        text: `${code} is your Fairlead code. It works for ${CODE_LIFETIME_MINUTES} minutes. Do not share it.`,
      });
  }
  if (!smsSender) {
    throw new FieldRuleError(
      'sms_unavailable',
      'contact',
      'We cannot text codes. Use your email address.',
    );
  }
  return (code) =>
    smsSender.send(contact.value, { templateKey: 'sign_in_code', variables: { code } });
}
