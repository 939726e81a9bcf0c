import type { CodeState, Me } from '@coursemate/contract';
import type { Scope } from './shared/scope';

/** The password and the sign-in address. */
export class Security {
  private readonly scope: Scope;
  private readonly onMe: (me: Me) => void;

  constructor(scope: Scope, onMe: (me: Me) => void) {
    this.scope = scope;
    this.onMe = onMe;
  }

  changePassword(body: { currentPassword: string; newPassword: string }): Promise<void> {
    return this.scope.api.changePassword({ body });
  }

  /** Mails a code to the present sign-in address, or to a new one. */
  sendEmailCode(body: { email: string; password: string }): Promise<CodeState> {
    return this.scope.api.sendSignInEmailCode({ body });
  }

  async confirmEmail(code: string): Promise<void> {
    this.onMe(await this.scope.api.confirmSignInEmail({ body: { code } }));
  }
}
