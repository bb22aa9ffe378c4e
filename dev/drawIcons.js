// npm run icons: redraws assets/ from the mark.
import { chromium } from '@playwright/test';
import { MARK } from '../src/constants/mark.js';
import { PALETTES, SKY } from '../src/constants/palettes.js';
import { chromiumOptions } from './launcher/prerequisites.js';

// The bare mark stays inside the circle that Android crops adaptive icons and splashes to.
const PICTURES = {
  icon: { size: 660, background: `linear-gradient(${SKY.zenith}, ${SKY.dusk})` },
  mark: { size: 540, background: 'none' },
};

const browser = await chromium.launch(chromiumOptions());
const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
for (const [name, { size, background }] of Object.entries(PICTURES)) {
  await page.setContent(`
    <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
      <svg width="${size}" viewBox="${MARK.viewBox}">
        <path d="${MARK.pin}" fill="${PALETTES.dark.accent}" fill-rule="evenodd" />
      </svg>
    </body>`);
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: background === 'none' });
}
await browser.close();
