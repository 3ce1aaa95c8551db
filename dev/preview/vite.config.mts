import { join } from 'node:path';
import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';
import { rnw } from 'vite-plugin-rnw';

const PROJECT_ROOT = join(import.meta.dirname, '../..');
const WORKLETS_PLUGIN = 'react-native-worklets/plugin';
const WORKLET_PACKAGES =
  /node_modules[\\/]react-native-(reanimated|worklets|gesture-handler|sortables)[\\/].*\.js$/;

/** Dependency pre-bundling skips Babel, and these packages crash without their worklets compiled. */
const compileDependencyWorklets: Plugin = {
  name: 'compile-dependency-worklets',
  transform: {
    filter: { id: WORKLET_PACKAGES },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        plugins: ['@babel/plugin-syntax-jsx', WORKLETS_PLUGIN],
      });
      return result?.code;
    },
  },
};

export default defineConfig({
  root: join(PROJECT_ROOT, 'dev'),
  cacheDir: join(PROJECT_ROOT, 'node_modules/.vite'),
  appType: 'mpa',
  logLevel: 'warn',
  clearScreen: false,
  plugins: [rnw({ babel: { plugins: [WORKLETS_PLUGIN] } })],
  optimizeDeps: {
    entries: ['index.html', 'app.html'],
    rolldownOptions: { plugins: [compileDependencyWorklets] },
  },
  server: {
    cors: false,
    fs: {
      allow: ['dev', 'src', 'node_modules', 'app.json', 'package.json'].map(
        path => join(PROJECT_ROOT, path),
      ),
    },
  },
});
