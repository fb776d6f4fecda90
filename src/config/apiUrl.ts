export const DEVELOPMENT_API_PORT = 8000;

interface ApiUrlSources {
  /** The value of `EXPO_PUBLIC_API_URL` at bundle time. */
  configuredUrl: string | undefined;
  /** Metro's `host:port`, which only a development build has. */
  metroHostUri: string | undefined;
}

export function resolveApiUrl({ configuredUrl, metroHostUri }: ApiUrlSources): string {
  if (configuredUrl) {
    return configuredUrl.replace(/\/+$/, '');
  }
  if (metroHostUri) {
    return `http://${new URL(`http://${metroHostUri}`).hostname}:${DEVELOPMENT_API_PORT}`;
  }
  throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled for release');
}
