import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useLogTreatment } from '@/components/hooks/useLogTreatment';
import { Button } from '@/components/ui/Button';
import type { ZoneId } from '@/types/zone';

interface LogTreatmentButtonProps {
  /** Preselected in the form. */
  zoneId?: ZoneId;
  style?: StyleProp<ViewStyle>;
}

export function LogTreatmentButton({ zoneId, style }: LogTreatmentButtonProps): ReactElement {
  const logTreatment = useLogTreatment();
  return (
    <Button
      label="Log treatment"
      icon="add"
      onPress={() => logTreatment({ zone: zoneId })}
      style={style}
    />
  );
}
