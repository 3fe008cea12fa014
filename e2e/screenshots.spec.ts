import { test } from './fixtures';
import { enlargeText, openScreenCase, SCREEN_CASES } from './screenCases';

const DEVICES = {
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  medium: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  large: { viewport: { width: 430, height: 932 }, insets: { top: 59, bottom: 34 } },
};

const RENDER_DELAY_MS = 250;

// Select with --grep, for example: npm run screenshots -- --grep "medium home"
for (const [deviceName, { viewport, insets }] of Object.entries(DEVICES)) {
  for (const screenCase of SCREEN_CASES) {
    test(`${deviceName} ${screenCase.name}`, async ({ page }) => {
      const saveScreenshot = (variant) =>
        page.screenshot({ path: `screenshots/${deviceName}-${variant}/${screenCase.name}.png` });
      await page.setViewportSize(viewport);
      const session = await page.context().newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await openScreenCase(page, screenCase);

      for (const colorScheme of ['dark', 'light']) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(RENDER_DELAY_MS);
        await saveScreenshot(colorScheme);
      }
      if (deviceName === 'medium') {
        await enlargeText(page);
        await page.waitForTimeout(RENDER_DELAY_MS);
        await saveScreenshot('text200');
      }
    });
  }
}
