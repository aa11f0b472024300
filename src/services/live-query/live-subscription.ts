import type { FirestoreError } from 'firebase/firestore';

import { MAX_ATTEMPT_COUNT } from '@domain/limits';
import { getRetryWaitMs } from '@domain/retry-policy';

import { ConnectionError } from '../connection-error';
import type { LiveQuery, LiveSource } from './live-source';

// Firestore also answers from memory for a moment while it is connected and catching up.
const CONFIRMATION_TIMEOUT_MS = 5_000;
// On a connection that has stalled, a new listener receives no snapshot at all.
const FIRST_ANSWER_TIMEOUT_MS = 10_000;

interface SubscriptionCallbacks<Data> {
  onData(data: Data): void;
  onFailure(error: Error): void;
}

/** Keeps one live query running: it starts again, with backoff, after any listener error. */
export class LiveSubscription<Data> {
  private readonly source: LiveSource;
  private errorCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private confirmationTimer: ReturnType<typeof setTimeout> | undefined;
  private outcomeResolvers: (() => void)[] = [];

  constructor(
    private readonly liveQuery: LiveQuery<Data>,
    private readonly callbacks: SubscriptionCallbacks<Data>,
  ) {
    this.source = liveQuery.createSource({
      onData: (data) => this.handleData(data),
      // A lost connection raises no listener error; the snapshots just stop being confirmed.
      onUnconfirmed: () => this.expectConfirmation(CONFIRMATION_TIMEOUT_MS),
      onError: (error) => this.handleError(error),
    });
    this.start();
  }

  loadMore(): void {
    this.source.loadMore?.();
  }

  /** Resolves at the next data or failure. */
  restart(): Promise<void> {
    this.stop();
    this.start();
    return new Promise((resolve) => this.outcomeResolvers.push(resolve));
  }

  stop(): void {
    this.source.stop();
    clearTimeout(this.retryTimer);
    this.finishWaiting();
  }

  private start(): void {
    this.expectConfirmation(FIRST_ANSWER_TIMEOUT_MS);
    this.source.start();
  }

  private finishWaiting(): void {
    clearTimeout(this.confirmationTimer);
    this.confirmationTimer = undefined;
    this.outcomeResolvers.splice(0).forEach((resolve) => resolve());
  }

  private handleData(data: Data): void {
    this.errorCount = 0;
    this.finishWaiting();
    this.callbacks.onData(data);
  }

  private expectConfirmation(timeoutMs: number): void {
    this.confirmationTimer ??= setTimeout(() => {
      this.finishWaiting();
      this.callbacks.onFailure(new ConnectionError());
    }, timeoutMs);
  }

  private handleError(error: FirestoreError): void {
    this.stop();
    this.errorCount = Math.min(this.errorCount + 1, MAX_ATTEMPT_COUNT);
    this.retryTimer = setTimeout(() => this.start(), getRetryWaitMs(this.errorCount));
    if (error.code === 'permission-denied') {
      this.callbacks.onData(this.liveQuery.deniedData);
    } else {
      this.callbacks.onFailure(error);
    }
  }
}
