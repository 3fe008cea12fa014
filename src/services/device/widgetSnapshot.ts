import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { buildWidgetTimeline } from '@/engine/widgetTimeline';

import { writeWidgetTimeline } from '../../../modules/android-widget';
import { excludeFromBackup } from '../../../modules/backup-exclusion';
import type { WidgetSnapshot } from '../widgetSnapshot';
import { iosWidgetSnapshot } from './iosWidget';

const androidWidgetSnapshot: WidgetSnapshot = {
  write: (snapshot) => writeWidgetTimeline(JSON.stringify(buildWidgetTimeline(snapshot))),
};

/** expo-widgets stores the timeline in the app group's UserDefaults, which iCloud would back up. */
const localOnlyIosWidgetSnapshot: WidgetSnapshot = {
  async write(snapshot) {
    await iosWidgetSnapshot.write(snapshot);
    for (const container of Object.values(Paths.appleSharedContainers)) {
      excludeFromBackup(Paths.join(container, 'Library', 'Preferences'));
    }
  },
};

export const deviceWidgetSnapshot = Platform.select({
  ios: localOnlyIosWidgetSnapshot,
  default: androidWidgetSnapshot,
});
