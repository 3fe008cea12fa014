import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { RowGroup } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { toCalendarDate } from '@/engine/calendarDate';

import type { DevClock } from '../devClock';
import type { DevServices } from '../devServices';
import { applyScenario, SCENARIO_NAMES, SCENARIOS } from '../scenarios/scenarios';

const DAY_OFFSETS = [0, 1, 30, 90, 365];

interface DevMenuProps {
  services: DevServices;
  clock: DevClock;
  onRelaunch(): void;
}

export function DevMenu({ services, clock, onRelaunch }: DevMenuProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function relaunchApp(): void {
    setIsOpen(false);
    onRelaunch();
  }

  return (
    <SafeAreaProvider style={styles.overlay}>
      <Touchable aria-label="Dev menu" onPress={() => setIsOpen(true)} style={styles.button}>
        <Icon name="construct" size={16} tone="subtle" />
      </Touchable>
      <Sheet title="Dev menu" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Section title="Replace all data">
          <RowGroup>
            {SCENARIO_NAMES.map((name) => (
              <ListRow
                key={name}
                title={name}
                value={SCENARIOS[name].description}
                onPress={() => applyScenario(name, services).then(relaunchApp)}
              />
            ))}
          </RowGroup>
        </Section>
        <Section title={`Date: ${toCalendarDate(clock.getNow())}`}>
          <RowGroup>
            {DAY_OFFSETS.map((dayOffset) => (
              <ListRow
                key={dayOffset}
                title={dayOffset === 0 ? 'Real date' : `Real date + ${dayOffset}`}
                onPress={() => {
                  clock.setDayOffset(dayOffset);
                  relaunchApp();
                }}
              />
            ))}
          </RowGroup>
        </Section>
      </Sheet>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  button: {
    position: 'absolute',
    top: '20%',
    right: -24,
    paddingLeft: 2,
    justifyContent: 'center',
  },
});
