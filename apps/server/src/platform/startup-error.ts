/** Stops start-up. The message is the one line that the operator sees, so it says what to do. */
export class StartupError extends Error {
  override name = 'StartupError';
}
