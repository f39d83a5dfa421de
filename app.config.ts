import type { ConfigContext, ExpoConfig } from 'expo/config';

import appJson from './app.json';

function parseApiUrl(text: string | undefined): URL {
  const url = text !== undefined && URL.canParse(text) ? new URL(text) : null;
  if (url?.protocol !== 'https:' || url.pathname !== '/') {
    throw new Error(
      `TIERLINE_API_URL must be an https origin such as https://tierline.example, but is ${text ?? 'not set'}. ` +
        'For development, run "npm run dev".',
    );
  }
  return url;
}

/** Adds to `app.json` the values that depend on the server's address. */
export default function createReleaseConfig({ config }: ConfigContext): ExpoConfig {
  const { origin, hostname } = parseApiUrl(process.env.TIERLINE_API_URL);
  return {
    name: appJson.expo.name,
    slug: appJson.expo.slug,
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${hostname}`] },
    android: {
      ...config.android,
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: [{ scheme: 'https', host: hostname, pathPrefix: '/s/' }],
        },
      ],
    },
    extra: { apiUrl: origin },
  };
}
