import path from 'node:path';
import vm from 'node:vm';

import { PALETTES } from '@/constants/colors';
import { iosWidgetSnapshot } from '@/services/device/iosWidget';
import { renderIosWidget } from '@/services/device/iosWidgetLayout';
import type { WidgetSnapshotData } from '@/types/widget';

import { buildActiveSnapshot } from '../widgetBuilders';
import {
  createTemporaryDirectory,
  PROJECT_ROOT,
  readText,
  runNodeScript,
} from './generatedProject';

// The layout reaches @expo/ui only inside the widget runtime, which has its own copy.
jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));
jest.mock('expo-widgets', () => ({
  createWidget: () => ({ updateTimeline: (entries) => (mockTimeline = entries) }),
}));

const FAMILIES = [
  'systemSmall',
  'systemMedium',
  'accessoryCircular',
  'accessoryRectangular',
  'accessoryInline',
];
const COUNTDOWN = buildActiveSnapshot();
const NOTHING_UPCOMING = buildActiveSnapshot({ upcoming: [] });
const LOCKED: WidgetSnapshotData = { status: 'locked' };

const bundlePath = path.join(createTemporaryDirectory(), 'ExpoWidgets.bundle');
const runtime = vm.createContext({});
let mockTimeline;

beforeAll(() => {
  const args = [PROJECT_ROOT, '--bundle-output', bundlePath];
  runNodeScript('expo-widgets/scripts/build-bundle.mjs', args);
  vm.runInContext(readText(bundlePath), runtime);
  vm.runInContext(`__expoWidgetLayout = (${renderIosWidget})`, runtime);
});

function flattenNodes(node) {
  return node ? [node, ...[node.props.children].flat().flatMap(flattenNodes)] : [];
}

function renderProps(props: object, widgetFamily: string, colorScheme = 'light') {
  return flattenNodes(runtime.__expoWidgetRender(props, { widgetFamily, colorScheme }));
}

async function renderSnapshot(snapshot: WidgetSnapshotData, family: string, colorScheme?: string) {
  await iosWidgetSnapshot.write(snapshot);
  return renderProps(mockTimeline[0].props, family, colorScheme);
}

/** Text, and the names of SF Symbols, in reading order. */
function listTexts(nodes): string[] {
  return nodes.flatMap(({ props }) => props.text ?? props.systemName ?? []);
}

function findModifier(node, type: string) {
  return node.props.modifiers.find((modifier) => modifier.$type === type);
}

describe('layout', () => {
  it.each([
    ['systemSmall', ['20', 'days', 'Forehead', 'Wears off May 30']],
    [
      'systemMedium',
      ['20', 'days', 'NEXT TO FADE', 'Forehead', 'Wears off May 30', 'Lips', '110 days'],
    ],
    ['accessoryCircular', ['20', 'days']],
    ['accessoryRectangular', ['20 days', 'Forehead', 'Wears off May 30']],
    ['accessoryInline', ['20 days · Forehead']],
  ])('shows the countdown in %s', async (family, expectedTexts) => {
    expect(listTexts(await renderSnapshot(COUNTDOWN, family))).toEqual(expectedTexts);
  });

  it.each([
    ['systemSmall', ['sun.haze', 'Nothing upcoming', 'Log a visit to start a countdown']],
    [
      'systemMedium',
      ['sun.haze', 'NEXT TO FADE', 'Nothing upcoming', 'Log a visit to start a countdown'],
    ],
    ['accessoryCircular', ['sun.haze']],
    ['accessoryRectangular', ['Nothing upcoming', 'Log a visit to start a countdown']],
    ['accessoryInline', ['Nothing upcoming']],
  ])('shows that nothing is upcoming in %s', async (family, expectedTexts) => {
    expect(listTexts(await renderSnapshot(NOTHING_UPCOMING, family))).toEqual(expectedTexts);
  });

  it.each([
    ['systemSmall', ['lock', 'Premium widget', 'Open Evenfall to unlock it']],
    ['systemMedium', ['lock', 'NEXT TO FADE', 'Premium widget', 'Open Evenfall to unlock it']],
    ['accessoryCircular', ['lock']],
    ['accessoryRectangular', ['Premium widget', 'Open Evenfall to unlock it']],
    ['accessoryInline', ['Unlock in Evenfall']],
  ])('shows the locked state in %s', async (family, expectedTexts) => {
    expect(listTexts(await renderSnapshot(LOCKED, family))).toEqual(expectedTexts);
  });

  it('draws the placeholder, which has no props', () => {
    expect(listTexts(renderProps({}, 'systemSmall'))).toEqual([
      'sun.haze',
      'Evenfall',
      'Open the app to begin',
    ]);
  });

  it.each(FAMILIES)('uses only views that the extension can draw in %s', async (family) => {
    const source = readText(
      path.join(PROJECT_ROOT, 'node_modules/expo-widgets/ios/Widgets/DynamicView.swift'),
    );
    const supportedTypes = [...source.matchAll(/case "(\w+)"/g)].map(([, type]) => type);

    const nodes = [
      ...(await renderSnapshot(COUNTDOWN, family)),
      ...(await renderSnapshot(LOCKED, family)),
    ];

    expect(supportedTypes).toEqual(expect.arrayContaining(nodes.map(({ type }) => type)));
  });

  it.each(['light', 'dark'] as const)(
    'takes its %s background from the palette',
    async (scheme) => {
      const [root] = await renderSnapshot(COUNTDOWN, 'systemSmall', scheme);

      expect(findModifier(root, 'containerBackground').style.color).toBe(PALETTES[scheme].surface);
    },
  );

  it.each(['light', 'dark'] as const)('colours the %s ring by zone state', async (scheme) => {
    const nodes = await renderSnapshot(COUNTDOWN, 'systemSmall', scheme);
    const gauge = nodes.find(({ type }) => type === 'GaugeView');

    expect(findModifier(gauge, 'tint').tint.color).toBe(PALETTES[scheme].fading.graphic);
  });

  it('marks a countdown as privacy-sensitive', async () => {
    const [root] = await renderSnapshot(COUNTDOWN, 'accessoryRectangular');

    expect(findModifier(root, 'privacySensitive').sensitive).toBe(true);
  });

  it('gives VoiceOver the whole countdown where only the ring is drawn', async () => {
    const [root] = await renderSnapshot(COUNTDOWN, 'accessoryCircular');

    expect(findModifier(root, 'accessibilityLabel').label).toBe(
      '20 days · Forehead. Wears off May 30',
    );
  });
});

describe('timeline', () => {
  it('starts each entry at local midnight', async () => {
    await iosWidgetSnapshot.write(COUNTDOWN);

    expect(mockTimeline[1].date.toISOString()).toBe('2026-05-11T07:00:00.000Z');
  });

  it('stays short for the longest duration', async () => {
    const upcoming = [
      { zoneLabel: 'Chin', wearOffDate: '2029-05-09', daysLeft: 1095, durationDays: 1095 },
    ];

    await iosWidgetSnapshot.write(buildActiveSnapshot({ upcoming }));

    expect(mockTimeline).toHaveLength(122);
  });

  it('holds no null, which UserDefaults cannot store', async () => {
    const upcoming = COUNTDOWN.upcoming.map((countdown) => ({ ...countdown, zoneLabel: null }));

    await iosWidgetSnapshot.write(buildActiveSnapshot({ upcoming }));

    expect(JSON.stringify(mockTimeline)).not.toContain('null');
  });
});
