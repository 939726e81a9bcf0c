/** Reads what this app stored. A damaged value counts as missing, so it cannot stop start-up. */
export function fromJson<Value>(text: string | null): Value | undefined {
  try {
    return text === null ? undefined : (JSON.parse(text) as Value);
  } catch {
    return undefined;
  }
}
