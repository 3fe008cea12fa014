import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';

import { useCommit } from '@/components/commit/useCommit';
import { Badge } from '@/components/ui/Badge';
import { RowGroup } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldFrame';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { PickerTrigger } from '@/components/ui/PickerTrigger';
import { Section } from '@/components/ui/Section';
import { Column, Row } from '@/components/ui/Stacks';
import { listCurrencyOptions } from '@/engine/currencies';
import { formatLeadDays } from '@/engine/reminders';
import { useAppSelector } from '@/state/hooks';
import { selectAccess, selectProviders, selectSettings } from '@/state/selectors';
import { updateSettings } from '@/state/settingsThunks';

interface CurrencyRowProps {
  currency: string;
  onChange(currency: string): void;
}

function CurrencyRow({ currency, onChange }: CurrencyRowProps): ReactElement {
  const options = useMemo(() => listCurrencyOptions(currency), [currency]);
  return (
    <PickerTrigger label="Currency" options={options} value={currency} onChange={onChange}>
      <Row gap="md">
        <Column fill>
          <ListRow
            icon="cash-outline"
            title="Currency"
            subtitle="For new visits"
            value={currency}
          />
        </Column>
        <Icon name="chevron-down" size={16} tone="subtle" />
      </Row>
    </PickerTrigger>
  );
}

export function TrackingSection(): ReactElement {
  const { commit, errorMessage } = useCommit();
  const { remindersEnabled, reminderLeadDays, currency } = useAppSelector(selectSettings);
  const { canUseWidgets } = useAppSelector(selectAccess);
  const providerCount = useAppSelector(selectProviders).length;

  return (
    <Section title="Tracking">
      <RowGroup>
        <ListRow
          icon="people-outline"
          title="Providers"
          value={providerCount > 0 ? String(providerCount) : undefined}
          onPress={() => router.navigate('/settings/providers')}
        />
        <ListRow
          icon="hourglass-outline"
          title="Durations"
          onPress={() => router.navigate('/settings/durations')}
        />
        <ListRow
          icon="notifications-outline"
          title="Reminders"
          value={remindersEnabled ? formatLeadDays(reminderLeadDays) : 'Off'}
          onPress={() => router.navigate('/settings/reminders')}
        />
        <CurrencyRow
          currency={currency}
          onChange={(nextCurrency) => commit(updateSettings({ currency: nextCurrency }))}
        />
        <ListRow
          icon="apps-outline"
          title="Widgets"
          accessory={!canUseWidgets && <Badge label="Premium" />}
          onPress={() => router.navigate('/settings/widgets')}
        />
      </RowGroup>
      <FieldError message={errorMessage} />
    </Section>
  );
}
