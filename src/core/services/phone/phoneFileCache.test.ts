import { File, Paths } from 'expo-file-system';

import { getOfferDirectory, getOfferFile, phoneFileCache } from './phoneFileCache';

// jest-expo replaces the native module with the in-memory file system that expo-file-system ships.

afterEach(() => {
  jest.restoreAllMocks();
  getOfferDirectory().delete();
});

test('lists no file on a fresh install', async () => {
  expect(await phoneFileCache.listFiles()).toEqual([]);
});

test('stores files in the document directory', async () => {
  await phoneFileCache.writeFile('program.json', '{}');

  expect(new File(Paths.document, 'offers', 'program.json').exists).toBe(true);
});

test('lists a file by its relative name, with its size in bytes', async () => {
  await phoneFileCache.writeFile('ports.json', 'Colón');

  expect(await phoneFileCache.listFiles()).toEqual([
    { name: 'ports.json', byteCount: 6, modifiedAtMs: expect.any(Number) },
  ]);
});

test('stores bytes unchanged', async () => {
  await phoneFileCache.writeFile('offer.pdf', Uint8Array.of(0, 255, 128));

  expect([...(await getOfferFile('offer.pdf').bytes())]).toEqual([0, 255, 128]);
});

test('replaces an existing file', async () => {
  await phoneFileCache.writeFile('program.json', 'previous text');
  await phoneFileCache.writeFile('program.json', 'next');

  expect(await phoneFileCache.readText('program.json')).toBe('next');
});

describe('when a write fails partway', () => {
  beforeEach(async () => {
    await phoneFileCache.writeFile('program.json', 'previous text');
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(function () {
      this.write('ne');
      throw new Error('ENOSPC');
    });
    await expect(phoneFileCache.writeFile('program.json', 'next')).rejects.toThrow('ENOSPC');
  });

  test('keeps the previous file', async () => {
    expect(await phoneFileCache.readText('program.json')).toBe('previous text');
  });

  test('deletes the partial file', () => {
    expect(Paths.cache.list()).toEqual([]);
  });
});

test('rejects the read of a deleted file', async () => {
  await phoneFileCache.writeFile('program.json', '{}');
  await phoneFileCache.deleteFile('program.json');

  await expect(phoneFileCache.readText('program.json')).rejects.toThrow();
});

test('ignores the deletion of a missing file', async () => {
  await expect(phoneFileCache.deleteFile('missing.json')).resolves.toBeUndefined();
});
