import type { ReactElement } from 'react';

import { TERMS_SECTIONS } from '@/components/premium/termsText';
import { Card } from '@/components/ui/Card';
import { StackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';

export default function TermsScreen(): ReactElement {
  return (
    <Screen header={<StackHeader title="Terms" />}>
      <Card>
        <Column gap="xl">
          {TERMS_SECTIONS.map(({ title, text }) => (
            <Column key={title} gap="xs">
              <Text role="heading" variant="section">
                {title}
              </Text>
              <Text tone="subtle">{text}</Text>
            </Column>
          ))}
        </Column>
      </Card>
    </Screen>
  );
}
