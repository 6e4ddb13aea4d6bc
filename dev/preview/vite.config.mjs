/** Serves the exported preview. The API sends no CORS headers, so it is proxied on the same origin. */
export default {
  preview: {
    proxy: {
      '/api': {
        target: `http://127.0.0.1:${process.env.PORT ?? 3000}`,
        rewrite: (path) => path.replace(/^\/api/, ''),
      },
    },
  },
};
