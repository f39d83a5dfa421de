import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Appearance } from 'react-native';

import { createHttpClient } from '../../api/httpClient';
import type { AppConfig } from '../../config/appConfig';
import type { Services } from '../Services';
import { PhoneDateTimePicker } from './PhoneDateTimePicker';
import { phoneFileCache } from './phoneFileCache';
import { phoneFilePicker } from './phoneFilePicker';
import { createPhoneNetworkStatus } from './phoneNetworkStatus';
import { createPhoneNotifier } from './phoneNotifier';
import { phonePdfViewer } from './phonePdfViewer';
import { phoneShareSheet } from './phoneShareSheet';

export function createPhoneServices(config: AppConfig): Services {
  return {
    config,
    httpClient: createHttpClient(config.apiUrl),
    clock: { getNow: () => new Date() },
    storage: AsyncStorage,
    fileCache: phoneFileCache,
    networkStatus: createPhoneNetworkStatus(),
    notifier: createPhoneNotifier(),
    shareSheet: phoneShareSheet,
    filePicker: phoneFilePicker,
    pdfViewer: phonePdfViewer,
    DateTimePicker: PhoneDateTimePicker,
    setNativeColorScheme: Appearance.setColorScheme,
    generateId: randomUUID,
  };
}
