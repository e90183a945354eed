import { BackHandler } from 'react-native';

/** Sends the Escape key to the app's Android back handlers, which react-native-web rejects. */
export function installBackButton(): void {
  const handlers = new Set<Parameters<typeof BackHandler.addEventListener>[1]>();
  BackHandler.addEventListener = (_, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  };
  window.addEventListener('keydown', (event) => {
    if (event.key === 'Escape') {
      [...handlers].reverse().some((handler) => handler(event));
    }
  });
}
