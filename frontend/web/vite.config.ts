import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/app/',
  plugins: [react()],
  server: {
    proxy: { '^/(?!app(/|$))': `http://localhost:${process.env.PORT ?? 3000}` },
  },
});
