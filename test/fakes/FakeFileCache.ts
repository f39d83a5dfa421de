export class FakeFileCache {
  files = new Map();
  /** Receives `('list' | 'read' | 'write' | 'delete', name)` before each operation, and fails it by returning true. */
  shouldFail = () => false;

  constructor(private clock) {}

  async listFiles() {
    this.checkOperation('list', '');
    return [...this.files].map(([name, { content, modifiedAtMs }]) => ({
      name,
      byteCount: Buffer.byteLength(content),
      modifiedAtMs,
    }));
  }

  async readText(name) {
    this.checkOperation('read', name);
    return Buffer.from(this.files.get(name).content).toString();
  }

  async writeFile(name, content) {
    this.checkOperation('write', name);
    this.files.set(name, { content, modifiedAtMs: this.clock.getNow().getTime() });
  }

  async deleteFile(name) {
    this.checkOperation('delete', name);
    this.files.delete(name);
  }

  private checkOperation(operation, name) {
    if (this.shouldFail(operation, name)) {
      throw new Error(`Injected ${operation} failure for file ${name}.`);
    }
  }
}
