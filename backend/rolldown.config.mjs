import { readFileSync } from 'node:fs';
import { defineConfig } from 'rolldown';

const { dependencies } = JSON.parse(readFileSync(new URL('package.json', import.meta.url), 'utf8'));

export default defineConfig({
  input: ['src/main.ts', 'src/admin.ts'],
  platform: 'node',
  // Workspaces are TypeScript source and get bundled. Other dependencies load from node_modules.
  external: Object.keys(dependencies)
    .filter((name) => !name.startsWith('@siltline/'))
    .map((name) => new RegExp(`^${name}(/|$)`)),
  output: { dir: 'dist', format: 'cjs', cleanDir: true, keepNames: true },
});
