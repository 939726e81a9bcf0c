import { createAtom } from 'mobx';

const TICK_MS = 30_000;

let timer: ReturnType<typeof setInterval> | undefined;
const ticks = createAtom(
  'now',
  () => (timer = setInterval(() => ticks.reportChanged(), TICK_MS)),
  () => clearInterval(timer),
);

/** The time. An observer that reads it draws again as time passes, so "5m" never goes stale. */
export function tickingNow(): number {
  ticks.reportObserved();
  return Date.now();
}
