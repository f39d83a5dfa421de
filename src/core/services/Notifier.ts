/** `requestable` means that the system will show its prompt if the app requests permission. */
export type NotificationPermission = 'granted' | 'requestable' | 'denied';

export interface NotificationContent {
  /** The id of the cruise or certificate that the notification is about. */
  refId: string;
  title: string;
  body: string;
  /** Passed to the tap listener, together with `kind` and `refId`. */
  data: Record<string, string>;
}

/** Local notifications. */
export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Resolves to the notification's id. `fireAt` must be in the future. */
  schedule(kind: string, fireAt: Date, content: NotificationContent): Promise<string>;
  cancel(notificationId: string): Promise<void>;
  /** The ids of the notifications that are scheduled and not yet delivered. */
  listPendingIds(): Promise<string[]>;
  /** Also reports, once, the tap that launched the app. An earlier release may have written `payload`. */
  subscribeToTaps(listener: (payload: unknown) => void): () => void;
}
