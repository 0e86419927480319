require('tsx/cjs');
const { readFileSync } = require('node:fs');
const { testEnvironment } = require('jest-expo/jest-preset');
const postcss = require('postcss');
const tailwind = require('tailwindcss');
const { startStack } = require('../../../dev/backend/stack');
const { TEST_COMPANY, TEST_SETTINGS, TODAY } = require('../../../e2e/support/warehouse');

const ReactNativeEnvironment = require(testEnvironment);

/** Runs what belongs outside the phone: the real server with the ERP stand-in, and the Tailwind compiler. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    const platform = config.projectConfig.haste.defaultPlatform;
    process.env.NATIVEWIND_OS = platform;
    this.global.process.env.EXPO_OS = platform;
  }

  async setup() {
    await super.setup();
    const stack = await startStack({ store: 'memory', today: TODAY, erpData: TEST_COMPANY, settings: TEST_SETTINGS });
    const { css } = await postcss([tailwind()]).process(readFileSync('global.css'), { from: 'global.css' });
    this.global.testHost = { stack, css, fetch };
  }

  async teardown() {
    await this.global.testHost?.stack.close();
    await super.teardown();
  }
};
