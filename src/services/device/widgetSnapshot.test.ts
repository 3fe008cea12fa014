import { Platform } from 'react-native';

import { deviceWidgetSnapshot } from './widgetSnapshot';
import { excludeFromBackup } from '../../../modules/backup-exclusion';
import { buildActiveSnapshot } from '../../../test/widgetBuilders';

const mockWrittenTimelines: Record<string, object[]> = {};

jest.mock('expo-widgets', () => ({
  createWidget: () => ({
    updateTimeline(entries) {
      mockWrittenTimelines.ios = entries.map(({ props }) => props.content);
    },
  }),
}));
jest.mock('../../../modules/android-widget', () => ({
  async writeWidgetTimeline(timelineJson) {
    mockWrittenTimelines.android = JSON.parse(timelineJson).map(({ content }) => content);
  },
}));
jest.mock('./iosWidgetLayout', () => ({}));
jest.mock('../../../modules/backup-exclusion');
jest.mock('expo-file-system', () => ({
  Paths: {
    appleSharedContainers: { 'group.app.evenfall': 'file:///group' },
    join: (...segments) => segments.join('/'),
  },
}));

it('excludes the iOS app group’s preferences from backup', async () => {
  await deviceWidgetSnapshot.write(buildActiveSnapshot({ premiumThrough: '2026-05-11' }));

  expect(excludeFromBackup.mock.lastCall).toEqual(
    Platform.select({ ios: ['file:///group/Library/Preferences'], android: undefined }),
  );
});

it('writes the timeline to this platform’s widget only', async () => {
  await deviceWidgetSnapshot.write(buildActiveSnapshot({ premiumThrough: '2026-05-11' }));

  expect(mockWrittenTimelines).toEqual({
    [Platform.OS]: [
      expect.objectContaining({ summary: '20 days · Forehead' }),
      expect.objectContaining({ summary: '19 days · Forehead' }),
      expect.objectContaining({ summary: 'Open Evenfall to refresh' }),
    ],
  });
});
