import { createStore } from 'zustand/vanilla';

import { isNotFoundError, SLOW_RESPONSE_MS } from '../../../core/api/httpClient';
import type { Services } from '../../../core/services/Services';
import type { StoredFile } from '../domain/eviction';
import { FileWriteError } from '../domain/fileWriteError';
import { INITIAL_RESOURCE_STATE, type ResourceState } from '../domain/resourceState';
import { getBundleFileName, getPdfFileName } from '../domain/storedFileName';
import { fetchPdf, fetchTextIfModified } from '../infrastructure/catalogApi';
import {
  getBundleResource,
  REFERENCE_RESOURCES,
  type CatalogResource,
} from '../infrastructure/catalogResources';
import { OfferFileStore } from '../infrastructure/offerFileStore';
import { RequestRegistry } from '../infrastructure/requestRegistry';

export interface CatalogState {
  resourcesByFileName: Record<string, ResourceState<unknown>>;
  /** Null until the directory has been listed. */
  storedFiles: StoredFile[] | null;
  /** Increases when the network link changes and when the app returns to the foreground. */
  revalidationCount: number;
}

export function selectResourceState<Data>(
  state: CatalogState,
  resource: CatalogResource<Data>,
): ResourceState<Data> {
  // Only `resource.parseBody` produces the data that is kept under `resource.fileName`.
  return (state.resourcesByFileName[resource.fileName] ??
    INITIAL_RESOURCE_STATE) as ResourceState<Data>;
}

/** Cache-first access to the server's catalog: the stored copy is published before any request. */
export class Catalog {
  readonly store = createStore<CatalogState>(() => ({
    resourcesByFileName: {},
    storedFiles: null,
    revalidationCount: 0,
  }));

  private readonly fileStore: OfferFileStore;
  private readonly indexLoad: Promise<void>;
  private readonly pendingReads = new Map<string, Promise<void>>();
  private readonly requests = new RequestRegistry();

  constructor(private readonly services: Services) {
    this.fileStore = new OfferFileStore(services, (storedFiles) =>
      this.store.setState({ storedFiles }),
    );
    this.indexLoad = this.fileStore.loadIndex();
  }

  /** Publishes the stored copy, then revalidates it. */
  async loadResource<Data>(resource: CatalogResource<Data>): Promise<Data | null> {
    await this.readStoredResource(resource);
    await this.revalidateResource(resource);
    return this.getData(resource);
  }

  /** Publishes and returns the stored copy without using the network. */
  async readStoredResource<Data>(resource: CatalogResource<Data>): Promise<Data | null> {
    await this.indexLoad;
    const { fileName } = resource;
    if (this.getData(resource) === null && !this.pendingReads.has(fileName)) {
      this.pendingReads.set(
        fileName,
        this.readFile(resource).finally(() => this.pendingReads.delete(fileName)),
      );
    }
    await this.pendingReads.get(fileName);
    void this.fileStore.updateTimestamp(fileName, 'lastUsedAtMs');
    return this.getData(resource);
  }

  /** Replaces a pending request, which may be stalled, with a new one. */
  async retryResource(resource: CatalogResource<unknown>): Promise<void> {
    this.requests.abortRequest(resource.fileName);
    await this.loadResource(resource);
  }

  /** Stores the bundles one after another, so that the first is not slowed by the rest. */
  async prefetchBundles(bundleCodes: string[]): Promise<void> {
    this.fileStore.namesInUse = new Set([
      ...REFERENCE_RESOURCES.map((resource) => resource.fileName),
      ...bundleCodes.map(getBundleFileName),
    ]);
    await this.indexLoad;
    for (const bundleCode of bundleCodes) {
      const resource = getBundleResource(bundleCode);
      await this.revalidateResource(resource);
      // An error without data would make a screen say that there is no stored copy.
      if (selectResourceState(this.store.getState(), resource).error) {
        await this.readStoredResource(resource);
      }
    }
  }

