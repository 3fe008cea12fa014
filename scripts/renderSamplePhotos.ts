import { chromium, type Page } from '@playwright/test';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { FRONT_GEOMETRY } from '@/data/faceGeometry';
import type { FaceLayer, LayerRole } from '@/types/faceGeometry';

import { findChromium } from './findChromium';

const OUTPUT_PATH = path.join(__dirname, '../dev/scenarios/sampleImages.json');
const IMAGE_SIZE = { width: 640, height: 800 };
const JPEG_QUALITY = 72;

/** Views of the face artwork, in the aspect ratio of `IMAGE_SIZE`. */
const CROP_VIEW_BOXES = {
  face: '-10 -18 380 475',
  upperFace: '64 36 232 290',
  lowerFace: '80 142 200 250',
};

const VARIANTS = {
  before: {
    backdrop: ['#DDD8CE', '#B9B3A6'],
    creaseOpacity: 0.4,
    blushOpacity: 0.16,
    lipScale: 0.96,
  },
  after: {
    backdrop: ['#F0DFC8', '#D3B392'],
    creaseOpacity: 0.06,
    blushOpacity: 0.34,
    lipScale: 1.04,
  },
};

type Variant = (typeof VARIANTS)['before'];

const ROLE_PAINTS: Record<LayerRole, string> = {
  skin: 'url(#skin)',
  hair: 'url(#hair)',
  shade: '#9A5B3A30',
  line: '#7A4E36',
  feature: '#33211A',
};

const LAYER_PAINTS: Record<string, string> = {
  neck: '#E2B697',
  ears: '#E2B092',
  hairShade: '#1E120C40',
  hairOutline: '#33211A',
  hairStrands: '#A67C58',
  brows: '#4A3022',
  lipTint: '#C9786E',
  lowerLipTint: '#D98D8260',
  upperLipTint: '#A9575250',
  lipLine: '#74362F',
};

const LIP_LAYER_PATTERN = /lip|cupid/i;

const CENTRAL_CREASES = [
  'M138 97Q160 91 180 94Q200 91 222 97',
  'M122 112Q152 104 180 108Q208 104 238 112',
  'M130 126Q156 120 180 123Q204 120 230 126',
];
const LEFT_CREASES = [
  'M172 143Q176 155 173 170',
  'M96 186Q90 183 84 177M95 192Q88 192 81 190M97 198Q91 202 84 204',
  'M112 212Q131 222 150 210',
  'M154 240Q137 256 133 282',
];

const BLOUSE_PATH = 'M-20 470Q-10 430 84 408Q120 446 180 446T276 408Q370 430 380 470Z';

function drawMirrored(shape: string): string {
  return `${shape}<g transform="translate(360) scale(-1 1)">${shape}</g>`;
}

function drawLayer({ id, role, d, strokeWidth }: FaceLayer, lipScale: number): string {
  const color = LAYER_PAINTS[id] ?? ROLE_PAINTS[role];
  const paint = strokeWidth
    ? `fill="none" stroke="${color}" stroke-width="${strokeWidth}"`
    : `fill="${color}"`;
  const scale = LIP_LAYER_PATTERN.test(id) ? lipScale : 1;
  return `<path d="${d}" ${paint} transform="scale(1 ${scale})" transform-origin="180 288"/>`;
}

function drawPortrait({ backdrop, creaseOpacity, blushOpacity, lipScale }: Variant): string {
  const creases = `<path d="${CENTRAL_CREASES.join('')}"/>
    ${drawMirrored(`<path d="${LEFT_CREASES.join('')}"/>`)}`;
  return `
    <radialGradient id="backdrop" cy="0.35" r="0.75">
      <stop stop-color="${backdrop[0]}"/><stop offset="1" stop-color="${backdrop[1]}"/>
    </radialGradient>
    <radialGradient id="skin" cy="0.45" r="0.62">
      <stop offset="0.35" stop-color="#F6D9C1"/><stop offset="1" stop-color="#E3B595"/>
    </radialGradient>
    <linearGradient id="hair" x2="0" y2="1">
      <stop stop-color="#6B4730"/><stop offset="1" stop-color="#3E281C"/>
    </linearGradient>
    <filter id="blush" x="-1" y="-1" width="3" height="3"><feGaussianBlur stdDeviation="11"/></filter>
    <filter id="crease"><feGaussianBlur stdDeviation="1.8"/></filter>
    <rect x="-20" y="-20" width="400" height="480" fill="url(#backdrop)"/>
    <rect x="100" y="415" width="160" height="40" fill="${LAYER_PAINTS.neck}"/>
    ${FRONT_GEOMETRY.layers.map((layer) => drawLayer(layer, lipScale)).join('')}
    <path d="${BLOUSE_PATH}" fill="#7F8C78"/>
    <g fill="#E07F6E" opacity="${blushOpacity}">
      ${drawMirrored('<ellipse cx="120" cy="240" rx="23" ry="16" filter="url(#blush)"/>')}
    </g>
    <g fill="none" stroke="#A8704F" stroke-linecap="round" opacity="${creaseOpacity}">
      <g stroke-width="2.4" opacity="0.6" filter="url(#crease)">${creases}</g>
      <g stroke-width="0.6">${creases}</g>
    </g>`;
}

const RECEIPT_TEXT = `
       LARKSPUR CLINIC
        Sample receipt

Botox 20u Forehead     240.00
Botox 20u Glabella     240.00
-----------------------------
TOTAL                 $480.00

          Thank you`;

const RECEIPT_HTML = `
  <body style="display:grid;place-items:center;height:100vh;margin:0;background:#B9AB96">
    <pre style="padding:90px 36px 170px;font-size:24px;line-height:1.7;color:#3A342E;
      background:#FDFBF6;box-shadow:0 12px 30px #0004;rotate:-2deg">${RECEIPT_TEXT}</pre>
  </body>`;

async function renderJpegBase64(page: Page, html: string): Promise<string> {
  await page.setContent(html);
  return (await page.screenshot({ type: 'jpeg', quality: JPEG_QUALITY })).toString('base64');
}

async function renderSamplePhotos(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: IMAGE_SIZE });
  const photos: Record<string, Record<string, string>> = {};
  for (const [crop, viewBox] of Object.entries(CROP_VIEW_BOXES)) {
    for (const [kind, variant] of Object.entries(VARIANTS)) {
      const svg = `<svg viewBox="${viewBox}" style="position:fixed;inset:0">${drawPortrait(variant)}</svg>`;
      photos[crop] = { ...photos[crop], [kind]: await renderJpegBase64(page, svg) };
    }
  }
  const receipt = await renderJpegBase64(page, RECEIPT_HTML);
  await browser.close();
  writeFileSync(OUTPUT_PATH, `${JSON.stringify({ photos, receipt }, null, 2)}\n`);
}

void renderSamplePhotos();
