/** Keeps the app's data well below Android's 25 MB limit, above which it backs up nothing. */
export const MAX_STORED_BYTE_COUNT = 15_000_000;

export interface StoredFile {
  name: string;
  byteCount: number;
  etag: string | null;
  /** When the server last confirmed the content. */
  fetchedAtMs: number;
  lastUsedAtMs: number;
}

/** Chooses the files to delete so that `requiredByteCount` fits: least recently used first, files in use last. */
export function selectFilesToEvict(
  files: StoredFile[],
  requiredByteCount: number,
  namesInUse: ReadonlySet<string>,
): StoredFile[] {
  const candidates = [...files].sort(
    (first, second) =>
      Number(namesInUse.has(first.name)) - Number(namesInUse.has(second.name)) ||
      first.lastUsedAtMs - second.lastUsedAtMs,
  );
  let totalByteCount = files.reduce((sum, file) => sum + file.byteCount, requiredByteCount);
  const evictedFiles: StoredFile[] = [];
  for (const file of candidates) {
    if (totalByteCount <= MAX_STORED_BYTE_COUNT) {
      break;
    }
    evictedFiles.push(file);
    totalByteCount -= file.byteCount;
  }
  return evictedFiles;
}
