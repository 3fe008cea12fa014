import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { MARK } from '@/constants/mark';
import { useColors } from '@/constants/theme';

export function Mark({ size, isOnAccent }: { size: number; isOnAccent?: boolean }): ReactElement {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${MARK.size} ${MARK.size}`}>
      <Path
        d={MARK.sunPath}
        fill={isOnAccent ? colors.onAccent : colors.chartFill}
        fillOpacity={isOnAccent ? 0.55 : 1}
      />
      <Path
        d={MARK.linesPath}
        stroke={isOnAccent ? colors.onAccent : colors.accent}
        strokeWidth={MARK.strokeWidth}
        strokeLinecap="round"
      />
    </Svg>
  );
}
