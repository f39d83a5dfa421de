import type { ConfigContext, ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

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

/**
 * expo-notifications adds the remote-push entitlement, which local notifications do not need. Mods
 * run in reverse order of registration, so this one runs after those of the plugins in `app.json`.
 */
function withoutPushEntitlement(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

/** Adds to `app.json` the values that depend on the server's address. */
export default function createReleaseConfig({ config }: ConfigContext): ExpoConfig {
  const { origin, hostname } = parseApiUrl(process.env.TIERLINE_API_URL);
  return withoutPushEntitlement({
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
  });
}
