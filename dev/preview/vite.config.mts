import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

import { LOOPBACK_HOST, PORTS } from '../environment';

// The `.web.*` extensions select the browser builds of libraries; the app has no such file.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

const WORKLET_SOURCE_PATTERN =
  /(mobile\/src|node_modules\/(react-native-(reanimated|worklets|gesture-handler|keyboard-controller)|@gorhom\/bottom-sheet))\/.*\.[jt]sx?$/;

/** Runs the Babel plugin that Reanimated requires, as Metro does. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: { id: WORKLET_SOURCE_PATTERN, code: /worklet|reanimated/i },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        babelrc: false,
        configFile: false,
        retainLines: true,
        parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      });
      return { code: result?.code ?? source, map: null };
    },
  },
};

const serverOptions = { host: LOOPBACK_HOST, port: PORTS.preview, strictPort: true };

export default defineConfig(({ mode }) => ({
  plugins: [workletsPlugin],
  define: { global: 'globalThis', __DEV__: String(mode === 'development'), 'process.env': '{}' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { plugins: [workletsPlugin], resolve: { extensions } } },
  build: { chunkSizeWarningLimit: 8000, minify: false, reportCompressedSize: false },
  server: serverOptions,
  preview: serverOptions,
  clearScreen: false,
}));
