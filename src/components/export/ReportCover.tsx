import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FaceDrawing } from '@/components/faceMap/FaceDrawing';
import { FaceLegend } from '@/components/faceMap/FaceLegend';
import { Card } from '@/components/ui/Card';
import { Mark } from '@/components/ui/Mark';
import { Column, Row } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { FACE_HEIGHT, FACE_WIDTH } from '@/data/faceGeometry';
import { REPORT_SIDES_NOTE, REPORT_TITLE, REPORT_VIEWS, type Report } from '@/engine/export/report';

const FRONT_WIDTH_RATIO = 1.5;

const Faces = memo(function Faces({ zoneStates }: Pick<Report, 'zoneStates'>): ReactElement {
  return (
    <Row accessible role="img" aria-label="Face map, coloured by zone state" align="flex-end">
      {REPORT_VIEWS.map(({ view, caption }) => (
        <Column key={view} gap="xs" style={view === 'front' ? styles.front : styles.profile}>
          <View style={styles.face}>
            <FaceDrawing view={view} appearances={zoneStates} />
          </View>
          <Text variant="small" tone="subtle" align="center">
            {caption}
          </Text>
        </Column>
      ))}
    </Row>
  );
});

export function ReportCover({ report }: { report: Report }): ReactElement {
  return (
    <Card style={styles.card}>
      <Row gap="md" align="flex-start">
        <Column fill>
          <Text role="heading" variant="subtitle">
            {REPORT_TITLE}
          </Text>
          <Text variant="caption" tone="subtle">
            As of {report.date}
          </Text>
        </Column>
        <Mark size={36} />
      </Row>
      <Faces zoneStates={report.zoneStates} />
      <FaceLegend />
      <Text variant="small" tone="subtle" align="center">
        {REPORT_SIDES_NOTE}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  front: { flex: FRONT_WIDTH_RATIO },
  profile: { flex: 1 },
  face: { width: '100%', aspectRatio: FACE_WIDTH / FACE_HEIGHT },
});
