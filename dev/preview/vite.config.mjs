import { defineConfig } from 'vite';

// `.web.js` selects the libraries' own browser files. The app has none.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.jsx', '.json'];

const proxy = {
  '/api': {
    target: process.env.API_URL ?? 'http://127.0.0.1:3000',
    changeOrigin: true,
    rewrite: path => path.replace(/^\/api/, ''),
  },
};

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  define: {
    global: 'globalThis',
    __DEV__: JSON.stringify(mode === 'development'),
  },
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    extensions: EXTENSIONS,
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions: EXTENSIONS } } },
  server: { host: '127.0.0.1', port: 5173, strictPort: true, proxy },
  clearScreen: false,
}));
