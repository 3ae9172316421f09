import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('src', import.meta.url)) } },
  test: {
    include: ['{domain,server,tools}/**/__tests__/*.test.ts', 'test/server/**/*.test.ts'],
    setupFiles: 'test/support/seed-properties.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
