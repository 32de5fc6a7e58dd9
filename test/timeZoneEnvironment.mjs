import { createRequire } from 'node:module';

const loadModule = createRequire(import.meta.url);
const ReactNativeEnvironment = loadModule(loadModule('@react-native/jest-preset').testEnvironment);

/**
 * React Native's environment, plus the global `setTimeZone(name)`. A test sees only a copy of
 * `process.env`, so `TZ` must be set from here for Node to apply it.
 */
export default class TimeZoneEnvironment extends ReactNativeEnvironment {
  originalTimeZone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setTimeZone = name => (process.env.TZ = name);
  }

  async teardown() {
    if (this.originalTimeZone === undefined) delete process.env.TZ;
    else process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
}
