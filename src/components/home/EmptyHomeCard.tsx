import type { ReactElement } from 'react';

import { useLogTreatment } from '@/components/hooks/useLogTreatment';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';

export function EmptyHomeCard(): ReactElement {
  const logTreatment = useLogTreatment();
  return (
    <Card>
      <Column gap="lg">
        <Column gap="xs">
          <Text role="heading" variant="subtitle" align="center">
            No treatments yet
          </Text>
          <Text tone="subtle" align="center">
            Log a visit and each zone gets its own countdown.
          </Text>
        </Column>
        <Button label="Log treatment" icon="add" onPress={logTreatment} />
      </Column>
    </Card>
  );
}
