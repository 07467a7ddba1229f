// jest-expo resolves packages to their React Native builds, so the server cannot load in a test's
// sandbox. `requireNodeModule` loads a project module with plain Node, outside the sandbox.
const path = require('node:path');
const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { require: requireTypeScript } = require('tsx/cjs/api');

const projectRoot = path.dirname(require.resolve('../../package.json'));

module.exports = class AppEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.requireNodeModule = (modulePath) =>
      requireTypeScript(path.join(projectRoot, modulePath), path.join(projectRoot, 'index.ts'));
  }
};
