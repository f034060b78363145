import { resolve } from 'node:path';
import type { UserConfig } from 'vite';
import { createDevicePlugin } from './server/devicePlugin';
import { workletsPlugin } from './server/workletsPlugin';

const globalDefinitions = { __DEV__: 'true', global: 'globalThis' };

export const viteConfig: UserConfig = {
  root: resolve('dev/browser'),
  clearScreen: false,
  plugins: [workletsPlugin, createDevicePlugin(resolve(process.env.DEV_DATA_DIR ?? '.dev-data'))],
  define: globalDefinitions,
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
  optimizeDeps: {
    rolldownOptions: {
      // These options apply to libraries only. The app has no platform-specific files.
      resolve: { extensions: ['.web.js', '.mjs', '.js', '.json'] },
      moduleTypes: { '.js': 'jsx', '.ttf': 'empty', '.png': 'dataurl' },
      transform: { define: globalDefinitions },
    },
  },
  server: {
    host: '127.0.0.1',
    port: Number(process.env.PORT ?? 5173),
    strictPort: true,
    cors: false,
    forwardConsole: false,
  },
};
