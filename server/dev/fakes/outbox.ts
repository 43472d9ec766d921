import type { MailSender } from '../../src/adapters/mail-sender.ts';
import type { PushSender } from '../../src/adapters/push-sender.ts';
import type { SmsSender } from '../../src/adapters/sms-sender.ts';

export interface SentMessage {
  channel: 'mail' | 'sms' | 'push';
  to: string;
  body: string;
  title?: string;
  link?: string;
}

/** Records what would have been mailed, texted or pushed, newest first. */
export class Outbox {
  messages: SentMessage[] = [];

  constructor(private readonly onMessage?: (message: SentMessage) => void) {}

  readonly mailSender: MailSender = {
    send: async ({ to, text }) => this.recordMessage({ channel: 'mail', to, body: text }),
  };

  readonly smsSender: SmsSender = {
    send: async (to, { variables }) =>
      this.recordMessage({ channel: 'sms', to, body: `${variables.code} is your Fairlead code.` }),
  };

  readonly pushSender: PushSender = {
    send: async (tokens, title, body, link) => {
      for (const to of tokens) {
        this.recordMessage({ channel: 'push', to, title, body, link });
      }
    },
  };

  recordMessage(message: SentMessage): void {
    this.messages.unshift(message);
    this.onMessage?.(message);
  }

  listMessages(to?: string): SentMessage[] {
    return this.messages.filter((message) => to === undefined || message.to === to);
  }
}
