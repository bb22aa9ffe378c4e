import { availableParallelism } from 'node:os';
import { chromiumOptions } from './dev/launcher/prerequisites.js';

export default {
  testDir: 'test/browser',
  outputDir: '.cache/test/results',
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.max(2, Math.min(4, availableParallelism() - 1)),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: { launchOptions: chromiumOptions(), actionTimeout: 30_000, screenshot: 'only-on-failure' },
};
