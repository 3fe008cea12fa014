import type { ComponentProps, ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';

import { PLATFORM_STORE } from './platformStore';
import type { BillingOutcome } from './useBillingRequest';

const BANNERS: Record<BillingOutcome, ComponentProps<typeof Banner>> = {
  purchased: { tone: 'fresh', icon: 'checkmark-circle-outline', message: 'Welcome to Premium.' },
  cancelled: { message: 'Purchase cancelled. You weren’t charged.' },
  pending: {
    tone: 'fading',
    icon: 'time-outline',
    message: 'Your purchase is waiting for approval or payment. Premium starts once it’s through.',
  },
  failed: {
    tone: 'danger',
    icon: 'alert-circle-outline',
    message: 'The purchase didn’t go through. Try again, or tap Restore if you’ve already paid.',
  },
  restored: { tone: 'fresh', icon: 'checkmark-circle-outline', message: 'Premium is restored.' },
  nothingToRestore: {
    tone: 'fading',
    message: `No active subscription was found for this ${PLATFORM_STORE.accountName}.`,
  },
  restoreFailed: {
    tone: 'danger',
    icon: 'alert-circle-outline',
    message: `Couldn’t check with ${PLATFORM_STORE.name}. Make sure you’re online and signed in, then try again.`,
  },
};

export function OutcomeBanner({ outcome }: { outcome: BillingOutcome }): ReactElement {
  return <Banner isAnnounced {...BANNERS[outcome]} />;
}
