import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from './fixtures';
import { openScreenCase, SCREEN_CASES } from './screenCases';

for (const screenCase of SCREEN_CASES) {
  test(`${screenCase.name} has no serious or critical axe violation`, async ({ page }) => {
    await openScreenCase(page, screenCase);

    const { violations } = await new AxeBuilder({ page })
      .options({ resultTypes: ['violations'] })
      .setLegacyMode()
      .analyze();

    const findings = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
    expect(findings).toEqual([]);
  });
}
