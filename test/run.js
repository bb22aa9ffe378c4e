// npm test                     everything
// npm test -- jest [args]      only Jest, such as: npm test -- jest test/rules
// npm test -- browser [args]   only Chromium, such as: npm test -- browser acceptance
import { findChromium } from '../dev/launcher/prerequisites.js';
import { start, supervise, tool } from '../dev/launcher/processes.js';
import { startRig } from '../dev/launcher/rig.js';

const [only, ...args] = process.argv.slice(2);

await supervise(async () => {
  if (![undefined, 'jest', 'browser'].includes(only))
    throw new Error('Usage: npm test -- [jest|browser] [arguments]');
  if (only !== 'jest') findChromium();
  console.log('Starting the emulators and building the app…');
  await startRig('test', { withApp: only !== 'jest' });
  if (only !== 'browser') await start('Jest', tool('jest'), args).done();
  if (only !== 'jest') await start('Playwright', tool('playwright'), ['test', ...args]).done();
});
