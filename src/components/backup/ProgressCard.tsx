import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Column } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/constants/theme';
import { formatCount } from '@/engine/format';

import type { Progress } from './useProgress';

const BAR_HEIGHT = 6;

export function ProgressCard({ progress }: { progress: Progress | null }): ReactElement {
  const { chartFill } = useColors();
  const ratio = progress ? progress.doneCount / progress.totalCount : 0;
  const percent = Math.floor(ratio * 100);
  const label = progress
    ? `${progress.doneCount} of ${formatCount(progress.totalCount, 'image')}`
    : 'Reading records';
  return (
    <Card>
      <Column
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        gap="sm"
      >
        <Text variant="figure">{percent}%</Text>
        <ProgressBar ratio={ratio} color={chartFill} height={BAR_HEIGHT} />
        <Text variant="caption" tone="subtle">
          {label}. Keep Evenfall open.
        </Text>
      </Column>
    </Card>
  );
}
