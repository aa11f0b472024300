import { randomUUID } from 'node:crypto';

import { isRefusalFor } from '@/services/outbox/failure-kinds';
import { isSend } from '@/services/outbox/outbox-records';
import type { OutboxItem } from '@/services/outbox/outbox-types';

import type { DevServer } from '../server/dev-server';
import { createMember } from '../server/member-factory';
import { countDeliveries, type AcceptedSend, type DeliveryCounts } from './count-deliveries';
import { injectFaults } from './fault-injector';
import { RECIPIENT_COUNT, type Disturbance, type FaultScenario } from './fault-scenario';
import { createSimulatedDevice, type SimulatedDevice } from './simulated-device';

export interface ScenarioResult extends DeliveryCounts {
  faultCount: number;
}

const FAULTY_DRAIN_ROUND_COUNT = 10;
const CLEAN_DRAIN_ROUND_COUNT = 10;
const DRAIN_ROUND_MS = 30_000;

function listSends(device: SimulatedDevice): OutboxItem[] {
  return device.session.outbox.state.getState().items.filter(isSend);
}

/** A member who is told that the phone could not save taps the button again. */
async function repeatUntilSaved<Result>(action: () => Promise<Result>): Promise<Result> {
  try {
    return await action();
  } catch (error) {
    if (!isRefusalFor(error, 'deviceWriteFailed')) throw error;
    return repeatUntilSaved(action);
  }
}

async function submitSend(
  device: SimulatedDevice,
  { kind, label, recipientId }: AcceptedSend,
  uploadsEarly: boolean,
): Promise<void> {
  const { drafts, outbox } = device.session;
  if (kind === 'text') {
    return repeatUntilSaved(() => outbox.sendMessage({ recipientId, text: label, videoId: null }));
  }
  const clip = await device.prepareClip();
  const draft = await repeatUntilSaved(() =>
    kind === 'inboxVideo'
      ? drafts.create(
          clip,
          { type: 'inbox' },
          { title: label, recipientIds: [recipientId], hasShareLink: true },
        )
      : drafts.create(clip, { type: 'conversation', memberId: recipientId }, { title: label }),
  );
  if (uploadsEarly) {
    drafts.startUpload(draft.id);
    await device.waitUntilIdle(10);
  }
  await repeatUntilSaved(() => outbox.sendDraft(draft.id));
}

async function editAndResend(device: SimulatedDevice, itemIndex: number): Promise<void> {
  const { outbox } = device.session;
  const items = listSends(device);
  const item = items[itemIndex % items.length];
  if (!item) return;
  // An Edit that fails leaves the item in the outbox, where the final count checks it.
  const [edit] = await Promise.allSettled([outbox.edit(item.local_id)]);
  if (edit.status === 'rejected') return;
  const result = edit.value;
  if (result.outcome === 'restoredDraft') {
    await repeatUntilSaved(() => outbox.sendDraft(result.draftId));
  } else if (result.outcome === 'restoredMessage') {
    await repeatUntilSaved(() => outbox.sendMessage(result.message));
  }
}

async function retryFailedSends(device: SimulatedDevice): Promise<void> {
  for (const item of listSends(device).filter(({ state }) => state === 'failed')) {
    await repeatUntilSaved(() => device.session.outbox.retry(item.local_id));
  }
}

/** Plays one scenario with new members, drains the outbox, and counts what the server holds. */
export async function runFaultScenario(
  server: DevServer,
  scenario: FaultScenario,
): Promise<ScenarioResult> {
  const sender = await createMember(server);
  const recipients = await Promise.all(
    Array.from({ length: RECIPIENT_COUNT }, () =>
      createMember(server, { account: { push_token: randomUUID(), push_platform: 'ios' } }),
    ),
  );
  const device = await createSimulatedDevice(server, sender.id);
  const injector = injectFaults(device, scenario);
  const { runMemberAction } = injector;

  async function applyDisturbance(disturbance: Disturbance): Promise<void> {
    switch (disturbance.type) {
      case 'setOnline':
        return device.setOnline(disturbance.isOnline);
      case 'advanceTime':
        return device.advanceTime(disturbance.durationMs);
      case 'letRun':
        return device.waitUntilIdle(disturbance.operationCount);
      case 'restart':
        return runMemberAction(device.restart);
      case 'editAndResend':
        return runMemberAction(() => editAndResend(device, disturbance.itemIndex));
      case 'retryFailed':
        return runMemberAction(() => retryFailedSends(device));
      case 'releaseDelayedRequests':
        return injector.releaseDelayedRequests();
    }
  }

  async function drainOutbox(roundCount: number): Promise<void> {
    for (let round = 0; round < roundCount && listSends(device).length > 0; round += 1) {
      device.advanceTime(DRAIN_ROUND_MS);
      await runMemberAction(() => retryFailedSends(device));
      await device.waitUntilIdle();
    }
  }

  try {
    const sends: AcceptedSend[] = [];
    for (const { send, disturbances } of scenario.steps) {
      const recipientId = recipients[send.recipientIndex]!.id;
      const acceptedSend = { kind: send.kind, label: randomUUID(), recipientId };
      await runMemberAction(() => submitSend(device, acceptedSend, send.uploadsEarly));
      sends.push(acceptedSend);
      for (const disturbance of disturbances) await applyDisturbance(disturbance);
    }

    device.setOnline(true);
    await drainOutbox(FAULTY_DRAIN_ROUND_COUNT);
    device.clearFaults();
    // The restart brings back any delivered item whose removal was not stored.
    await device.restart();
    await drainOutbox(CLEAN_DRAIN_ROUND_COUNT);
    injector.releaseDelayedRequests();
    await device.waitUntilIdle();
    const counts = await countDeliveries(server, sender.id, sends);
    return { ...counts, faultCount: injector.getFaultCount() };
  } finally {
    await device.dispose();
  }
}
