import { buildBundle } from '../../../../test/builders/catalogBuilders';
import { createFakeServices } from '../../../../test/createFakeServices';
import { FakeApiServer } from '../../../../test/fakes/FakeApiServer';
import { SLOW_RESPONSE_MS } from '../../../core/api/httpClient';
import { FileWriteError } from '../domain/fileWriteError';
import { getBundleResource } from '../infrastructure/catalogResources';
import { Catalog, selectResourceState } from './Catalog';

const resource = getBundleResource('2701C');
const FAULTS = [
  'offline',
  'notFound',
  'serverError',
  'captivePortal',
  'truncatedBody',
  'droppedConnection',
];

let server;
let services;

beforeEach(async () => {
  server = new FakeApiServer();
  await server.start();
  services = createFakeServices({ serverUrl: server.url, now: '2027-01-06T12:00' });
});

afterEach(async () => {
  jest.useRealTimers();
  await server.stop();
});

function getState(catalog) {
  return selectResourceState(catalog.store.getState(), resource);
}

async function loadAfterRestart() {
  const catalog = new Catalog(services);
  await catalog.loadResource(resource);
  return getState(catalog);
}

test('reports an unreachable server if nothing is stored', async () => {
  server.fault = 'offline';
  expect(await loadAfterRestart()).toMatchObject({ data: null, error: 'unreachable' });
});

test('reports an unknown code', async () => {
  server.bundles = [];
  expect(await loadAfterRestart()).toMatchObject({ data: null, error: 'notFound' });
});

test('sends one request for concurrent loads', async () => {
  const catalog = new Catalog(services);
  await Promise.all([catalog.loadResource(resource), catalog.loadResource(resource)]);
  expect(server.requests).toHaveLength(1);
});

test('publishes a download that cannot be stored', async () => {
  services.fileCache.shouldFail = (operation) => operation === 'write';
  expect(await loadAfterRestart()).toMatchObject({ data: { code: '2701C' }, error: null });
});

