const { TestEnvironment } = require('jest-environment-node');

/** Gives tests `setTimeZone`. Their own `process.env` is a copy, which dates do not read. */
module.exports = class ZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone) => (process.env.TZ = zone);
    this.global.setTimeZone('Asia/Tokyo');
  }
};
