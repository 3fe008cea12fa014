import { DISCLAIMER } from '@/constants/disclaimer';
import {
  FREE_INSIGHTS_WINDOW_DAYS,
  FREE_TREATMENT_LIMIT,
  OFFLINE_GRACE_DAYS,
} from '@/engine/access';

import { PLATFORM_STORE } from './platformStore';

export const TERMS_SECTIONS = [
  {
    title: 'A personal record',
    text: `Evenfall keeps a log of your treatments. ${DISCLAIMER} Ask your provider before you decide on a treatment. Reminders depend on your phone, and can arrive late or not at all.`,
  },
  {
    title: 'Your log is yours',
    text: 'It is stored on this phone. We have no copy, so we can’t bring it back if you lose the phone or delete the app. Backing up is free, in Settings.',
  },
  {
    title: 'Free and Premium',
    text: `The free plan includes ${FREE_TREATMENT_LIMIT} treatments on the front view, one reminder and ${FREE_INSIGHTS_WINDOW_DAYS} days of insights. Premium lifts those limits and adds photos, receipt scanning, exports and widgets.`,
  },
  {
    title: 'Payment and renewal',
    text: `Premium is charged to your ${PLATFORM_STORE.accountName} at the price shown when you subscribe. It renews every month or year until you cancel. A free trial becomes a paid subscription when it ends.`,
  },
  {
    title: 'Cancelling and refunds',
    text: `Cancel in ${PLATFORM_STORE.name} at least 24 hours before the trial or period ends, and Premium lasts until then. Deleting the app or your data doesn’t cancel it. Refund requests go through ${PLATFORM_STORE.name}, whose terms also apply.`,
  },
  {
    title: 'When Premium ends',
    text: `Nothing is deleted. You can still view, edit, back up and delete everything you logged. If a renewal can’t be confirmed because you’re offline, Premium stays on for ${OFFLINE_GRACE_DAYS} more days.`,
  },
  {
    title: 'Brand names',
    text: 'Product names belong to their owners. Evenfall isn’t affiliated with any manufacturer or clinic, and recommends none.',
  },
];
