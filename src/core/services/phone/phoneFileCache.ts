import { Directory, File, Paths } from 'expo-file-system';

import type { FileCache } from '../Services';

/** Inside the document directory, because the system may purge the cache directory at any time. */
export function getOfferDirectory(): Directory {
  const directory = new Directory(Paths.document, 'offers');
  directory.create({ idempotent: true });
  return directory;
}

export function getOfferFile(name: string): File {
  return new File(getOfferDirectory(), name);
}

function deleteIfExists(file: File): void {
  if (file.exists) {
    file.delete();
  }
}

export const phoneFileCache: FileCache = {
  async listFiles() {
    return getOfferDirectory()
      .list()
      .filter((entry) => entry instanceof File)
      .map((file) => ({
        name: file.name,
        byteCount: file.size,
        modifiedAtMs: file.lastModified ?? 0,
      }));
  },

  async readText(name) {
    return getOfferFile(name).text();
  },

  async writeFile(name, content) {
    const temporaryFile = new File(Paths.cache, `${name}.partial`);
    try {
      temporaryFile.write(content);
      await temporaryFile.move(getOfferFile(name), { overwrite: true });
    } catch (error) {
      // On a full disk, the partial file would take the space that the next player-data write needs.
      // This is not a `finally`, because `move` makes `temporaryFile` refer to the destination.
      deleteIfExists(temporaryFile);
      throw error;
    }
  },

  async deleteFile(name) {
    deleteIfExists(getOfferFile(name));
  },
};
