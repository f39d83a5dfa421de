const { testEnvironment } = require('jest-expo/jest-preset');

const ReactNativeEnvironment = require(testEnvironment);

/**
 * Gives tests `setTimeZone(name)`. Node rereads the zone when `process.env.TZ` is assigned, but a
 * test's `process.env` is a copy, so the assignment must happen here, outside the sandbox.
 */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  originalTimeZone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    if (this.originalTimeZone === undefined) {
      delete process.env.TZ;
    } else {
      process.env.TZ = this.originalTimeZone;
    }
    await super.teardown();
  }
};
