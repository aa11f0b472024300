import * as fc from 'fast-check';

export const RECIPIENT_COUNT = 3;

/** `delayedRequest` fails on the device at once and reaches the server some steps later. */
export type RequestFault = 'none' | 'lostRequest' | 'lostReply' | 'delayedRequest' | 'crash';
export type WriteFault = 'none' | 'diskFull' | 'crashBefore' | 'crashAfter';

export interface PlannedSend {
  kind: 'text' | 'inboxVideo' | 'conversationVideo';
  recipientIndex: number;
  /** For a video: the upload starts before Send, as it does in Compose. */
  uploadsEarly: boolean;
}

export type Disturbance =
  | { type: 'setOnline'; isOnline: boolean }
  | { type: 'advanceTime'; durationMs: number }
  | { type: 'letRun'; operationCount: number }
  | { type: 'editAndResend'; itemIndex: number }
  | { type: 'restart' | 'retryFailed' | 'releaseDelayedRequests' };

export interface FaultScenario {
  steps: { send: PlannedSend; disturbances: Disturbance[] }[];
  /** Applied to successive requests and writes, in a cycle. */
  requestFaults: RequestFault[];
  writeFaults: WriteFault[];
}

function createWeightedChoice<Value extends string>(
  weights: Record<Value, number>,
): fc.Arbitrary<Value> {
  const entries = Object.entries(weights) as [Value, number][];
  return fc.constantFrom(...entries.flatMap(([value, weight]) => Array(weight).fill(value)));
}

const sendArbitrary: fc.Arbitrary<PlannedSend> = fc.record({
  kind: createWeightedChoice({ text: 3, inboxVideo: 1, conversationVideo: 1 }),
  recipientIndex: fc.nat(RECIPIENT_COUNT - 1),
  uploadsEarly: fc.boolean(),
});

const disturbanceArbitrary: fc.Arbitrary<Disturbance> = fc.oneof(
  fc.record({ type: fc.constant('setOnline'), isOnline: fc.constantFrom(true, true, false) }),
  fc.record({
    type: fc.constant('advanceTime'),
    durationMs: fc.constantFrom(2_000, 16_000, 60_000),
  }),
  fc.record({ type: fc.constant('letRun'), operationCount: fc.integer({ min: 1, max: 40 }) }),
  fc.record({ type: fc.constant('editAndResend'), itemIndex: fc.nat(9) }),
  fc.record({ type: fc.constantFrom('restart', 'retryFailed', 'releaseDelayedRequests') }),
);

export function createScenarioArbitrary(sendCount: number): fc.Arbitrary<FaultScenario> {
  const step = fc.record({
    send: sendArbitrary,
    disturbances: fc.array(disturbanceArbitrary, { minLength: 1, maxLength: 5 }),
  });
  const requestFault = createWeightedChoice({
    none: 12,
    lostRequest: 2,
    lostReply: 3,
    delayedRequest: 2,
    crash: 1,
  });
  const writeFault = createWeightedChoice({ none: 27, diskFull: 2, crashBefore: 1, crashAfter: 1 });
  return fc.record({
    steps: fc.array(step, { minLength: sendCount, maxLength: sendCount }),
    requestFaults: fc.array(requestFault, { minLength: 60, maxLength: 60 }),
    writeFaults: fc.array(writeFault, { minLength: 60, maxLength: 60 }),
  });
}
