import { defineConfig } from 'vitest/config';

const project = (name: string, include: string[], testTimeout = 60_000) => ({
  extends: true as const,
  test: { name, include, testTimeout, hookTimeout: testTimeout * 2 },
});

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    projects: [
      project('unit', ['lib/**/*.test.ts', 'services/stand-in/**/*.test.ts']),
      project('server', [
        'services/server/**/*.test.ts',
        'tests/{acceptance,isolation}/**/*.test.ts',
      ]),
      project('processes', ['tests/processes/**/*.test.ts'], 240_000),
      project('corpus', ['tests/corpus/**/*.test.ts'], 300_000),
    ],
  },
});
