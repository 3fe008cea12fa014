import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Card, RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Mark } from '@/components/ui/Mark';
import { Column } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { findPlan } from '@/data/subscriptions';
import { toCalendarDate } from '@/engine/calendarDate';
import { formatDate } from '@/engine/format';
import { useAppSelector } from '@/state/hooks';
import { selectLocale } from '@/state/selectors';
import type { Entitlement } from '@/types/entitlement';

import { PLATFORM_STORE } from './platformStore';

export function PremiumStatus({ entitlement }: { entitlement: Entitlement }): ReactElement {
  const locale = useAppSelector(selectLocale);
  const { productId, expiresAt, checkedAt } = entitlement;
  const plan = findPlan(productId);
  const now = useAppSelector((state) => state.clock.now);
  const isExpiryShown = PLATFORM_STORE.reportsExpiry && expiresAt !== null && expiresAt > now;
  const formatTimestamp = (timestamp: string): string =>
    formatDate(toCalendarDate(new Date(timestamp)), locale);

  return (
    <>
      <Card>
        <Column gap="sm" align="center">
          <Column align="center">
            <Mark size={56} />
            <Text role="heading" variant="subtitle" align="center">
              Evenfall Premium
            </Text>
            <Text tone="subtle" align="center">
              Every feature is unlocked
            </Text>
          </Column>
          <Badge tone="fresh" label="Active" />
        </Column>
      </Card>
      <RowGroup>
        {plan && <ListRow title="Plan" value={plan.name} />}
        {isExpiryShown && <ListRow title="Renews or ends" value={formatTimestamp(expiresAt)} />}
        <ListRow title="Last confirmed" value={formatTimestamp(checkedAt)} />
      </RowGroup>
    </>
  );
}
