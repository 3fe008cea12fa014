import { chromium } from '@playwright/test';
import path from 'node:path';

import { PALETTES } from '@/constants/colors';
import { MARK } from '@/constants/mark';

import { findChromium } from './findChromium';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets');
const { light, dark } = PALETTES;
const CENTER = MARK.size / 2;
// Closes a gap between the sun and the horizon that shows as a hairline at 1,024 pixels.
const SUN_OFFSET = 0.5;

interface Icon {
  fileName: string;
  pixelSize: number;
  layers: string[];
}

/** Draws one rectangle per row: Chromium dithers SVG gradients, which makes the PNG far larger. */
function drawGradient(topColor: string, bottomColor: string, top: number, bottom: number): string {
  const rowCount = 128;
  return Array.from({ length: rowCount }, (_, rowIndex) => {
    const ratio = rowIndex / (rowCount - 1);
    const fill = `color-mix(in oklab, ${topColor}, ${bottomColor} ${ratio * 100}%)`;
    const y = top + ((bottom - top) * rowIndex) / rowCount;
    return `<rect y="${y}" width="${MARK.size}" height="${MARK.size}" style="fill:${fill}"/>`;
  }).join('');
}

/** `sunColors` run from top to bottom; `scale` is the mark's size relative to the image. */
function drawMark(sunColors: [string, string], lineColor: string, scale: number): string {
  return `
    <g transform="translate(${CENTER} ${CENTER}) scale(${scale}) translate(-${CENTER} -${CENTER})">
      <clipPath id="sun"><path d="${MARK.sunPath}" transform="translate(0 ${SUN_OFFSET})"/></clipPath>
      <g clip-path="url(#sun)">${drawGradient(...sunColors, CENTER / 2 - 1, CENTER)}</g>
      <path d="${MARK.linesPath}" stroke="${lineColor}" stroke-width="${MARK.strokeWidth}"
        stroke-linecap="round"/>
    </g>`;
}

/** An ivory sky that warms to peach. */
function drawBackdrop(): string {
  const peach = `color-mix(in oklab, ${dark.wornOff.text} 45%, ${dark.fading.text})`;
  const bottomColor = `color-mix(in oklab, ${peach} 52%, ${light.background})`;
  return drawGradient(light.barBackground, bottomColor, 0, MARK.size);
}

const SETTING_SUN: [string, string] = [dark.fading.graphic, light.wornOff.graphic];
const LINE_COLOR = `color-mix(in oklab, ${light.accent}, ${light.text})`;
const WHITE_SUN: [string, string] = ['white', 'white'];
const IOS_SCALE = 0.88;
// Android's masks keep only a central circle, 66/108 of the image wide.
const ADAPTIVE_SCALE = 0.56;

const ICONS: Icon[] = [
  {
    fileName: 'icon.png',
    pixelSize: 1024,
    layers: [drawBackdrop(), drawMark(SETTING_SUN, LINE_COLOR, IOS_SCALE)],
  },
  {
    fileName: 'icon-dark.png',
    pixelSize: 1024,
    layers: [drawMark(SETTING_SUN, dark.text, IOS_SCALE)],
  },
  {
    fileName: 'icon-tinted.png',
    pixelSize: 1024,
    layers: [
      drawGradient('black', 'black', 0, MARK.size),
      drawMark(['white', 'darkgray'], 'white', IOS_SCALE),
    ],
  },
  { fileName: 'adaptive-background.png', pixelSize: 432, layers: [drawBackdrop()] },
  {
    fileName: 'adaptive-foreground.png',
    pixelSize: 432,
    layers: [drawMark(SETTING_SUN, LINE_COLOR, ADAPTIVE_SCALE)],
  },
  {
    fileName: 'adaptive-monochrome.png',
    pixelSize: 432,
    layers: [drawMark(WHITE_SUN, 'white', ADAPTIVE_SCALE)],
  },
  {
    fileName: 'splash-light.png',
    pixelSize: 512,
    layers: [drawMark([light.chartFill, light.chartFill], light.accent, 1)],
  },
  {
    fileName: 'splash-dark.png',
    pixelSize: 512,
    layers: [drawMark([dark.chartFill, dark.chartFill], dark.accent, 1)],
  },
  { fileName: 'notification-icon.png', pixelSize: 96, layers: [drawMark(WHITE_SUN, 'white', 1.1)] },
];

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const { fileName, pixelSize, layers } of ICONS) {
    await page.setViewportSize({ width: pixelSize, height: pixelSize });
    await page.setContent(`
      <svg viewBox="0 0 ${MARK.size} ${MARK.size}" style="position:fixed;inset:0">
        ${layers.join('')}
      </svg>`);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
