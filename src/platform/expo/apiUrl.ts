import Constants from 'expo-constants';

const DEVELOPMENT_API_PORT = 8000;

/** In development the default is the host that serves the bundle. A release requires HTTPS. */
export function resolveApiUrl(configuredUrl: string | undefined): string {
  if (__DEV__) {
    const metroUrl = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
    return configuredUrl || `http://${metroUrl.hostname}:${DEVELOPMENT_API_PORT}`;
  }
  if (!configuredUrl?.startsWith('https://')) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https:// URL in a release build, got ${configuredUrl}`,
    );
  }
  return configuredUrl;
}
