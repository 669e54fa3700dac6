import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: {
    alias: { '@': fileURLToPath(new URL('mobile/src', import.meta.url)) },
  },
  test: {
    include: ['{contract,mobile,backend,dev}/test/**/*.test.ts'],
    exclude: ['**/*.phone.test.ts'],
    testTimeout: 120_000,
    hookTimeout: 60_000,
  },
});
