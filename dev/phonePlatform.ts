import Constants from 'expo-constants';

import { createPhoneServices } from '../src/core/services/phone/createPhoneServices';
import { createDevConfig, type DevPlatform } from './DevPlatform';

const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
const services = createPhoneServices(createDevConfig(hostname));

export const phonePlatform: DevPlatform = {
  services,
  createNotifier: (clock) => ({
    ...services.notifier,
    schedule: (kind, fireAt, content) => {
      const delayMs = fireAt.getTime() - clock.getNow().getTime();
      return services.notifier.schedule(kind, new Date(Date.now() + delayMs), content);
    },
  }),
  launchOptions: {},
  isMenuVisible: true,
};
