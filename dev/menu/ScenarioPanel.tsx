import type { ReactElement } from 'react';

import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';

import { MenuGroup } from './MenuGroup';
import type { DevServices } from '../devServices';
import { applyScenario, SCENARIO_NAMES, SCENARIOS } from '../scenarios/scenarios';

interface ScenarioPanelProps {
  services: DevServices;
  onRelaunch(): void;
}

export function ScenarioPanel({ services, onRelaunch }: ScenarioPanelProps): ReactElement {
  return (
    <MenuGroup
      title="Replace all data"
      note="In a browser, ?scenario=NAME loads one without replacing the stored data."
    >
      <RowGroup>
        {SCENARIO_NAMES.map((name) => (
          <ListRow
            key={name}
            title={name}
            value={SCENARIOS[name].description}
            onPress={() => applyScenario(name, services).then(onRelaunch)}
          />
        ))}
      </RowGroup>
    </MenuGroup>
  );
}
