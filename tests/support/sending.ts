import type { CallableName } from '@domain/callables';
import type { Delivery } from '@domain/documents';
import { getSourceKey, getThumbnailKey, getVideoKey, type VideoIdentity } from '@domain/media-keys';

import type { DraftFields, VideoDestination, VideoDraft } from '@/services/drafts/draft-types';
import type { OutboxEvent, OutboxItem } from '@/services/outbox/outbox-types';

import { createSimulatedDevice, type SimulatedDevice } from '../../dev/faults/simulated-device';
import type { SampleFileName } from '../../dev/samples/clips';
import type { DevMember } from '../../dev/server/member-factory';
import { addTestCleanup } from './cleanup';
import { readDocuments, readMessages } from './stored-documents';
import {
  createTestMember,
  createTestMemberWithDevice,
  testContext,
  testServer,
} from './test-server';

export async function createDeviceFor(member: DevMember): Promise<SimulatedDevice> {
  const device = await createSimulatedDevice(testServer, member.id);
  addTestCleanup(device.dispose);
  return device;
}

/** A sender with a simulated phone, and a recipient who receives pushes. */
export async function setUpSender() {
  const [sender, recipient] = await Promise.all([createTestMember(), createTestMemberWithDevice()]);
  const device = await createDeviceFor(sender);

  async function createVideoDraft(
    fields: Partial<DraftFields> = {},
    destination: VideoDestination = { type: 'inbox' },
  ): Promise<VideoDraft> {
    const defaults = { title: 'Site update', recipientIds: [recipient.id] };
    const clip = await device.prepareClip();
    return device.session.drafts.create(clip, destination, { ...defaults, ...fields });
  }

  return {
    sender,
    recipient,
    device,
    createVideoDraft,
    async sendVideo(...parameters: Parameters<typeof createVideoDraft>): Promise<VideoDraft> {
      const draft = await createVideoDraft(...parameters);
      await device.session.outbox.sendDraft(draft.id);
      return draft;
    },
    sendText: (text: string, recipientId = recipient.id) =>
      device.session.outbox.sendMessage({ recipientId, text, videoId: null }),
    readTexts: async (recipientId = recipient.id) =>
      (await readMessages(sender, { id: recipientId })).map((message) => message.text),
    readTitles: async (recipientId = recipient.id) =>
      (await readInbox(recipientId)).map((delivery) => delivery.title),
  };
}

export function getItems(device: SimulatedDevice): OutboxItem[] {
  return device.session.outbox.state.getState().items;
}

export function getDrafts(device: SimulatedDevice): VideoDraft[] {
  return device.session.drafts.state.getState().drafts;
}

export async function attachDocument(
  device: SimulatedDevice,
  draftId: string,
  sample: SampleFileName = 'site-report.pdf',
): Promise<void> {
  const uri = await device.copySample(sample);
  const sizeBytes = (await device.fileStore.getSize(uri))!;
  await device.session.drafts.addFile(draftId, 'document', { uri, fileName: sample, sizeBytes });
}

export function listLocalFiles(device: SimulatedDevice) {
  const { fileStore, session } = device;
  return fileStore.listFiles(fileStore.resolveUri('document', `accounts/${session.memberId}`));
}

export function recordEvents(device: SimulatedDevice): OutboxEvent[] {
  const events: OutboxEvent[] = [];
  device.session.outbox.subscribeToEvents((event) => events.push(event));
  return events;
}

export function recordCalls(device: SimulatedDevice): CallableName[] {
  const names: CallableName[] = [];
  const runCall = device.hooks.call;
  device.hooks.call = (name, send) => {
    names.push(name);
    return runCall(name, send);
  };
  return names;
}

export function failCalls(device: SimulatedDevice, failingName: CallableName): void {
  device.hooks.call = (name, send) =>
    name === failingName ? Promise.reject(new Error('The request was lost.')) : send();
}

export function loseReplies(device: SimulatedDevice, failingName: CallableName): void {
  device.hooks.call = async (name, send) => {
    const response = await send();
    if (name === failingName) throw new Error('The reply was lost.');
    return response;
  };
}

/** Holds each part until the returned function is called. */
export function holdUploads(device: SimulatedDevice): () => void {
  let release!: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  device.hooks.uploadPart = (_part, send) => released.then(send);
  return release;
}

export function fillDisk(device: SimulatedDevice): void {
  device.hooks.writeStorage = () => Promise.reject(new Error('ENOSPC'));
}

/** Ends the faults, lets the longest retry wait pass, and waits for the result. */
export async function recoverFromFaults(device: SimulatedDevice): Promise<void> {
  await device.waitUntilIdle();
  device.clearFaults();
  device.advanceTime(16_000);
  await device.waitUntilIdle();
}

/** Oldest first. */
export async function readInbox(memberId: string): Promise<Delivery[]> {
  const query = testContext.collections.deliveries.where('recipient_id', '==', memberId);
  const deliveries: Delivery[] = await readDocuments(query);
  return deliveries.sort((first, second) => first.created_at - second.created_at);
}

export async function listBucketKeys(video: VideoIdentity): Promise<string[]> {
  const keys = [getSourceKey(video), getVideoKey(video), getThumbnailKey(video)];
  const sizes = await Promise.all(keys.map((key) => testContext.mediaStore.getSize(key)));
  return keys.filter((_key, index) => sizes[index] !== null);
}
