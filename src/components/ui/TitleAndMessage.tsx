import type { ReactElement } from 'react';

import { Column } from './Stacks';
import { Text } from './Text';

export function TitleAndMessage({
  title,
  message,
}: {
  title: string;
  message: string;
}): ReactElement {
  return (
    <Column gap="sm">
      <Text role="heading" variant="subtitle" align="center">
        {title}
      </Text>
      <Text tone="subtle" align="center">
        {message}
      </Text>
    </Column>
  );
}
