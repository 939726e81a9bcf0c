/** Browsers withhold `crypto.randomUUID` on plain HTTP, but not `getRandomValues`. */
export function uuid(): string {
  const digits = Array.from(crypto.getRandomValues(new Uint8Array(32)), (byte, place) => {
    if (place === 12) return '4';
    return (place === 16 ? 8 + (byte % 4) : byte % 16).toString(16);
  });
  return digits.join('').replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}
