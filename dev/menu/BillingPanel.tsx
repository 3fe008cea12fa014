import type { ReactElement } from 'react';

import { RowGroup } from '@/components/ui/Card';
import { ListRow, SwitchRow } from '@/components/ui/ListRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column } from '@/components/ui/Stacks';
import { findPlan } from '@/data/subscriptions';
import { toCalendarDate } from '@/engine/calendarDate';

import { MenuGroup } from './MenuGroup';
import { useMutationRender } from './useMutationRender';
import type { FakeBilling } from '../fakeBilling';

const DEFAULT_DELAY_MS = 5000;

const PURCHASE_OPTIONS = [
  { value: 'purchased', label: 'Paid' },
  { value: 'cancelled', label: 'Cancelled' },
  { value: 'pending', label: 'Pending' },
  { value: 'failed', label: 'Failed' },
] as const;

const FAULT_OPTIONS = [
  { value: 'none', label: 'Normal' },
  { value: 'fail', label: 'Fail' },
  { value: 'delay', label: 'Delay' },
  { value: 'timeout', label: 'Time out' },
] as const;

const DELAY_OPTIONS = ['1000', '5000', '9000', '15000'].map((value) => ({
  value,
  label: `${value} ms`,
}));

const SUBSCRIPTION_CHANGES: { title: string; applyChange(billing: FakeBilling): void }[] = [
  { title: 'Grant a trial', applyChange: (billing) => billing.grantTrial() },
  { title: 'Grant a year', applyChange: (billing) => billing.grantPremium() },
  { title: 'Expire 1 day ago (in grace)', applyChange: (billing) => billing.setExpiryInPast(1) },
  { title: 'Expire 4 days ago', applyChange: (billing) => billing.setExpiryInPast(4) },
  { title: 'End the subscription', applyChange: (billing) => billing.endSubscription() },
];

function describeSubscription({ entitlement: { productId, expiresAt } }: FakeBilling): string {
  const plan = findPlan(productId);
  return plan && expiresAt ? `${plan.name} until ${toCalendarDate(new Date(expiresAt))}` : 'none';
}

function setFault(billing: FakeBilling, kind: (typeof FAULT_OPTIONS)[number]['value']): void {
  if (kind === 'fail') billing.failNextCall();
  else if (kind === 'delay') billing.delayNextCall(DEFAULT_DELAY_MS);
  else if (kind === 'timeout') billing.timeOutNextCall();
  else billing.nextFault = null;
}

export function BillingPanel({ billing }: { billing: FakeBilling }): ReactElement {
  const applyMutation = useMutationRender();
  const setSwitches = (switches: Partial<FakeBilling>): void =>
    applyMutation(() => Object.assign(billing, switches));

  return (
    <Column gap="gutter">
      <RowGroup>
        <SwitchRow
          title="Store offline"
          isOn={billing.isOffline}
          onChange={(isOffline) => setSwitches({ isOffline })}
        />
        <SwitchRow
          title="Eligible for the trial"
          isOn={billing.isTrialEligible}
          onChange={(isTrialEligible) => setSwitches({ isTrialEligible })}
        />
      </RowGroup>
      <MenuGroup title="Purchase result">
        <SegmentedControl
          label="Purchase result"
          options={PURCHASE_OPTIONS}
          value={billing.purchaseStatus}
          onChange={(purchaseStatus) => setSwitches({ purchaseStatus })}
        />
      </MenuGroup>
      <MenuGroup title="Next call only">
        <SegmentedControl
          label="Next call"
          options={FAULT_OPTIONS}
          value={billing.nextFault?.kind ?? 'none'}
          onChange={(kind) => applyMutation(() => setFault(billing, kind))}
        />
        {billing.nextFault?.kind === 'delay' && (
          <SegmentedControl
            label="Delay"
            options={DELAY_OPTIONS}
            value={String(billing.nextFault.delayMs)}
            onChange={(delayMs) => applyMutation(() => billing.delayNextCall(Number(delayMs)))}
          />
        )}
      </MenuGroup>
      <MenuGroup
        title={`Subscription: ${describeSubscription(billing)}`}
        note="Each change reaches the app as a store update. A grant also approves a pending purchase."
      >
        <RowGroup>
          {SUBSCRIPTION_CHANGES.map(({ title, applyChange }) => (
            <ListRow
              key={title}
              title={title}
              onPress={() =>
                applyMutation(() => {
                  applyChange(billing);
                  billing.emitUpdate();
                })
              }
            />
          ))}
        </RowGroup>
      </MenuGroup>
    </Column>
  );
}
