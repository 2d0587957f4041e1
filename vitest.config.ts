import {defineConfig} from 'vitest/config';

const TIMEOUTS = {testTimeout: 120_000, hookTimeout: 120_000};

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          ...TIMEOUTS,
          name: 'unit',
          include: ['{packages,src,dev,bench,scripts}/**/*.test.ts'],
        },
      },
      {
        test: {
          ...TIMEOUTS,
          name: 'integration',
          include: ['{server,test/integration}/**/*.test.ts'],
          globalSetup: 'test/support/globalSetup.ts',
        },
      },
    ],
  },
});
