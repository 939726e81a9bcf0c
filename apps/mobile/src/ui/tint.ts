import { tints } from '@coursemate/design';
import { useScheme } from './theme';

/** The colours that stand for a student or a group, chosen by its id. */
export function useTint(id = '0') {
  const choices = tints[useScheme()];
  return choices[Number.parseInt(id.slice(-4), 16) % choices.length] ?? choices[0];
}
