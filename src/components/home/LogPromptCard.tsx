import type { ReactElement } from 'react';

import { useLogTreatment } from '@/components/hooks/useLogTreatment';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Stacks';
import { TitleAndMessage } from '@/components/ui/TitleAndMessage';
import type { ZoneId } from '@/types/zone';

interface LogPromptCardProps {
  title: string;
  message: string;
  /** Preselected in the form. */
  zoneId?: ZoneId;
}

export function LogPromptCard({ title, message, zoneId }: LogPromptCardProps): ReactElement {
  const logTreatment = useLogTreatment();
  return (
    <Card>
      <Column gap="lg">
        <TitleAndMessage title={title} message={message} />
        <Button label="Log treatment" icon="add" onPress={() => logTreatment({ zone: zoneId })} />
      </Column>
    </Card>
  );
}
