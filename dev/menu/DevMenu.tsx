import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/layout';
import { createStyleHook } from '@/constants/theme';

import { BillingPanel } from './BillingPanel';
import { DevicePanel } from './DevicePanel';
import { ScenarioPanel } from './ScenarioPanel';
import type { DevClock } from '../devClock';
import type { DevServices } from '../devServices';

const PANEL_OPTIONS = [
  { value: 'scenarios', label: 'Scenarios' },
  { value: 'billing', label: 'Billing' },
  { value: 'device', label: 'Device' },
] as const;

interface DevMenuProps {
  services: DevServices;
  clock: DevClock;
  onRelaunch(): void;
}

export function DevMenu({ services, clock, onRelaunch }: DevMenuProps): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const [panel, setPanel] = useState<(typeof PANEL_OPTIONS)[number]['value']>('scenarios');

  function relaunchApp(): void {
    setIsOpen(false);
    onRelaunch();
  }

  return (
    <SafeAreaProvider style={styles.overlay}>
      <Touchable aria-label="Dev menu" onPress={() => setIsOpen(true)} style={styles.target}>
        <View style={styles.handle}>
          <Icon name="construct" size={12} tone="onAccent" />
        </View>
      </Touchable>
      <View style={styles.sheetHost}>
        <KeyboardProvider enabled={false} preload={false}>
          <Sheet
            isTall
            title="Dev menu"
            isOpen={isOpen}
            onClose={() => setIsOpen(false)}
            footer={
              <Button
                variant="secondary"
                icon="reload"
                label="Relaunch app"
                onPress={relaunchApp}
              />
            }
          >
            <SegmentedControl
              label="Panel"
              options={PANEL_OPTIONS}
              value={panel}
              onChange={(value) => setPanel(value)}
              style={styles.panelControl}
            />
            {panel === 'scenarios' && (
              <ScenarioPanel services={services} onRelaunch={relaunchApp} />
            )}
            {panel === 'billing' && <BillingPanel billing={services.billing} />}
            {panel === 'device' && (
              <DevicePanel
                clock={clock}
                receiptReader={services.receiptReader}
                onRelaunch={relaunchApp}
              />
            )}
          </Sheet>
        </KeyboardProvider>
      </View>
    </SafeAreaProvider>
  );
}

const useStyles = createStyleHook((colors) => ({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  // KeyboardProvider fills its parent, and would otherwise intercept the app's touches.
  sheetHost: { width: 0, height: 0 },
  // Only as wide as the screen gutter, so that it covers none of the app's controls.
  target: {
    position: 'absolute',
    top: '20%',
    right: 0,
    minWidth: SPACING.gutter,
    alignItems: 'flex-end',
  },
  handle: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderTopLeftRadius: RADII.tile,
    borderBottomLeftRadius: RADII.tile,
    backgroundColor: colors.accent,
  },
  panelControl: { marginBottom: SPACING.sm },
}));
