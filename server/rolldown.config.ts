import { defineConfig } from 'rolldown';

export default defineConfig({
  input: { main: 'src/main.ts', admin: 'src/admin/main.ts' },
  platform: 'node',
  tsconfig: '../tsconfig.json',
  // Our own TypeScript is bundled; libraries load from node_modules.
  external: id => /^(?!@mitaine\/)[@a-z]/.test(id),
  output: { dir: 'dist', sourcemap: true, keepNames: true, cleanDir: true },
});
