import type { ReactElement } from 'react';

import { RowGroup } from '@/components/ui/Card';
import { StackHeader } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenIntro } from '@/components/ui/ScreenIntro';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { PRIVACY_SECTIONS } from '@/constants/privacyPolicy';

export default function PrivacyScreen(): ReactElement {
  return (
    <Screen hasHero header={<StackHeader title="Privacy" />}>
      <ScreenIntro
        icon="shield-checkmark-outline"
        title="Your log stays with you"
        message="It lives on this phone, and we can’t see it."
      />
      <RowGroup>
        <ListRow icon="person-outline" title="No account" subtitle="No sign-up, name or email." />
        <ListRow
          icon="cloud-offline-outline"
          title="No server"
          subtitle="Your log works without a connection."
        />
        <ListRow
          icon="eye-off-outline"
          title="No ads or tracking"
          subtitle="Nothing goes to a clinic or a brand."
        />
      </RowGroup>
      {PRIVACY_SECTIONS.map(({ title, paragraphs }) => (
        <Section key={title} title={title}>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} tone="subtle">
              {paragraph}
            </Text>
          ))}
        </Section>
      ))}
    </Screen>
  );
}
