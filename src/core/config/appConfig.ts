import Constants from 'expo-constants';

export interface AppConfig {
  /** The server's origin, without a trailing slash. Share links use it too. */
  apiUrl: string;
  version: string;
}

/** Reads the values that `app.config.ts` validated and embedded at build time. */
export function readAppConfig(): AppConfig {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof apiUrl !== 'string' || !apiUrl.startsWith('https://')) {
    throw new Error(`extra.apiUrl must be an https URL, but is ${String(apiUrl)}.`);
  }
  return { apiUrl, version: readAppVersion() };
}

export function readAppVersion(): string {
  return Constants.expoConfig?.version ?? '';
}
