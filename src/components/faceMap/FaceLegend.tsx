import { useId, type ReactElement } from 'react';
import Svg, { Circle } from 'react-native-svg';

import { Row } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { FACE_MAP_STYLES } from '@/constants/faceMapStyles';
import { useScheme } from '@/constants/theme';
import { ZONE_STATE_LABELS } from '@/engine/zoneStatus';
import { TREATED_ZONE_STATES } from '@/types/zone';

import { HatchPattern } from './FaceDrawing';

const SWATCH = { cx: 7, cy: 7, r: 6 };

export function FaceLegend(): ReactElement {
  const { zones } = FACE_MAP_STYLES[useScheme()];
  const hatchId = useId();
  return (
    <Row wrap gap="lg" justify="center">
      {TREATED_ZONE_STATES.map((state) => (
        <Row key={state} gap="xs">
          <Svg aria-hidden width={14} height={14}>
            <Circle {...SWATCH} {...zones[state]} strokeWidth={1} />
            {state === 'fading' && (
              <>
                <HatchPattern id={hatchId} />
                <Circle {...SWATCH} fill={`url(#${hatchId})`} />
              </>
            )}
          </Svg>
          <Text variant="caption" tone="subtle">
            {ZONE_STATE_LABELS[state]}
          </Text>
        </Row>
      ))}
    </Row>
  );
}
