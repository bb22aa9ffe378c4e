import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from './support/fixtures.js';
import { settled, TOURS } from './support/tours.js';

const LOOKS = [
  { colorScheme: 'dark', viewport: { width: 390, height: 844 } },
  { colorScheme: 'light', viewport: { width: 320, height: 568 } },
];

for (const [name, tour] of Object.entries(TOURS)) {
  for (const look of LOOKS) {
    test(`axe finds nothing serious in ${name}, ${look.colorScheme}`, async ({ unbox }) => {
      const phone = await unbox(look);
      await tour(phone, async (screen) => {
        await settled(phone.page);
        const { violations } = await new AxeBuilder({ page: phone.page })
          .setLegacyMode()
          .options({ resultTypes: ['violations'] })
          .analyze();
        const findings = violations
          .filter(({ impact }) => ['serious', 'critical'].includes(impact))
          .map(({ id, nodes: [node] }) => `${id}: ${node.failureSummary} ${node.html}`);
        expect.soft(findings, screen).toEqual([]);
      });
    });
  }
}
