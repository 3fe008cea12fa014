import type { ReactElement, ReactNode } from 'react';

import { Column } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';

interface MenuGroupProps {
  title: string;
  note?: string;
  children: ReactNode;
}

export function MenuGroup({ title, note, children }: MenuGroupProps): ReactElement {
  return (
    <Column gap="sm">
      <Text role="heading" variant="overline" tone="accent">
        {title}
      </Text>
      {children}
      {note !== undefined && (
        <Text variant="caption" tone="subtle">
          {note}
        </Text>
      )}
    </Column>
  );
}
