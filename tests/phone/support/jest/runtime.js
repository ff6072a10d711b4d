const path = require('node:path');

const Runtime = require('jest-runtime').default;

/** Libraries that hold on to a native module, which belongs to one process of the app. */
const BOUND_LIBRARY = /\/node_modules\/expo-(file-system|key-event|linking|network|sharing|\w+-picker)\//;
const STAND_IN = /\/tests\/phone\/support\/(native|views)\//;
const LASTING = /\/(node_modules|tests)\//;

/**
 * Makes `jest.resetModules()` a restart of the app: its own modules and the native stand-ins are loaded
 * afresh, while React Native, which takes a second to load, stays.
 */
module.exports = class RestartingRuntime extends Runtime {
  resetModules() {
    for (const file of this._moduleRegistry.keys()) {
      const inProject = `/${path.relative(this._config.rootDir, file)}`.replaceAll('\\', '/');
      if (BOUND_LIBRARY.test(inProject) || STAND_IN.test(inProject) || !LASTING.test(inProject)) {
        this._moduleRegistry.delete(file);
      }
    }
  }
};
