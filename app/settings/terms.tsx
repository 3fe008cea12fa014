import type { ReactElement } from 'react';

import { TERMS_SECTIONS } from '@/components/premium/termsText';
import { StackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScreenIntro } from '@/components/ui/ScreenIntro';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';

export default function TermsScreen(): ReactElement {
  return (
    <Screen hasHero header={<StackHeader title="Terms" />}>
      <ScreenIntro
        icon="reader-outline"
        title="What you can expect"
        message="How Evenfall and its subscription work."
      />
      {TERMS_SECTIONS.map(({ title, text }) => (
        <Section key={title} title={title}>
          <Text tone="subtle">{text}</Text>
        </Section>
      ))}
    </Screen>
  );
}
