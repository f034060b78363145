import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

/** Runs the worklets Babel plugin, as Metro does, on the app's files that import Reanimated. */
export const workletsPlugin: Plugin = {
  name: 'davit-worklets',
  async transform(code, id) {
    if (
      id.includes('node_modules') ||
      !/\.tsx?$/.test(id) ||
      !code.includes('react-native-reanimated')
    ) {
      return null;
    }
    const result = await transformAsync(code, {
      filename: id,
      configFile: false,
      sourceMaps: true,
      plugins: ['react-native-worklets/plugin'],
    });
    return { code: result?.code ?? code, map: result?.map };
  },
};
