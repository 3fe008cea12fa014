import type { ReactElement } from 'react';

import { IconTile, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';

const BENEFITS: { icon: IconName; title: string; detail: string }[] = [
  {
    icon: 'infinite-outline',
    title: 'Unlimited treatments and reminders',
    detail: 'With left and right profile views',
  },
  {
    icon: 'stats-chart-outline',
    title: 'Full spend history',
    detail: 'Every year, brand and zone',
  },
  {
    icon: 'images-outline',
    title: 'Photo timeline and receipt scan',
    detail: 'Kept on this phone only',
  },
  {
    icon: 'document-text-outline',
    title: 'PDF, CSV and widgets',
    detail: 'A summary to hand to your injector',
  },
];

export function BenefitList(): ReactElement {
  return (
    <Column gap="lg">
      {BENEFITS.map(({ icon, title, detail }) => (
        <Row key={title} gap="md">
          <IconTile name={icon} />
          <Column fill>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="caption" tone="subtle">
              {detail}
            </Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}
