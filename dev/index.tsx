import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { DevApp } from './DevApp';
import type { DevPlatform } from './DevPlatform';

// `require`, because some of the phone's modules throw when a browser imports them.
/* eslint-disable @typescript-eslint/no-require-imports */
const platform: DevPlatform =
  Platform.OS === 'web'
    ? require('./browser/browserPlatform').browserPlatform
    : require('./phonePlatform').phonePlatform;
/* eslint-enable @typescript-eslint/no-require-imports */

registerRootComponent(() => <DevApp platform={platform} />);
