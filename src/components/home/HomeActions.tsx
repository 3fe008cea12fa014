import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useLogTreatment } from '@/components/hooks/useLogTreatment';
import { LogTreatmentButton } from '@/components/treatmentForm/LogTreatmentButton';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stacks';
import { useAppSelector } from '@/state/hooks';
import { selectLastFullVisitId } from '@/state/selectors';

export function HomeActions(): ReactElement {
  const logTreatment = useLogTreatment();
  const lastVisitId = useAppSelector(selectLastFullVisitId);
  return (
    <Row wrap gap="sm">
      <LogTreatmentButton style={styles.log} />
      <Button
        label="Repeat"
        icon="repeat"
        variant="secondary"
        onPress={() => logTreatment({ repeat: lastVisitId })}
        style={styles.repeat}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  log: { flexGrow: 100, maxWidth: '100%' },
  repeat: { flexGrow: 1 },
});
