export interface PushSender {
  /** `tokens` are native device tokens. `link` is an in-app route; see docs/phone-builds.md. */
  send(tokens: string[], title: string, body: string, link: string): Promise<void>;
}
