const { testEnvironment } = require('@react-native/jest-preset');

const ReactNativeEnvironment = require(testEnvironment);

/** Puts the phone west of Greenwich, where a date that is parsed as UTC moves back a day. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    await super.setup();
    process.env.TZ = 'America/Los_Angeles';
  }

  async teardown() {
    process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};
