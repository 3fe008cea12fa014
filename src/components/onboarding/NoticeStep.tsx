import type { ReactElement } from 'react';

import { useCommit } from '@/components/commit/useCommit';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldFrame';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { DISCLAIMER } from '@/constants/disclaimer';
import { acceptDisclaimer } from '@/state/settingsThunks';

import { OnboardingPage } from './OnboardingPage';

interface NoticeStepProps {
  isRestoring: boolean;
  onRestore(): void;
}

export function NoticeStep({ isRestoring, onRestore }: NoticeStepProps): ReactElement {
  const { commit, isPending, errorMessage } = useCommit();
  return (
    <OnboardingPage
      view="right"
      overline="Welcome to Evenfall"
      title={'Know how long\nyour results last'}
      message="Any brand, any clinic. No account, and everything stays on this phone."
      actions={
        <>
          <FieldError message={errorMessage} />
          <Button
            label="I understand"
            isBusy={isPending}
            onPress={() => commit(acceptDisclaimer())}
          />
          <Button
            label="Restore a backup"
            variant="plain"
            isBusy={isRestoring}
            onPress={onRestore}
          />
        </>
      }
    >
      <Card>
        <Row gap="md" align="flex-start">
          <Icon name="information-circle-outline" />
          <Text variant="caption">{DISCLAIMER}</Text>
        </Row>
      </Card>
    </OnboardingPage>
  );
}