describe('with a stored copy', () => {
  const storedAtMs = new Date('2027-01-06T12:00').getTime();

  beforeEach(async () => {
    await loadAfterRestart();
    services.clock.setNow('2027-01-10T20:00');
  });

  test.each(FAULTS)('publishes the copy with its date after fault %s', async (fault) => {
    server.fault = fault;
    expect(await loadAfterRestart()).toMatchObject({
      data: { code: '2701C' },
      fetchedAtMs: storedAtMs,
      error: expect.any(String),
    });
  });

  test.each(FAULTS)('leaves the file unchanged after fault %s', async (fault) => {
    const expected = await services.fileCache.readText(resource.fileName);
    server.fault = fault;
    await loadAfterRestart();
    expect(await services.fileCache.readText(resource.fileName)).toBe(expected);
  });

  test('revalidates with the stored ETag', async () => {
    await loadAfterRestart();
    expect(server.requests.map((request) => request.etag)).toEqual([undefined, expect.any(String)]);
  });

  test('dates the copy from its last confirmation', async () => {
    await loadAfterRestart();
    server.fault = 'offline';
    expect((await loadAfterRestart()).fetchedAtMs).toBe(services.clock.getNow().getTime());
  });

  test('replaces the copy with a changed response', async () => {
    server.bundles = [buildBundle({ tiers: [{ code: '01', minPoints: 100, rewards: null }] })];
    await loadAfterRestart();
    server.fault = 'offline';
    expect((await loadAfterRestart()).data.chart.tiers).toHaveLength(1);
  });

  test('downloads a damaged copy again', async () => {
    await services.fileCache.writeFile(resource.fileName, '{"code":');
    expect(await loadAfterRestart()).toMatchObject({ data: { code: '2701C' }, error: null });
  });

  test('opens the copy after its metadata is lost', async () => {
    services.storage.items.clear();
    server.fault = 'offline';
    expect(await loadAfterRestart()).toMatchObject({
      data: { code: '2701C' },
      fetchedAtMs: storedAtMs,
    });
  });

  test('publishes the copy when its prefetch fails', async () => {
    server.fault = 'offline';
    const catalog = new Catalog(services);
    await catalog.prefetchBundles(['2701C']);
    expect(getState(catalog)).toMatchObject({ data: { code: '2701C' }, error: 'unreachable' });
  });

  test('publishes the copy after a prefetch that the server answered with 304', async () => {
    const catalog = new Catalog(services);
    await catalog.prefetchBundles(['2701C']);
    expect(await catalog.readStoredResource(resource)).toMatchObject({ code: '2701C' });
  });

  test('stores a cleared copy again on the next load', async () => {
    const catalog = new Catalog(services);
    await catalog.loadResource(resource);
    await catalog.deleteStoredFiles([resource.fileName]);
    await catalog.loadResource(resource);
    expect([...services.fileCache.files.keys()]).toEqual([resource.fileName]);
  });

  test('does not rewrite the metadata for a repeated load', async () => {
    const catalog = new Catalog(services);
    await catalog.loadResource(resource);
    const setItem = jest.spyOn(services.storage, 'setItem');
    await catalog.loadResource(resource);
    expect(setItem).not.toHaveBeenCalled();
  });

  describe('and a delayed response', () => {
    let catalog;
    let completion;

    beforeEach(async () => {
      jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
      server.fault = 'delayed';
      catalog = new Catalog(services);
      completion = catalog.loadResource(resource);
      await server.waitForHeldRequest();
    });

    test('publishes the copy without waiting', () => {
      expect(getState(catalog)).toMatchObject({ data: { code: '2701C' }, error: null });
    });

    test('reports a failure after 10 seconds', () => {
      jest.advanceTimersByTime(SLOW_RESPONSE_MS);
      expect(getState(catalog)).toMatchObject({ data: { code: '2701C' }, error: 'unreachable' });
    });

    test('clears the failure when the response arrives', async () => {
      jest.advanceTimersByTime(SLOW_RESPONSE_MS);
      server.releaseResponses();
      await completion;
      expect(getState(catalog).error).toBeNull();
    });

    test('replaces an overdue request on revalidation', async () => {
      jest.advanceTimersByTime(SLOW_RESPONSE_MS);
      server.fault = null;
      catalog.requestRevalidation();
      await catalog.loadResource(resource);
      expect(getState(catalog).error).toBeNull();
    });

    test('keeps a request that is not overdue on revalidation', async () => {
      const requestCount = server.requests.length;
      catalog.requestRevalidation();
      const secondLoad = catalog.loadResource(resource);
      server.releaseResponses();
      await secondLoad;
      expect(server.requests).toHaveLength(requestCount);
    });

    test('revalidates again once a kept request completes', async () => {
      catalog.requestRevalidation();
      server.releaseResponses();
      await completion;
      await new Promise(setImmediate);
      expect(catalog.store.getState().revalidationCount).toBe(2);
    });

    test('sends a new request on retry', async () => {
      server.fault = null;
      await catalog.retryResource(resource);
      expect(getState(catalog)).toMatchObject({ error: null, isRequestPending: false });
    });
  });
});

describe('storePdf', () => {
  const pdfUrl = '/files/2701C06.pdf';

  test('returns a stored PDF without a request', async () => {
    await new Catalog(services).storePdf(pdfUrl);
    server.fault = 'offline';
    expect(await new Catalog(services).storePdf(pdfUrl)).toBe('2701C06.pdf');
  });

  test('rejects a page that is not a PDF', async () => {
    server.fault = 'captivePortal';
    await expect(new Catalog(services).storePdf(pdfUrl)).rejects.toThrow('%PDF');
    expect(services.fileCache.files.size).toBe(0);
  });

  test('rejects with FileWriteError if the download cannot be stored', async () => {
    services.fileCache.shouldFail = (operation) => operation === 'write';
    await expect(new Catalog(services).storePdf(pdfUrl)).rejects.toBeInstanceOf(FileWriteError);
  });

  test('evicts an unused file before a required bundle', async () => {
    await loadAfterRestart();
    services.clock.setNow('2027-01-08T12:00');
    const bundleByteCount = (await services.fileCache.listFiles())[0].byteCount;
    await services.fileCache.writeFile('unused.pdf', new Uint8Array(15_000_000 - bundleByteCount));
    const catalog = new Catalog(services);
    await catalog.prefetchBundles(['2701C']);

    await catalog.storePdf(pdfUrl);

    expect([...services.fileCache.files.keys()]).toEqual([resource.fileName, '2701C06.pdf']);
  });
});
