/** Records calls, and delivers a notification once the clock has reached its time. */
export class FakeNotifier {
  permission = 'granted';
  /** The player's answer to the system's prompt. */
  promptResult = 'granted';
  /** `{ method, args }` of each call. */
  calls = [];
  /** Receives the method name of each call, and fails it by returning true. */
  shouldFail = () => false;
  /** Like `shouldFail`, but the call takes effect before it rejects. */
  shouldFailAfterEffect = () => false;
  /** While true, due notifications stay pending, as Android's inexact alarms do. */
  isDeliveryDelayed = false;

  private notificationsById = new Map();
  private deliveredNotifications = [];
  private nextId = 1;
  private tapListener = null;
  private launchPayload = null;

  constructor(private clock) {}

  /** `{ id, kind, fireAt, refId, title, body, data }` of each, soonest first. */
  listPending() {
    const notifications = [...this.notificationsById.values()].sort(
      (first, second) => first.fireAt - second.fireAt,
    );
    for (const notification of notifications) {
      if (!this.isDeliveryDelayed && notification.fireAt <= this.clock.getNow()) {
        this.notificationsById.delete(notification.id);
        this.deliveredNotifications.push(notification);
      }
    }
    return notifications.filter(({ id }) => this.notificationsById.has(id));
  }

  listDelivered() {
    this.listPending();
    return this.deliveredNotifications;
  }

  countCalls(method) {
    return this.calls.filter((call) => call.method === method).length;
  }

  /** While the app is not running, this is the tap that launches it. */
  emitTap({ kind, refId, data }) {
    const payload = { ...data, kind, refId };
    if (this.tapListener) {
      this.tapListener(payload);
    } else {
      this.launchPayload = payload;
    }
  }

  getPermission() {
    return this.runCall('getPermission', [], () => this.permission);
  }

  requestPermission() {
    return this.runCall('requestPermission', [], () => {
      this.permission = this.permission === 'requestable' ? this.promptResult : this.permission;
    });
  }

  openSystemSettings() {
    return this.runCall('openSystemSettings', [], () => {});
  }

  schedule(kind, fireAt, content) {
    return this.runCall('schedule', [kind, fireAt, content], () => {
      const id = `notification-${this.nextId++}`;
      this.notificationsById.set(id, { id, kind, fireAt, ...content });
      return id;
    });
  }

  cancel(id) {
    return this.runCall('cancel', [id], () => void this.notificationsById.delete(id));
  }

  listPendingIds() {
    return this.runCall('listPendingIds', [], () => this.listPending().map(({ id }) => id));
  }

  subscribeToTaps(listener) {
    this.tapListener = listener;
    if (this.launchPayload) {
      listener(this.launchPayload);
      this.launchPayload = null;
    }
    return () => (this.tapListener = null);
  }

  private async runCall(method, args, applyEffect) {
    this.calls.push({ method, args });
    if (this.shouldFail(method)) {
      throw new Error(`Injected failure of ${method}.`);
    }
    const result = applyEffect();
    if (this.shouldFailAfterEffect(method)) {
      throw new Error(`Injected failure of ${method} after its effect.`);
    }
    return result;
  }
}
