import { randomUUID } from 'node:crypto';

import { createHttpClient } from '../src/core/api/httpClient';
import { NOW } from './builders/playerBuilders';
import { FakeClock } from './fakes/FakeClock';
import { FakeDateTimePicker } from './fakes/FakeDateTimePicker';
import { FakeFileCache } from './fakes/FakeFileCache';
import { FakeNetworkStatus } from './fakes/FakeNetworkStatus';
import { FakeNotifier } from './fakes/FakeNotifier';
import { FakeStorage } from './fakes/FakeStorage';

/** `serverUrl` is a `FakeApiServer`'s. Without it, every request fails before it is sent. */
export function createFakeServices({ serverUrl = undefined, now = NOW } = {}) {
  const clock = new FakeClock(now);
  return {
    config: { apiUrl: 'https://tierline.example', version: '1.0.0' },
    httpClient: createHttpClient(serverUrl),
    clock,
    storage: new FakeStorage(),
    fileCache: new FakeFileCache(clock),
    networkStatus: new FakeNetworkStatus(),
    notifier: new FakeNotifier(clock),
    shareSheet: { shareMessage: jest.fn(async () => {}), shareJsonFile: jest.fn(async () => {}) },
    filePicker: { pickFile: jest.fn(async () => null) },
    pdfViewer: { kind: 'external', openFile: jest.fn(async () => {}) },
    DateTimePicker: FakeDateTimePicker,
    setNativeColorScheme: jest.fn(),
    generateId: randomUUID,
  };
}
