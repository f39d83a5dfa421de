import { screen, waitFor } from '@testing-library/react-native';

import { parsePlayerDocument } from '../src/features/player/domain/playerDocument';
import { PLAYER_DOCUMENT_KEY } from '../src/features/player/infrastructure/playerRepository';
import { buildOnboardData } from './builders/playerBuilders';
import { launchApp } from './launchApp';
import { enterDigits, press } from './userActions';

const SAVED_TOTALS = [310, 720, 1200];
const NEW_TOTAL = 1250;
const TIMEOUT_MS = 300_000;

const listTotals = (data) => data.nightLogs.map((log) => log.machineTotal);

/** Logs tonight's total as a player would, pressing whichever retry button the app shows. */
async function logTonight(app) {
  if (screen.queryByRole('button', { name: 'Try again' })) {
    await press('Try again');
  }
  await press('Log Tonight');
  await enterDigits(String(NEW_TOTAL));
  await press('Save');

  const isStored = () => listTotals(app.readStoredData()).includes(NEW_TOTAL);
  await waitFor(() => isStored() || screen.getByText('Your last change isn’t saved'));
  if (!isStored()) {
    await press('Retry');
  }
}

/** A later launch of an app that has stored its offers, so that there are files to read. */
async function launchOnStoredFiles(files, prepare) {
  return launchApp({
    data: buildOnboardData(SAVED_TOTALS),
    prepare: (app) => {
      app.services.fileCache.files = new Map(files);
      prepare(app);
    },
  });
}

/** Fails call number `callIndex` of one operation. Returns null if the run makes no such call. */
async function runWithFault({ files, serviceName, operation, callIndex }) {
  let callCount = 0;
  let setItem;
  const app = await launchOnStoredFiles(files, ({ services }) => {
    services[serviceName].shouldFail = (calledOperation) =>
      calledOperation === operation && callCount++ === callIndex;
    setItem = jest.spyOn(services.storage, 'setItem');
  });
  await logTonight(app);
  await screen.unmountAsync();
  await app.server.stop();

  const writtenTotals = setItem.mock.calls
    .filter(([key]) => key === PLAYER_DOCUMENT_KEY)
    .map(([, text]) => listTotals(parsePlayerDocument(text).data));
  return callCount > callIndex
    ? { writtenTotals, storedTotals: listTotals(app.readStoredData()) }
    : null;
}

async function downloadFiles() {
  const app = await launchApp({ data: buildOnboardData() });
  await app.waitForStoredFile('bundle-2701C.json');
  await screen.unmountAsync();
  return app.services.fileCache.files;
}

test.each([
  ['storage', 'read'],
  ['storage', 'write'],
  ['fileCache', 'list'],
  ['fileCache', 'read'],
  ['fileCache', 'write'],
])(
  'loses and overwrites no log when each %s %s fails in turn',
  async (serviceName, operation) => {
    const files = await downloadFiles();
    const results = [];
    for (;;) {
      const result = await runWithFault({
        files,
        serviceName,
        operation,
        callIndex: results.length,
      });
      if (!result) {
        break;
      }
      results.push(result);
    }

    expect(results.length).toBeGreaterThan(0);
    for (const { writtenTotals, storedTotals } of results) {
      expect(storedTotals).toEqual([...SAVED_TOTALS, NEW_TOTAL]);
      writtenTotals.forEach((totals) =>
        expect(totals).toEqual(expect.arrayContaining(SAVED_TOTALS)),
      );
    }
  },
  TIMEOUT_MS,
);

test('stores a log whose write failed when the player presses Retry', async () => {
  const app = await launchApp({ data: buildOnboardData(SAVED_TOTALS) });
  let failureCount = 0;
  app.services.storage.shouldFail = (_operation, key) =>
    key === PLAYER_DOCUMENT_KEY && failureCount++ === 0;
  await logTonight(app);

  expect(listTotals(app.readStoredData())).toEqual([...SAVED_TOTALS, NEW_TOTAL]);
  expect(screen.queryByText('Your last change isn’t saved')).toBeNull();
});

test('keeps the saved logs if every write fails until the app is closed', async () => {
  const app = await launchApp({ data: buildOnboardData(SAVED_TOTALS) });
  app.services.storage.shouldFail = (operation) => operation === 'write';
  await logTonight(app);
  expect(screen.getByText('Your last change isn’t saved')).toBeOnTheScreen();

  await app.restart();

  expect(listTotals(app.readStoredData())).toEqual(SAVED_TOTALS);
});
