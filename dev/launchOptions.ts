import { Platform } from 'react-native';

import { isScenarioName, type ScenarioName } from './scenarios/scenarios';

interface LaunchOptions {
  /** `?scenario=NAME`: sample data that lasts until the page is reloaded. */
  scenarioName: ScenarioName | null;
  /** `?menu=off` hides the dev menu, for screenshots. */
  isMenuVisible: boolean;
}

export function readLaunchOptions(): LaunchOptions {
  const params = new URLSearchParams(Platform.OS === 'web' ? window.location.search : '');
  const scenarioName = params.get('scenario');
  return {
    scenarioName: isScenarioName(scenarioName) ? scenarioName : null,
    isMenuVisible: params.get('menu') !== 'off',
  };
}
