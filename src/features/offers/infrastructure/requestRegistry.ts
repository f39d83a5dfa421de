interface PendingRequest {
  abortController: AbortController;
  completion: Promise<void>;
}

/** Keeps at most one pending request for each key, which concurrent callers share. */
export class RequestRegistry {
  private readonly requests = new Map<string, PendingRequest>();

  /** Calls `sendRequest` unless `key` is pending. Its signal aborts only through `abortRequest`. */
  joinRequest(key: string, sendRequest: (signal: AbortSignal) => Promise<void>): Promise<void> {
    const pendingRequest = this.requests.get(key);
    if (pendingRequest) {
      return pendingRequest.completion;
    }
    const abortController = new AbortController();
    const completion = sendRequest(abortController.signal).finally(() => {
      // After an abort, the entry belongs to a newer request.
      if (!abortController.signal.aborted) {
        this.requests.delete(key);
      }
    });
    this.requests.set(key, { abortController, completion });
    return completion;
  }

  abortRequest(key: string): void {
    this.requests.get(key)?.abortController.abort();
    this.requests.delete(key);
  }

  /** Waits for the requests that are pending now, not for later ones. */
  async waitForPendingRequests(): Promise<void> {
    await Promise.all([...this.requests.values()].map((request) => request.completion));
  }

  listKeys(): string[] {
    return [...this.requests.keys()];
  }
}
