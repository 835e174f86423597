import { transformAsync } from '@babel/core';
import { defineConfig } from 'vite';

// The `.web` files belong to libraries. Our own source has none.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const moduleTypes = { '.js': 'jsx' };
const define = { __DEV__: 'true', global: 'globalThis' };

const worklets = {
  name: 'worklets',
  async transform(code, id) {
    if (id.includes('node_modules') || !code.includes('react-native-reanimated')) return null;
    const result = await transformAsync(code, {
      filename: id,
      configFile: false,
      sourceMaps: true,
      plugins: ['react-native-worklets/plugin'],
    });
    return { code: result.code, map: result.map };
  },
};

export default defineConfig({
  root: import.meta.dirname,
  clearScreen: false,
  define,
  plugins: [worklets],
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: {
    rolldownOptions: { resolve: { extensions }, moduleTypes, transform: { define } },
  },
  build: {
    minify: false,
    rolldownOptions: {
      input: ['index.html', 'phone.html'].map((page) => `${import.meta.dirname}/${page}`),
      moduleTypes,
    },
  },
  server: {
    port: Number(process.env.PREVIEW_PORT ?? 5173),
    proxy: { '/v1': { target: `http://127.0.0.1:${process.env.PORT ?? 8080}`, ws: true } },
  },
});
