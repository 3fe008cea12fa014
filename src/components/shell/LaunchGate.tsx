import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { RecoveryScreen } from '@/components/recovery/RecoveryScreen';
import { FONT_ASSETS } from '@/constants/fonts';
import { useAppSelector } from '@/state/hooks';

/** Holds the splash screen until fonts and data load. No route renders without a document. */
export function LaunchGate({ children }: { children: ReactNode }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const load = useAppSelector((state) => state.load);
  const isLoading = load.status === 'loading' || !(areFontsLoaded || fontError);

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return null;
  return load.status === 'failed' ? <RecoveryScreen fault={load.fault} /> : children;
}
