import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StackHeader } from '@/components/ui/Header';
import { TextButton } from '@/components/ui/TextButton';
import { SPACING } from '@/constants/layout';

import { OutcomeBanner } from './OutcomeBanner';
import type { BillingRequest } from './useBillingRequest';

/** The result of Restore stays with its button, so that it is visible at any scroll position. */
export function PaywallHeader({ request }: { request: BillingRequest }): ReactElement {
  const restoreButton = (
    <TextButton
      label={request.activeKind === 'restore' ? 'Restoring…' : 'Restore'}
      disabled={request.activeKind !== null}
      onPress={request.startRestore}
    />
  );
  return (
    <>
      <StackHeader isClosable action={restoreButton} />
      {request.restoreOutcome && (
        <View style={styles.outcome}>
          <OutcomeBanner outcome={request.restoreOutcome} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  outcome: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.sm },
});
