import { act, cleanupAsync, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { App } from '../src/App';
import { parsePlayerDocument } from '../src/features/player/domain/playerDocument';
import {
  PLAYER_DOCUMENT_KEY,
  writePlayerData,
} from '../src/features/player/infrastructure/playerRepository';
import { navigationRef } from '../src/navigation/routes';
import { createFakeServices } from './createFakeServices';
import { FakeApiServer } from './fakes/FakeApiServer';

const runningServers = [];
const appStateListeners = new Set();

beforeEach(() => {
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

afterEach(async () => {
  await cleanupAsync();
  await Promise.all(runningServers.splice(0).map((server) => server.stop()));
});

/** The whole app on fake services, with controls for what happens around it. */
class TestApp {
  constructor(
    readonly services,
    readonly server,
  ) {}

  async start() {
    await renderAsync(<App services={this.services} />);
    await screen.findAllByRole('heading', { includeHiddenElements: true });
  }

  /** A cold start on the same storage. */
  async restart() {
    await screen.unmountAsync();
    await this.start();
  }

  async navigate(routeName, params = undefined) {
    await act(async () => navigationRef.navigate(routeName, params));
  }

  async returnToForeground() {
    await act(async () => [...appStateListeners].forEach((listener) => listener('active')));
  }

  /** Moves the clock while the app is in the background. */
  async setTime(localTime) {
    this.services.clock.setNow(localTime);
    await this.returnToForeground();
  }

  async setAirplaneMode(isOn) {
    this.server.fault = isOn ? 'offline' : null;
    await act(async () => this.services.networkStatus.emitChange(!isOn));
  }

  async waitForStoredFile(name) {
    await waitFor(() => expect([...this.services.fileCache.files.keys()]).toContain(name));
  }

  getRouteName() {
    return navigationRef.getCurrentRoute().name;
  }

  readStoredData() {
    return parsePlayerDocument(this.services.storage.items.get(PLAYER_DOCUMENT_KEY)).data;
  }
}

/**
 * Options: `data` (stored player data; none is a fresh install), `now`, `bundles`, `fault`, and
 * `prepare(app)`, which runs before the first render.
 */
export async function launchApp({ data, now, bundles, fault = null, prepare } = {}) {
  const server = new FakeApiServer();
  runningServers.push(server);
  await server.start();
  server.fault = fault;
  server.bundles = bundles ?? server.bundles;

  const app = new TestApp(createFakeServices({ serverUrl: server.url, now }), server);
  if (data) {
    await writePlayerData(app.services.storage, data);
  }
  await prepare?.(app);
  await app.start();
  return app;
}
