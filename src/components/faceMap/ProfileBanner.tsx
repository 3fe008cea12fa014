import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useAppSelector } from '@/state/hooks';
import { selectAccess } from '@/state/selectors';
import type { FaceView } from '@/types/zone';

/** Tells a free user that the profile in view is read-only. */
export function ProfileBanner({ view }: { view: FaceView }): ReactNode {
  const canSelect = useAppSelector((state) => selectAccess(state).canSelectProfileZones);
  if (view === 'front' || canSelect) return null;
  return (
    <Banner
      icon="lock-closed-outline"
      tone="fading"
      message="Logging on the left and right profiles is part of Premium."
      action={{ label: 'See Premium', onPress: () => router.navigate('/paywall') }}
    />
  );
}
