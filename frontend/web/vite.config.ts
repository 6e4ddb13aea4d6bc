import { gzipAsync } from '@gfx/zopfli';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { compression, defineAlgorithm } from 'vite-plugin-compression2';

// Over plain HTTP a browser accepts only gzip, and Zopfli's output is smaller than zlib's.
const zopfli = defineAlgorithm(async (content) =>
  Buffer.from(await gzipAsync(content as Uint8Array, { numiterations: 1 })),
);

export default defineConfig({
  base: '/app/',
  plugins: [
    react(),
    compression({ algorithms: ['brotliCompress', zopfli], include: /\.(js|css)$/ }),
  ],
  build: {
    // In kB before compression. The shell's chunk compresses to about a third of that.
    chunkSizeWarningLimit: 700,
    rolldownOptions: {
      output: {
        // Without groups, each shared component is a request of its own and barely compresses.
        codeSplitting: {
          groups: [
            { name: 'shell', tags: ['$initial'] },
            { name: 'ui', test: /components[\\/](ui|data|records)[\\/]/ },
          ],
        },
      },
    },
  },
  server: {
    proxy: { '^/(?!app(/|$))': `http://localhost:${process.env.PORT ?? 3000}` },
  },
});
