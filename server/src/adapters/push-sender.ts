export interface PushSender {
  /** `tokens` are native device tokens. `link` is an in-app route, delivered as `data.link`. */
  send(tokens: string[], title: string, body: string, link: string): Promise<void>;
}
