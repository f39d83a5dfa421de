export class FakeNetworkStatus {
  private listeners = new Set();

  subscribe(listener) {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emitChange(isConnected) {
    this.listeners.forEach((listener) => listener(isConnected));
  }
}
