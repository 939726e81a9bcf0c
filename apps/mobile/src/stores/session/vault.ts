import type { Me, SignedIn, Tokens } from '@coursemate/contract';
import type { Platform } from '../../platform/platform';
import { createQueue } from '../../platform/queue';
import { fromJson } from '../shared/json';

export interface StoredSignIn {
  userId: string;
  /** Null once the server has ended it, which tells other tabs to keep their outbox. */
  tokens: Tokens | null;
}

/** The sign-in as stored on this device, where every browser tab shares it. */
export class Vault {
  private readonly platform: Platform;
  private readonly inTurn = createQueue();

  constructor(platform: Platform) {
    this.platform = platform;
  }

  signIn(): Promise<StoredSignIn | undefined> {
    return this.inTurn(() => this.readSecret('signIn'));
  }

  async me(): Promise<Me | undefined> {
    return fromJson(await this.platform.preferences.get('me'));
  }

  begin({ user, accessToken, refreshToken }: SignedIn): Promise<void> {
    return this.inTurn(async () => {
      await this.platform.preferences.set('me', JSON.stringify(user));
      await this.erased();
      await this.writeSecret('signIn', { userId: user.id, tokens: { accessToken, refreshToken } });
    });
  }

  saveMe(me: Me): Promise<void> {
    return this.inTurn(async () => {
      const stored = await this.readSecret<StoredSignIn>('signIn');
      if (stored?.userId !== me.id || !stored.tokens) return;
      await this.platform.preferences.set('me', JSON.stringify(me));
    });
  }

  /** Records what came of using a refresh token, unless the sign-in has moved on meanwhile. */
  replaceTokens(used: string, tokens: Tokens | null): Promise<void> {
    return this.inTurn(async () => {
      const stored = await this.readSecret<StoredSignIn>('signIn');
      if (stored?.tokens?.refreshToken !== used) return;
      await this.writeSecret('signIn', { userId: stored.userId, tokens });
      if (!tokens) await this.platform.preferences.set('me', null);
    });
  }

  /** Forgets the sign-in, keeping only what is needed to tell the server. */
  end(): Promise<void> {
    return this.inTurn(async () => {
      const stored = await this.readSecret<StoredSignIn>('signIn');
      const token = stored?.tokens?.refreshToken;
      if (stored) await this.platform.preferences.set('toErase', stored.userId);
      if (token) await this.writeSecret('toRevoke', [...(await this.toRevoke()), token]);
      await this.writeSecret('signIn', undefined);
      await this.platform.preferences.set('me', null);
    });
  }

  /** The id of a student who has signed out, for as long as their records may remain. */
  toErase(): Promise<string | null> {
    return this.platform.preferences.get('toErase');
  }

  erased(): Promise<void> {
    return this.platform.preferences.set('toErase', null);
  }

  async toRevoke(): Promise<string[]> {
    return (await this.readSecret<string[]>('toRevoke')) ?? [];
  }

  revoked(token: string): Promise<void> {
    return this.inTurn(async () => {
      const rest = (await this.toRevoke()).filter((other) => other !== token);
      await this.writeSecret('toRevoke', rest.length > 0 ? rest : undefined);
    });
  }

  private async readSecret<Value>(key: string): Promise<Value | undefined> {
    return fromJson(await this.platform.secrets.get(key));
  }

  private writeSecret(key: string, value: StoredSignIn | string[] | undefined): Promise<void> {
    return this.platform.secrets.set(key, value ? JSON.stringify(value) : null);
  }
}
