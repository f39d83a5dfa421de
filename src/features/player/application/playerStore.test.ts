import { readFileSync } from 'node:fs';

import { buildCruise, buildOnboardData } from '../../../../test/builders/playerBuilders';
import { createFakeServices } from '../../../../test/createFakeServices';
import { addCruise } from '../../cruises/domain/cruiseUpdates';
import { parsePlayerDocument, serializePlayerDocument } from '../domain/playerDocument';
import { PLAYER_DOCUMENT_KEY } from '../infrastructure/playerRepository';
import { createPlayerStore } from './playerStore';

const VALID_TEXT = serializePlayerDocument(buildOnboardData([1200]));

function createStoreWithText(text) {
  const services = createFakeServices();
  services.storage.items.set(PLAYER_DOCUMENT_KEY, text);
  const store = createPlayerStore(services);
  return {
    storage: services.storage,
    getState: store.getState,
    getStoredText: () => services.storage.items.get(PLAYER_DOCUMENT_KEY),
    addCruise: (overrides) =>
      store
        .getState()
        .updateData((data) => addCruise(data, buildCruise({ id: 'added', ...overrides }))),
  };
}

test('opens a version 1 document whole', () => {
  const text = readFileSync('test/fixtures/playerDocumentV1.json', 'utf8');
  expect(parsePlayerDocument(text).data).toEqual(JSON.parse(text).data);
});

test('writes nothing before the load', async () => {
  const store = createStoreWithText(VALID_TEXT);
  await store.addCruise();
  expect(store.getStoredText()).toBe(VALID_TEXT);
});

test.each([
  ['truncated JSON', VALID_TEXT.slice(0, 80), 'damaged'],
  ['an invalid field', VALID_TEXT.replace('"nights":7', '"nights":"7"'), 'damaged'],
  ['a newer version', VALID_TEXT.replace('"version":1', '"version":2'), 'newerVersion'],
])('keeps %s untouched', async (_name, text, expectedStatus) => {
  const store = createStoreWithText(text);
  await store.getState().loadData();
  await store.addCruise();
  expect([store.getState().loadStatus, store.getStoredText()]).toEqual([expectedStatus, text]);
});

test('loads on a second attempt after a read failure', async () => {
  const store = createStoreWithText(VALID_TEXT);
  store.storage.shouldFail = () => true;
  await store.getState().loadData();
  store.storage.shouldFail = () => false;
  await store.getState().loadData();
  expect(store.getState().data).toEqual(buildOnboardData([1200]));
});

test('archives a damaged document before it starts fresh', async () => {
  const store = createStoreWithText('{damaged');
  await store.getState().loadData();
  await store.getState().resetUnreadableData();
  expect([...store.storage.items.values()]).toContain('{damaged');
});

describe('after a successful load', () => {
  let store;

  beforeEach(async () => {
    store = createStoreWithText(VALID_TEXT);
    await store.getState().loadData();
  });

  test('stores both of two concurrent updates', async () => {
    await Promise.all([store.addCruise({ id: 'first' }), store.addCruise({ id: 'second' })]);
    expect(parsePlayerDocument(store.getStoredText()).data.cruises).toHaveLength(3);
  });

  test('reports a failed write', async () => {
    store.storage.shouldFail = () => true;
    expect([await store.addCruise(), store.getState().hasUnsavedChanges]).toEqual([false, true]);
  });

  test('stores the change of a failed write on retry', async () => {
    store.storage.shouldFail = () => true;
    await store.addCruise();
    store.storage.shouldFail = () => false;
    await store.getState().saveData();
    expect(parsePlayerDocument(store.getStoredText()).data.cruises).toHaveLength(2);
  });

  test('rejects an update that the next launch could not read', async () => {
    await expect(store.addCruise({ nights: 0 })).rejects.toThrow();
    expect(store.getStoredText()).toBe(VALID_TEXT);
  });

  test('does not write a document that Android could not read back', async () => {
    await store.addCruise({ shipName: 'x'.repeat(2_000_000) });
    expect(store.getStoredText()).toBe(VALID_TEXT);
  });
});
