import { EMAIL_CODE } from '@coursemate/contract';
import type { Keys } from '../../platform/keys.ts';

/** A code is worked out from its row's id and the server's secret, so no table or job holds it. */
export function codeFor(keys: Keys, codeId: string): string {
  const number = keys.derive(`email-code:${codeId}`).readUIntBE(0, 6) % 10 ** EMAIL_CODE.digits;
  return String(number).padStart(EMAIL_CODE.digits, '0');
}
