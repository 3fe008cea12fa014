import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/engine/format';

import { ProgressCard } from './ProgressCard';
import type { BackupFlow } from './useBackupFlow';

export function BackupSheet({ flow }: { flow: BackupFlow }): ReactElement {
  const { backup } = flow;
  return (
    <Sheet
      isOpen={flow.isOpen}
      title={backup ? 'Ready to save' : 'Backing up'}
      onClose={flow.closeSheet}
      onClosed={flow.handleSheetClosed}
      footer={
        <>
          {backup && <Button label="Save backup" icon="share-outline" onPress={flow.saveBackup} />}
          <Button label="Cancel" variant="plain" onPress={flow.closeSheet} />
        </>
      }
    >
      {backup ? (
        <>
          <Text tone="subtle">
            Save it somewhere other than this phone, such as your computer or a private drive.
          </Text>
          <Banner
            icon="lock-open-outline"
            message="The file has no password. Anyone who has it can see your log and photos."
          />
          {backup.omittedImageCount > 0 && (
            <Banner
              tone="fading"
              icon="image-outline"
              title={`${formatCount(backup.omittedImageCount, 'image')} left out`}
              message="Missing from this phone or over 25 MB. Everything else is included."
            />
          )}
        </>
      ) : (
        <ProgressCard progress={flow.progress} />
      )}
    </Sheet>
  );
}
