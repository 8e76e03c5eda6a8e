import { useState } from 'react';
import { listEntitlements } from '../../src/db/premium/entitlementRepository';
import { saveRecords } from '../../src/db/recordStore/saveRecords';
import { PanelButton } from './PanelButton';
import { PanelSection } from './PanelSection';

const DAY_MS = 24 * 60 * 60 * 1000;

const PRESETS = {
  'Never subscribed': () => ({}),
  'Trial ends in 3 days': (now) => ({ premium: true, trialEndsAt: now + 3 * DAY_MS }),
  'Trial ends in 20 seconds': (now) => ({ premium: true, trialEndsAt: now + 20_000 }),
  'Subscribed for 30 days': (now) => ({ premium: true, expiresAt: now + 30 * DAY_MS }),
  'Subscription expired': (now) => ({ expiresAt: now - DAY_MS }),
};

// The latest end date of any device applies, so a preset must overwrite all of their records.
async function overwriteEntitlements(db, entitlement) {
  const records = await listEntitlements(db);
  const ids = records.length > 0 ? records.map((record) => record.id) : [db.createId()];
  const entities = ids.map((id) => ({ ...entitlement, id }));
  await saveRecords(db, 'entitlement', entities);
}

export function BillingSection({ services: { billing, clock }, sessionManager, onClose }) {
  const [{ errorCode, delayMs }, setSimulation] = useState(billing.getSimulation);

  async function applyPreset(createFields) {
    const entitlement = billing.setEntitlement(createFields(clock.now()));
    const store = sessionManager.getState().shop?.store;
    await store?.write((db) => overwriteEntitlements(db, entitlement));
    onClose();
  }

  function changeSimulation(changes) {
    billing.setSimulation(changes);
    setSimulation(billing.getSimulation());
  }

  return (
    <PanelSection title="Billing" description="Sets the fake store and the open account.">
      {Object.entries(PRESETS).map(([title, createFields]) => (
        <PanelButton key={title} title={title} onPress={() => applyPreset(createFields)} />
      ))}
      <PanelButton
        title={`Refusal: ${errorCode ? 'on' : 'off'}`}
        onPress={() => changeSimulation({ errorCode: errorCode ? null : 'billing_refused' })}
      />
      <PanelButton
        title={`Slow reply: ${delayMs ? 'on' : 'off'}`}
        onPress={() => changeSimulation({ delayMs: delayMs ? 0 : 5000 })}
      />
    </PanelSection>
  );
}
