import { isBlank, type Audience, type Institution, type ProfileFields } from '@coursemate/contract';
import { observable, runInAction } from 'mobx';
import type { AccountStorage } from './shared/account-storage';
import type { Attempt } from './shared/request-key';

/** Something half written. Set it on every change: it survives a restart. */
export interface Draft<Value> {
  readonly value: Value | undefined;
  set(value: Value): void;
  clear(): void;
}

export interface PostDraft {
  text: string;
  audience: Audience;
}

export interface OnboardingDraft extends Partial<ProfileFields> {
  step?: number;
  /** The chosen school, so that its name and levels show without a search. */
  institution?: Institution;
}

const MESSAGE = 'message/';

export class Drafts {
  /** Cleared when the post is made. */
  readonly post = this.draft<PostDraft>('post');
  readonly postAttempt = this.draft<Attempt>('postAttempt');
  /** Cleared when the profile is complete. */
  readonly onboarding = this.draft<OnboardingDraft>('onboarding');
  private readonly values = observable.map<string, unknown>({}, { deep: false });
  private readonly storage: AccountStorage;

  constructor(storage: AccountStorage) {
    this.storage = storage;
  }

  /** Whether a post or a message is half written. */
  get hasWriting(): boolean {
    const messages = [...this.values].filter(([key]) => key.startsWith(MESSAGE));
    const texts = [this.post.value?.text ?? '', ...messages.map(([, text]) => String(text))];
    return texts.some((text) => !isBlank(text));
  }

  message(conversationId: string): Draft<string> {
    return this.draft(MESSAGE + conversationId);
  }

  async restore(): Promise<void> {
    const saved = await this.storage.list('drafts');
    runInAction(() => this.values.replace(saved));
  }

  private draft<Value>(key: string): Draft<Value> {
    const read = () => this.values.get(key) as Value | undefined;
    const write = (value: Value | undefined) => {
      runInAction(() =>
        value === undefined ? this.values.delete(key) : this.values.set(key, value),
      );
      this.storage.save('drafts', key, value);
    };
    return {
      get value() {
        return read();
      },
      set: write,
      clear: () => write(undefined),
    };
  }
}
