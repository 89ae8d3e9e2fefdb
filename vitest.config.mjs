import dotenv from 'dotenv';
import { defineConfig } from 'vitest/config';

dotenv.config({ quiet: true });

// Vitest runs the tests that need only Node (*.test.ts). Jest runs those that
// need React Native (*.test.tsx and native/).
export default defineConfig({
  test: {
    include: [
      '{__tests__,catalog,dev,models,server,services,stores,stylesheets,translation}/**/*.test.ts',
    ],
    // A zone far from UTC exposes accidental use of the host's local time.
    env: { TZ: 'America/Los_Angeles' },
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
