import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stacks';
import { TitleAndMessage } from '@/components/ui/TitleAndMessage';
import { WidgetInstructions } from '@/components/widgets/WidgetInstructions';
import { WidgetPreview } from '@/components/widgets/WidgetPreview';
import { useAppSelector } from '@/state/hooks';
import { selectAccess, selectSettings } from '@/state/selectors';
import { selectWidgetPreview } from '@/state/widgetSelectors';

function PrivacyNote(): ReactElement {
  const { appLockEnabled } = useAppSelector(selectSettings);
  if (appLockEnabled) {
    return <Banner icon="eye-off-outline" message="Zone names are hidden while app lock is on." />;
  }
  return (
    <Banner
      icon="eye-outline"
      message="Anyone who sees your screen can read the zone names. App lock hides them."
      action={{ label: 'Set up app lock', onPress: () => router.navigate('/settings/app-lock') }}
    />
  );
}

export default function WidgetsScreen(): ReactElement {
  const { canUseWidgets } = useAppSelector(selectAccess);
  const content = useAppSelector(selectWidgetPreview);
  const preview = <WidgetPreview content={content} hasLaterRows={Platform.OS !== 'android'} />;
  return (
    <Screen
      header={<StackHeader title="Widgets" />}
      footer={
        !canUseWidgets && (
          <Button label="Unlock with Premium" onPress={() => router.navigate('/paywall')} />
        )
      }
    >
      {canUseWidgets ? (
        <>
          {preview}
          <PrivacyNote />
          <WidgetInstructions />
        </>
      ) : (
        <Column gap="xl" justify="center" style={styles.offer}>
          {preview}
          <TitleAndMessage
            title="Your countdown, at a glance"
            message="With Premium, this widget shows what fades next without opening the app."
          />
        </Column>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ offer: { flexGrow: 1 } });
