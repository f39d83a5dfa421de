export class FakeClock {
  private now;

  /** `localTime` is a local date and time such as `2027-01-10T20:00`. */
  constructor(localTime) {
    this.setNow(localTime);
  }

  getNow() {
    return new Date(this.now);
  }

  setNow(localTime) {
    this.now = new Date(localTime);
  }
}
