import * as z from 'zod/mini';

import { createSerialQueue } from '../../../core/async/createSerialQueue';
import type { Services } from '../../../core/services/Services';
import { MAX_STORED_BYTE_COUNT, selectFilesToEvict, type StoredFile } from '../domain/eviction';

const METADATA_KEY = 'tierline.offerFiles';
/** Every mounted resource hook updates a timestamp, and each update rewrites the metadata. */
const TIMESTAMP_RESOLUTION_MS = 60_000;

const metadataSchema = z.array(
  z.object({
    name: z.string(),
    etag: z.nullable(z.string()),
    fetchedAtMs: z.number(),
    lastUsedAtMs: z.number(),
  }),
);

type FileStoreServices = Pick<Services, 'fileCache' | 'storage' | 'clock'>;

/** The size-capped set of catalog files on the phone. */
export class OfferFileStore {
  /** These files are evicted last. */
  namesInUse: ReadonlySet<string> = new Set();

  private readonly files = new Map<string, StoredFile>();
  private readonly enqueue = createSerialQueue();

  constructor(
    private readonly services: FileStoreServices,
    private readonly onChange: (files: StoredFile[]) => void,
  ) {}

  /** The directory says which files exist. The metadata only annotates them, so its loss costs no file. */
  async loadIndex(): Promise<void> {
    const [cachedFiles, metadata] = await Promise.all([
      this.services.fileCache.listFiles().catch(() => []),
      this.readMetadata().catch(() => []),
    ]);
    for (const { name, byteCount, modifiedAtMs } of cachedFiles) {
      const defaults = { etag: null, fetchedAtMs: modifiedAtMs, lastUsedAtMs: modifiedAtMs };
      this.files.set(name, {
        ...defaults,
        ...metadata.find((entry) => entry.name === name),
        name,
        byteCount,
      });
    }
    this.onChange([...this.files.values()]);
  }

  getFile(name: string): StoredFile | undefined {
    return this.files.get(name);
  }

  readText(name: string): Promise<string> {
    return this.services.fileCache.readText(name);
  }

  writeFile(
    name: string,
    content: string | Uint8Array<ArrayBuffer>,
    etag: string | null,
  ): Promise<void> {
    return this.enqueue(async () => {
      const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
      if (bytes.length > MAX_STORED_BYTE_COUNT) {
        throw new Error(
          `File ${name} has ${bytes.length} bytes; the limit is ${MAX_STORED_BYTE_COUNT}.`,
        );
      }
      const otherFiles = [...this.files.values()].filter((file) => file.name !== name);
      for (const file of selectFilesToEvict(otherFiles, bytes.length, this.namesInUse)) {
        await this.removeFile(file.name);
      }
      await this.services.fileCache.writeFile(name, content);
      const nowMs = this.services.clock.getNow().getTime();
      this.files.set(name, {
        name,
        byteCount: bytes.length,
        etag,
        fetchedAtMs: nowMs,
        lastUsedAtMs: nowMs,
      });
      await this.publishIndex();
    });
  }

  deleteFile(name: string): Promise<void> {
    return this.enqueue(() => this.removeFile(name));
  }

  /** Makes the next request for the file unconditional. */
  discardEtag(name: string): void {
    const file = this.files.get(name);
    if (file) {
      this.files.set(name, { ...file, etag: null });
    }
  }

  /** Sets one timestamp of a stored file to the current time. */
  updateTimestamp(name: string, field: 'fetchedAtMs' | 'lastUsedAtMs'): Promise<void> {
    return this.enqueue(async () => {
      const file = this.files.get(name);
      const nowMs = this.services.clock.getNow().getTime();
      if (file && Math.abs(nowMs - file[field]) >= TIMESTAMP_RESOLUTION_MS) {
        this.files.set(name, { ...file, [field]: nowMs });
        await this.publishIndex();
      }
    });
  }

  private async removeFile(name: string): Promise<void> {
    await this.services.fileCache.deleteFile(name);
    this.files.delete(name);
    await this.publishIndex();
  }

  private async readMetadata(): Promise<z.infer<typeof metadataSchema>> {
    const text = await this.services.storage.getItem(METADATA_KEY);
    return metadataSchema.parse(JSON.parse(text ?? '[]'));
  }

  private async publishIndex(): Promise<void> {
    const files = [...this.files.values()];
    this.onChange(files);
    // Outdated metadata costs at most one extra download, so a failed write is not reported.
    await this.services.storage.setItem(METADATA_KEY, JSON.stringify(files)).catch(() => undefined);
  }
}
