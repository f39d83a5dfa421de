export type RequestError = 'unreachable' | 'notFound';

export interface ResourceState<Data> {
  /** The stored or downloaded copy. */
  data: Data | null;
  /** When the server last confirmed `data`. */
  fetchedAtMs: number | null;
  /** Why the last request failed. With `data`, the screen says that it shows a saved copy. */
  error: RequestError | null;
  isRequestPending: boolean;
}

export const INITIAL_RESOURCE_STATE: ResourceState<never> = {
  data: null,
  fetchedAtMs: null,
  error: null,
  isRequestPending: false,
};

export interface Resource<Data> extends ResourceState<Data> {
  retry: () => void;
}
