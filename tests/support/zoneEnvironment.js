const { TestEnvironment } = require("jest-environment-node");

/** A test only sees a copy of process.env, so the time zone is changed from out here. */
module.exports = class extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone) => void (process.env.TZ = zone);
    this.global.setTimeZone("UTC");
  }

  async teardown() {
    process.env.TZ = "UTC";
    await super.teardown();
  }
};
