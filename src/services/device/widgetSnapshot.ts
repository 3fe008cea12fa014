import { Platform } from 'react-native';

import { buildWidgetTimeline } from '@/engine/widgetTimeline';

import { writeWidgetTimeline } from '../../../modules/android-widget';
import type { WidgetSnapshot } from '../widgetSnapshot';
import { iosWidgetSnapshot } from './iosWidget';

const androidWidgetSnapshot: WidgetSnapshot = {
  write: (snapshot) => writeWidgetTimeline(JSON.stringify(buildWidgetTimeline(snapshot))),
};

export const deviceWidgetSnapshot = Platform.select({
  ios: iosWidgetSnapshot,
  default: androidWidgetSnapshot,
});
