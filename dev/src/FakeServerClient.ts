import type { PersonalDetails } from '@ondam/app/src/api/types';

export interface SentMessage {
  phone: string;
  text: string;
  sentAt: string;
}

interface TestLogin extends PersonalDetails {
  id: string;
  pin: string;
}

/** Calls the fake server's control API. */
export class FakeServerClient {
  private lastReadSentAt: string | null = null;

  constructor(private readonly baseUrl: string) {}

  /** Returns the newest message if it arrived since this client last read the messages. */
  async takeUnreadMessage(): Promise<SentMessage | null> {
    const previousSentAt = this.lastReadSentAt;
    const [newestMessage] = await this.readMessages();
    return newestMessage && previousSentAt !== null && newestMessage.sentAt > previousSentAt ? newestMessage : null;
  }

  async listTestLogins(): Promise<TestLogin[]> {
    const { items } = await this.sendRequest<{ items: TestLogin[] }>('/control/test-logins');
    return items;
  }

  /** Reads the newest code that an SMS or a deposit notice has sent to `phone`. */
  async readLatestCode(phone: string): Promise<string> {
    const messages = await this.readMessages();
    const [code] = messages
      .filter((message) => message.phone === phone)
      .flatMap(({ text }) => text.match(/\d{4,6}/) ?? []);
    if (!code) {
      throw new Error(`No message with a code was sent to phone ${phone}`);
    }
    return code;
  }

  /** Sends a POST when `body` is given, otherwise a GET. */
  async sendRequest<ResponseBody>(path: string, body?: object): Promise<ResponseBody> {
    const init = body && {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    };
    const response = await fetch(this.baseUrl + path, init);
    if (!response.ok) {
      throw new Error(`Fake server answered ${path} with status ${response.status}: ${await response.text()}`);
    }
    return (await response.json()) as ResponseBody;
  }

  /** Newest first. */
  private async readMessages(): Promise<SentMessage[]> {
    const { items } = await this.sendRequest<{ items: SentMessage[] }>('/control/messages');
    this.lastReadSentAt = items[0]?.sentAt ?? '';
    return items;
  }
}
