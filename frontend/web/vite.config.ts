import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { compression } from 'vite-plugin-compression2';

export default defineConfig({
  base: '/app/',
  plugins: [react(), compression({ algorithms: ['brotliCompress'], include: /\.(js|css)$/ })],
  // In kB before compression. The shell's chunk compresses to about a third of that.
  build: { chunkSizeWarningLimit: 700 },
  server: {
    proxy: { '^/(?!app(/|$))': `http://localhost:${process.env.PORT ?? 3000}` },
  },
});
