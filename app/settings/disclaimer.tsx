import type { ReactElement } from 'react';

import { RowGroup } from '@/components/ui/Card';
import { StackHeader } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenIntro } from '@/components/ui/ScreenIntro';
import { Text } from '@/components/ui/Text';
import { DISCLAIMER } from '@/constants/disclaimer';
import { toCalendarDate } from '@/engine/calendarDate';
import { formatDate } from '@/engine/format';
import { useAppSelector } from '@/state/hooks';
import { selectLocale, selectSettings } from '@/state/selectors';

export default function DisclaimerScreen(): ReactElement {
  const locale = useAppSelector(selectLocale);
  const { disclaimerAcceptedAt } = useAppSelector(selectSettings);
  const acceptedOn = disclaimerAcceptedAt && toCalendarDate(new Date(disclaimerAcceptedAt));

  return (
    <Screen hasHero header={<StackHeader title="Disclaimer" />}>
      <ScreenIntro
        icon="information-circle-outline"
        title="A record, not advice"
        message={DISCLAIMER}
      />
      <RowGroup>
        <ListRow
          icon="hourglass-outline"
          title="Dates are estimates"
          subtitle="Each one is your visit date plus a typical duration, which you can change in Durations."
        />
        <ListRow
          icon="pricetags-outline"
          title="No brand is favoured"
          subtitle="Evenfall never suggests a product or a dose. Brand names belong to their owners."
        />
        <ListRow
          icon="chatbubbles-outline"
          title="Ask your provider"
          subtitle="Decide on treatment together. If anything worries you afterwards, contact them or get medical help straight away."
        />
      </RowGroup>
      {acceptedOn && (
        <Text variant="caption" tone="subtle" align="center">
          You accepted this notice on {formatDate(acceptedOn, locale, 'long')}.
        </Text>
      )}
    </Screen>
  );
}
