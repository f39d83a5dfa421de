import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { createHttpClient } from '../../src/core/api/httpClient';
import { createDevConfig, type DevPlatform } from '../DevPlatform';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserFileCache, browserPdfViewer } from './browserFileCache';
import { browserFilePicker, browserShareSheet } from './browserFileTransfer';
import { browserNetworkStatus } from './browserNetworkStatus';
import './preview.css';
import { createBrowserNotifier } from './browserNotifier';
import { configureLocalQrDecoder } from './localQrDecoder';

configureLocalQrDecoder();

const config = createDevConfig(window.location.hostname);
const systemClock = { getNow: () => new Date() };
const url = new URL(window.location.href);

export const browserPlatform: DevPlatform = {
  services: {
    config,
    httpClient: createHttpClient(config.apiUrl),
    clock: systemClock,
    storage: AsyncStorage,
    fileCache: browserFileCache,
    networkStatus: browserNetworkStatus,
    notifier: createBrowserNotifier(systemClock),
    shareSheet: browserShareSheet,
    filePicker: browserFilePicker,
    pdfViewer: browserPdfViewer,
    DateTimePicker: BrowserDateTimePicker,
    setNativeColorScheme: (colorScheme) => {
      document.documentElement.style.colorScheme =
        colorScheme === 'unspecified' ? 'light dark' : colorScheme;
    },
    generateId: randomUUID,
  },
  createNotifier: createBrowserNotifier,
  launchOptions: {
    scenarioName: url.searchParams.get('scenario') ?? undefined,
    now: url.searchParams.get('now') ?? undefined,
  },
  isMenuVisible: url.searchParams.get('menu') !== 'off',
};

// A reload then acts as a restart of the app, and keeps the data.
url.searchParams.delete('scenario');
window.history.replaceState(null, '', url);
