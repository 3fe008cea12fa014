import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Row } from '@/components/ui/Stacks';
import { TextButton } from '@/components/ui/TextButton';

export function LegalLinks(): ReactElement {
  return (
    <Row gap="xl" justify="center">
      <TextButton label="Terms" onPress={() => router.navigate('/settings/terms')} />
      <TextButton label="Privacy" onPress={() => router.navigate('/settings/privacy')} />
    </Row>
  );
}
