import type { Services } from '@/services/services';

import type { FakeBilling } from './fakeBilling';
import type { FakeWidgetSnapshot } from './fakeWidgetSnapshot';
import type { SampleReceiptReader } from './sampleReceiptReader';

/** These three services are stand-ins on a phone too. */
export interface DevServices extends Services {
  billing: FakeBilling;
  receiptReader: SampleReceiptReader;
  widgetSnapshot: FakeWidgetSnapshot;
}
