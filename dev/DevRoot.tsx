import { useEffect, useState, type ReactNode } from 'react';

import { AppRoot } from '@/AppRoot';
import { ThemeProvider } from '@/components/ui/ThemeProvider';

import { createDevServices } from './createDevServices';
import { createDevClock } from './devClock';
import type { DevServices } from './devServices';
import { readLaunchOptions } from './launchOptions';
import { DevMenu } from './menu/DevMenu';
import { resumeFakeSubscription } from './resumeFakeSubscription';
import { applyScenario } from './scenarios/scenarios';

declare global {
  /** Set by a Playwright test to configure the stand-ins before the app launches. */
  var configureDevServices: ((services: DevServices) => void | Promise<void>) | undefined;
  /** Lets a Playwright test inspect and change the stand-ins while the app runs. */
  var devServices: DevServices;
}

const { scenarioName, isMenuVisible } = readLaunchOptions();
const clock = createDevClock();
const services = createDevServices(clock, scenarioName === null);
globalThis.devServices = services;

async function prepareServices(): Promise<void> {
  const startTime = performance.now();
  // The browser's file store loads its persisted files asynchronously.
  await services.files.listPrivateFiles();
  if (scenarioName) await applyScenario(scenarioName, services);
  else await resumeFakeSubscription(services);
  await globalThis.configureDevServices?.(services);
  // The benchmark subtracts this from the launch time.
  performance.measure('prepareServices', { start: startTime });
}

export function DevRoot(): ReactNode {
  const [launchCount, setLaunchCount] = useState(0);
  const relaunchApp = (): void => setLaunchCount((count) => count + 1);

  useEffect(() => {
    prepareServices().then(() => setLaunchCount(1));
  }, []);

  if (launchCount === 0) return null;
  return (
    <ThemeProvider>
      <AppRoot key={launchCount} services={services} />
      {isMenuVisible && <DevMenu services={services} clock={clock} onRelaunch={relaunchApp} />}
    </ThemeProvider>
  );
}