  /** Downloads the PDF unless it is stored, and returns its name in the file cache. */
  async storePdf(pdfUrl: string): Promise<string> {
    await this.indexLoad;
    const fileName = getPdfFileName(pdfUrl);
    if (this.fileStore.getFile(fileName)) {
      await this.fileStore.updateTimestamp(fileName, 'lastUsedAtMs');
    } else {
      const bytes = await fetchPdf(this.services.httpClient, pdfUrl);
      await this.fileStore.writeFile(fileName, bytes, null).catch((error: unknown) => {
        throw new FileWriteError(fileName, error);
      });
    }
    return fileName;
  }

  async deleteStoredFiles(fileNames: string[]): Promise<void> {
    await Promise.all(fileNames.map((fileName) => this.fileStore.deleteFile(fileName)));
  }

  /** Makes every mounted resource hook revalidate. A request that is already overdue is replaced. */
  readonly requestRevalidation = (): void => {
    const { resourcesByFileName } = this.store.getState();
    this.requests
      .listKeys()
      .filter((fileName) => !resourcesByFileName[fileName]?.isRequestPending)
      .forEach((fileName) => this.requests.abortRequest(fileName));
    // A request that is kept may have been answered before this call, so another round follows it.
    if (this.requests.listKeys().length > 0) {
      void this.requests.waitForPendingRequests().then(() => this.incrementRevalidationCount());
    }
    this.incrementRevalidationCount();
  };

  abortAllRequests(): void {
    this.requests.listKeys().forEach((fileName) => this.requests.abortRequest(fileName));
  }

  private incrementRevalidationCount(): void {
    this.store.setState((state) => ({ revalidationCount: state.revalidationCount + 1 }));
  }

  private async readFile(resource: CatalogResource<unknown>): Promise<void> {
    const storedFile = this.fileStore.getFile(resource.fileName);
    if (!storedFile) {
      return;
    }
    try {
      const data = resource.parseBody(await this.fileStore.readText(resource.fileName));
      if (this.getData(resource) === null) {
        this.updateState(resource, { data, fetchedAtMs: storedFile.fetchedAtMs });
      }
    } catch {
      // The file stays, because the failure may be transient. A 304 response cannot repair it.
      this.fileStore.discardEtag(resource.fileName);
      this.requests.abortRequest(resource.fileName);
      this.updateState(resource, { isRequestPending: false });
    }
  }

  private revalidateResource(resource: CatalogResource<unknown>): Promise<void> {
    return this.requests.joinRequest(resource.fileName, async (signal) => {
      const reportFailure = (error?: unknown): void => {
        if (!signal.aborted) {
          this.updateState(resource, {
            error: isNotFoundError(error) ? 'notFound' : 'unreachable',
            isRequestPending: false,
          });
        }
      };

      this.updateState(resource, { isRequestPending: true });
      const slowResponseTimer = setTimeout(() => reportFailure(), SLOW_RESPONSE_MS);
      await this.downloadResource(resource, signal).catch(reportFailure);
      clearTimeout(slowResponseTimer);
    });
  }

  private async downloadResource(
    resource: CatalogResource<unknown>,
    signal: AbortSignal,
  ): Promise<void> {
    const { path, fileName } = resource;
    const etag = this.fileStore.getFile(fileName)?.etag ?? null;
    const response = await fetchTextIfModified(this.services.httpClient, path, etag, signal);
    const success = {
      fetchedAtMs: this.services.clock.getNow().getTime(),
      error: null,
      isRequestPending: false,
    };
    if (!response) {
      this.updateState(resource, success);
      await this.fileStore.updateTimestamp(fileName, 'fetchedAtMs');
      return;
    }
    this.updateState(resource, { ...success, data: resource.parseBody(response.text) });
    // On a full disk the data is still shown, and `storedFiles` tells screens that it is not stored.
    await this.fileStore.writeFile(fileName, response.text, response.etag).catch(() => undefined);
  }

  private getData<Data>(resource: CatalogResource<Data>): Data | null {
    return selectResourceState(this.store.getState(), resource).data;
  }

  private updateState(
    resource: CatalogResource<unknown>,
    changes: Partial<ResourceState<unknown>>,
  ): void {
    this.store.setState((state) => ({
      resourcesByFileName: {
        ...state.resourcesByFileName,
        [resource.fileName]: { ...selectResourceState(state, resource), ...changes },
      },
    }));
  }
}
