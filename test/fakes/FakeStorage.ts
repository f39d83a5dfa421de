export class FakeStorage {
  items = new Map();
  /** Receives `('read' | 'write', key)` before each operation, and fails it by returning true. */
  shouldFail = () => false;

  async getItem(key) {
    this.checkOperation('read', key);
    return this.items.get(key) ?? null;
  }

  async setItem(key, value) {
    this.checkOperation('write', key);
    this.items.set(key, value);
  }

  private checkOperation(operation, key) {
    if (this.shouldFail(operation, key)) {
      throw new Error(`Injected ${operation} failure for key ${key}.`);
    }
  }
}
