const { pathToFileURL } = require('node:url');
const { TestEnvironment } = require('jest-environment-node');

/** Provides `global.backend`. It runs outside Jest's sandbox, which has React Native's globals. */
module.exports = class PhoneEnvironment extends TestEnvironment {
  customExportConditions = ['require', 'react-native'];
  timers = [];

  async setup() {
    await super.setup();
    for (const name of ['setTimeout', 'setInterval']) {
      this.global[name] = (...args) => {
        const timer = globalThis[name](...args);
        this.timers.push(timer);
        return timer;
      };
    }
    const { tsImport } = await import('tsx/esm/api');
    const { startBackend } = await tsImport('./backend.ts', `${pathToFileURL(__dirname)}/`);
    this.backend = await startBackend();
    this.global.backend = this.backend;
  }

  async teardown() {
    // The app has no shutdown: on a phone its timers end with the process.
    this.timers.forEach(clearTimeout);
    this.global.setTimeout = () => undefined;
    await this.backend?.stop();
    await super.teardown();
  }
};
