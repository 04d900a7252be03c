import { defineConfig } from 'rolldown';

export default defineConfig({
  input: { main: 'src/main.ts', admin: 'src/admin/main.ts' },
  platform: 'node',
  tsconfig: '../tsconfig.json',
  // Our own TypeScript and the compiler's helpers are bundled; libraries load from node_modules.
  external: id => /^(?!@mitaine\/|@oxc-project\/)[@a-z]/.test(id),
  output: { dir: 'dist', sourcemap: true, keepNames: true, cleanDir: true },
});
