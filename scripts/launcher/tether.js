// `run` preloads this module into each Node process that it starts, so that killing the launcher
// leaves no orphan holding a port or the data folder.

const POLL_MS = 100;
const GRACE_MS = 10_000;
const PRELOAD = `--import=${import.meta.url}`;

/** What to add to the environment of a child that must not outlive this process. */
export function tetherEnvironment() {
  return {
    TETHERED_TO: String(process.pid),
    NODE_OPTIONS: `${process.env['NODE_OPTIONS'] ?? ''} ${PRELOAD}`,
  };
}

/** @param {number} parent */
export function stopWithParent(parent) {
  const timer = setInterval(() => {
    if (process.ppid === parent) return;
    clearInterval(timer);
    process.kill(process.pid, 'SIGTERM');
    setTimeout(() => process.kill(process.pid, 'SIGKILL'), GRACE_MS).unref();
  }, POLL_MS).unref();
}

const { TETHERED_TO, NODE_OPTIONS = '' } = process.env;
if (TETHERED_TO) {
  // This process's own children have another parent.
  delete process.env['TETHERED_TO'];
  process.env['NODE_OPTIONS'] = NODE_OPTIONS.replace(PRELOAD, '').trim();
  stopWithParent(Number(TETHERED_TO));
}
