import type { CodeState, Me } from '@coursemate/contract';
import { isUnreachable } from './shared/failures';
import { nextAttempt, type Attempt } from './shared/request-key';
import { Resource } from './shared/resource';
import type { Scope } from './shared/scope';

/** Proving that one is a student, with a code mailed to a school address. */
export class Verification {
  /** Where the latest code went, the attempts left and any lock. */
  readonly code: Resource<CodeState>;
  private readonly scope: Scope;
  private readonly onMe: (me: Me) => void;
  private attempt: Attempt | undefined;

  constructor(scope: Scope, onMe: (me: Me) => void) {
    this.scope = scope;
    this.onMe = onMe;
    this.code = new Resource(scope, {
      cacheKey: 'schoolEmailCode',
      fetch: () => scope.api.getSchoolEmailCodeState(),
    });
  }

  async sendCode(email: string): Promise<void> {
    this.attempt = nextAttempt(this.attempt, email, this.scope.platform);
    const { requestKey } = this.attempt;
    this.code.set(await this.scope.api.sendSchoolEmailCode({ body: { email }, requestKey }));
    this.attempt = undefined;
  }

  /** By the time that a wrong code rejects, `code` shows the attempts left. */
  async confirm(code: string): Promise<void> {
    try {
      this.onMe(await this.scope.api.confirmSchoolEmail({ body: { code } }));
    } catch (error) {
      if (!isUnreachable(error)) await this.code.load();
      throw error;
    }
  }
}
