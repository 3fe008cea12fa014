import { readdirSync } from 'node:fs';
import path from 'node:path';

import { openApp } from './actions';

const SCREENS_DIRECTORY = path.join(__dirname, 'screens');

/**
 * Each file in `screens/` exports `screens`: a list of `{ name, prepare, ...options of openApp }`.
 * `prepare(page)` performs the steps from the opened path to the state.
 */
export const SCREEN_CASES = readdirSync(SCREENS_DIRECTORY).flatMap(
  (fileName) => require(path.join(SCREENS_DIRECTORY, fileName)).screens,
);

export async function openScreenCase(page, { prepare, ...options }) {
  await openApp(page, options);
  await prepare?.(page);
  // Sheets fade in with a CSS animation.
  await page.evaluate(() =>
    Promise.allSettled(
      document
        .getAnimations()
        .filter((animation) => animation.effect.getTiming().iterations !== Infinity)
        .map((animation) => animation.finished),
    ),
  );
}

/** The preview has no system font scale, so this doubles the computed size of all text. */
export async function enlargeText(page) {
  await page.evaluate(() => {
    const elements = [
      ...document.querySelectorAll('[dir="auto"], [dir="auto"] span, input, textarea'),
    ];
    const sizes = elements.map((element) => {
      const { fontSize, lineHeight, fontFamily } = getComputedStyle(element);
      return { element, fontSize, lineHeight, fontFamily };
    });
    for (const { element, fontSize, lineHeight, fontFamily } of sizes) {
      if (fontFamily.includes('ionicons')) continue;
      // Tab and chart labels are capped through `maxFontSizeMultiplier`, which the preview ignores.
      const scale = element.closest('[role="tab"], [aria-label^="Spend by"]') ? 1.3 : 2;
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  });
}
