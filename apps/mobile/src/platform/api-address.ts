export function apiAddress(): string {
  const address: unknown = process.env.EXPO_PUBLIC_API_URL;
  if (typeof address !== 'string' || !/^https?:\/\/./.test(address)) {
    throw new Error(
      'Set EXPO_PUBLIC_API_URL to the address of the API, or start the app with `npm run phone`.',
    );
  }
  return address.replace(/\/+$/, '');
}
