import Constants from 'expo-constants';

import { createPhoneServices } from '../src/core/services/phone/createPhoneServices';
import { createDevConfig, type DevPlatform } from './DevPlatform';

const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);

export const phonePlatform: DevPlatform = {
  services: createPhoneServices(createDevConfig(hostname)),
  launchOptions: {},
  isMenuVisible: true,
};
