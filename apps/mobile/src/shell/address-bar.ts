import { Linking } from 'react-native';

export const openingLink = () => Linking.getInitialURL();

/** Reports the links that arrive while the app runs. */
export function watchLinks(onLink: (url: string) => void): () => void {
  const subscription = Linking.addEventListener('url', ({ url }) => onLink(url));
  return () => subscription.remove();
}

/** A phone has no address bar to clear. */
export function clearAddress(): void {}
