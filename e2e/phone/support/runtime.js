const path = require('node:path');
const { default: Runtime } = require('jest-runtime');

const source = path.resolve(__dirname, '../../../src') + path.sep;

/**
 * Lets a test end the app's process: its modules, and so all that it held in memory, are loaded
 * afresh. `jest.resetModules` would reload React Native too, at seconds for each launch.
 */
module.exports = class extends Runtime {
  constructor(config, environment, ...rest) {
    super(config, environment, ...rest);
    environment.global.forgetAppModules = () => {
      const modules = this.registries.getActiveCjsRegistry();
      for (const file of modules.keys()) if (file.startsWith(source)) modules.delete(file);
    };
  }
};
