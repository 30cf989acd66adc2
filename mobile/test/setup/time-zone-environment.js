const { TestEnvironment } = require('jest-environment-node');

/**
 * Adds the global `setTimeZone(name)`. A test cannot assign `process.env.TZ` itself, because Jest
 * gives it a copy of `process.env`.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  initialTimeZone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    process.env.TZ = this.initialTimeZone;
    await super.teardown();
  }
};
