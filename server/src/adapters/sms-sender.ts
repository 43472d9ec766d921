/** Indian carriers deliver only registered templates, so a message is a key and its variables. */
interface SmsMessage {
  templateKey: 'sign_in_code';
  variables: { code: string };
}

export interface SmsSender {
  /** `mobile` is in E.164 format. */
  send(mobile: string, message: SmsMessage): Promise<void>;
}
