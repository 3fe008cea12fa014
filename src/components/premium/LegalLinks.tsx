import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Row } from '@/components/ui/Stacks';
import { TextButton } from '@/components/ui/TextButton';

export function LegalLinks(): ReactElement {
  return (
    <Row gap="xl" justify="center">
      <TextButton label="Terms" onPress={() => router.push('/settings/terms')} />
      <TextButton label="Privacy" onPress={() => router.push('/settings/privacy')} />
    </Row>
  );
}
