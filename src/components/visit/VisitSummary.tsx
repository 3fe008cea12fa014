import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FacePortrait } from '@/components/faceMap/FacePortrait';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Hero } from '@/components/ui/Hero';
import { Column, Row } from '@/components/ui/Stacks';
import { Stat } from '@/components/ui/Stat';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { chooseView } from '@/engine/faceDrawings';
import { formatCount, formatDate } from '@/engine/format';
import {
  formatDoseTotals,
  formatPriceTotal,
  listBrands,
  MISSING_AMOUNTS_TEXT,
  sumDoses,
} from '@/engine/totals';
import { getProviderName, type Visit } from '@/engine/visits';
import { useAppSelector } from '@/state/hooks';
import { selectIsTouchUp, selectLocale } from '@/state/selectors';

const PORTRAIT_HEIGHT = 180;

export function VisitSummary({ visit }: { visit: Visit }): ReactElement {
  const locale = useAppSelector(selectLocale);
  const isTouchUp = useAppSelector((state) => selectIsTouchUp(state, visit.id));
  const zoneIds = visit.records.map((record) => record.zoneId);
  const doseTotals = sumDoses(visit.records);
  const brands = listBrands(visit.records);

  return (
    <>
      <Hero isOverlapped>
        <Row wrap gap="md" justify="center" style={styles.hero}>
          <FacePortrait
            view={chooseView(zoneIds)}
            appearances={new Map(zoneIds.map((zoneId) => [zoneId, 'selected']))}
            height={PORTRAIT_HEIGHT}
          />
          <Column gap="xs" align="flex-start" style={styles.heroText}>
            <Text variant="overline" tone="accent">
              Total
            </Text>
            <Text variant="figure">{formatPriceTotal(visit.records, locale)}</Text>
            <Text variant="bodyStrong">{getProviderName(visit)}</Text>
            <Text variant="caption" tone="subtle">
              {visit.provider?.clinic ?? formatDate(visit.date, locale, 'weekday')}
            </Text>
            {isTouchUp && <Badge label="Touch-up" tone="fresh" />}
          </Column>
        </Row>
      </Hero>
      <Card>
        <Row wrap gap="lg" align="flex-start">
          <Stat
            fitsContent
            label="Amount"
            value={formatDoseTotals(doseTotals, locale).join(' · ') || '—'}
            caption={
              doseTotals.hasMissingAmount
                ? MISSING_AMOUNTS_TEXT
                : formatCount(zoneIds.length, 'zone')
            }
          />
          <Stat
            fitsContent
            label="Brands"
            value={brands.length > 0 ? formatCount(brands.length, 'brand') : '—'}
            caption={brands.join(', ') || 'Brand unknown'}
          />
        </Row>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  hero: { paddingBottom: SPACING.sm },
  heroText: { flexGrow: 1, flexShrink: 1, minWidth: 120, paddingBottom: SPACING.sm },
});
