/** The download succeeded, but the file cache rejected the write. */
export class FileWriteError extends Error {
  constructor(fileName: string, cause: unknown) {
    super(`Could not write ${fileName} to the file cache`, { cause });
    this.name = 'FileWriteError';
  }
}
