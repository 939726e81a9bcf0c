import { glob, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import PostalMime from 'postal-mime';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
}

const PATIENCE_MS = 15_000;

/** Reads what a server with no SMTP relay has saved in its data folder. */
export class Mailbox {
  readonly #folder: string;
  readonly #parsed = new Map<string, ReceivedMail>();
  readonly #taken = new WeakSet<ReceivedMail>();

  constructor(dataDir: string) {
    this.#folder = join(dataDir, 'mail');
  }

  /** Every mail to an address so far, oldest first. */
  async all(to: string): Promise<ReceivedMail[]> {
    const names = await Array.fromAsync(glob('*.eml', { cwd: this.#folder }));
    const mails = await Promise.all(names.toSorted().map((name) => this.#read(name)));
    return mails.filter((mail) => mail.to === to.toLowerCase());
  }

  /** Waits for the oldest mail to an address that no earlier call has returned. */
  async next(to: string): Promise<ReceivedMail> {
    for (const deadline = Date.now() + PATIENCE_MS; Date.now() < deadline; await sleep(10)) {
      const mail = (await this.all(to)).find((candidate) => !this.#taken.has(candidate));
      if (mail) {
        this.#taken.add(mail);
        return mail;
      }
    }
    throw new Error(`No mail came for ${to}`);
  }

  async nextCode(to: string): Promise<string> {
    return find(/\d{6}/, (await this.next(to)).subject);
  }

  async nextResetLink(to: string): Promise<{ link: string; token: string }> {
    const link = find(/http\S+/, (await this.next(to)).text);
    return { link, token: find(/(?<=#token=).+/, link) };
  }

  async #read(name: string): Promise<ReceivedMail> {
    const known = this.#parsed.get(name);
    if (known) return known;
    const {
      to,
      subject = '',
      text = '',
    } = await PostalMime.parse(await readFile(join(this.#folder, name)));
    const mail = this.#parsed.get(name) ?? { to: to?.[0]?.address ?? '', subject, text };
    this.#parsed.set(name, mail);
    return mail;
  }
}

function find(pattern: RegExp, text: string): string {
  const [found] = pattern.exec(text) ?? [];
  if (!found) throw new Error(`Expected ${pattern} in: ${text}`);
  return found;
}
