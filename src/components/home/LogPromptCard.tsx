import type { ReactElement } from 'react';

import { LogTreatmentButton } from '@/components/treatmentForm/LogTreatmentButton';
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
  return (
    <Card>
      <Column gap="lg">
        <TitleAndMessage title={title} message={message} />
        <LogTreatmentButton zoneId={zoneId} />
      </Column>
    </Card>
  );
}
