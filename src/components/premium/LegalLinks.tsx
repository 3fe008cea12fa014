import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Row } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';

export function LegalLinks(): ReactElement {
  return (
    <Row gap="sm" justify="center">
      <TextButton label="Terms" onPress={() => router.push('/settings/terms')} />
      <Text aria-hidden variant="caption" tone="subtle">
        ·
      </Text>
      <TextButton label="Privacy" onPress={() => router.push('/settings/privacy')} />
    </Row>
  );
}
