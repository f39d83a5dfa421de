import { readAppVersion, type AppConfig } from '../src/core/config/appConfig';
import type { Notifier } from '../src/core/services/Notifier';
import type { Clock, Services } from '../src/core/services/Services';

const API_PORT = process.env.EXPO_PUBLIC_DEV_API_PORT ?? '8080';

export interface LaunchOptions {
  /** Replaces the player data. Without it, the stored data opens. */
  scenarioName?: string;
  /** Local time, such as `2027-01-10T21:00`. The clock runs on from there. */
  now?: string;
}

export interface DevPlatform {
  services: Services;
  /** Returns a notifier that fires by `clock`, which the dev menu can shift. */
  createNotifier(clock: Clock): Notifier;
  launchOptions: LaunchOptions;
  isMenuVisible: boolean;
}

/** The dev server runs on the computer that serves the bundle. */
export function createDevConfig(hostname: string): AppConfig {
  return { apiUrl: `http://${hostname}:${API_PORT}`, version: readAppVersion() };
}
