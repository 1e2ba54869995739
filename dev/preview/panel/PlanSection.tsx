import {
  AGENCY_STATUSES,
  PLAN_TIERS,
  type Agency,
  type AgencyStatus,
  type PlanTier,
} from '@dutymark/domain';
import { useState } from 'react';

import { postCallable } from '../../emulatorApi';
import { ActionButton, NumberInput, Select } from './controls';
import { usePolledCallable } from './usePolledCallable';

const BILLING_OUTCOMES = ['active', 'pending', 'refused'];

export function PlanSection() {
  const agencies = usePolledCallable<Agency[]>('listDevAgencies') ?? [];
  const [agencyId = agencies[0]?.id, setAgencyId] = useState<string>();
  const [status, setStatus] = useState<AgencyStatus>('active');
  const [tier, setTier] = useState<PlanTier>('small');
  const [outcome, setOutcome] = useState('active');
  const [delayMs, setDelayMs] = useState(0);

  return (
    <section>
      <h2>Plan</h2>
      <Select
        label="Agency"
        values={agencies.map(({ id }) => id)}
        value={agencyId}
        formatValue={(id) => agencies.find((agency) => agency.id === id)?.name}
        onChange={setAgencyId}
      />
      <Select label="Status" values={AGENCY_STATUSES} value={status} onChange={setStatus} />
      <Select label="Tier" values={PLAN_TIERS} value={tier} onChange={setTier} />
      <ActionButton
        label="Set the subscription"
        onClick={() => postCallable('setDevSubscription', { agencyId, status, tier })}
      />
      <Select
        label="Billing outcome"
        values={BILLING_OUTCOMES}
        value={outcome}
        onChange={setOutcome}
      />
      <NumberInput label="Billing delay (ms)" value={delayMs} onChange={setDelayMs} />
      <ActionButton
        label="Set the billing behaviour"
        onClick={() => postCallable('setDevBilling', { outcome, delayMs })}
      />
    </section>
  );
}
