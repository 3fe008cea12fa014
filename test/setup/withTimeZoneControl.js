/**
 * Tests see a copy of `process.env`, so assigning TZ there has no effect. The environment runs
 * outside that sandbox and can expose a setter for the real variable.
 */
module.exports = function withTimeZoneControl(BaseEnvironment) {
  return class extends BaseEnvironment {
    async setup() {
      await super.setup();
      this.global.setProcessTimeZone = (timeZone) => {
        process.env.TZ = timeZone;
      };
    }
  };
};
