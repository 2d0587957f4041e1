import PresetEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import {tsImport} from 'tsx/esm/api';

/** Adds `importOutsideJest`, because the server and SQLite are ES modules that Jest's loader cannot run. */
export default class extends PresetEnvironment {
  async setup() {
    await super.setup();
    this.global.importOutsideJest = specifier =>
      tsImport(specifier, import.meta.url);
  }
}
