import type { FirestoreError } from 'firebase/firestore';

export interface LiveObserver<Data> {
  /** Receives only data that the server has confirmed. */
  onData(data: Data): void;
  /**
   * Firestore answered from its memory. Offline, that answer is an empty list or a missing
   * document, so it must never replace stored data.
   */
  onUnconfirmed(): void;
  /** Firestore has ended the listener. */
  onError(error: FirestoreError): void;
}

/** One or more Firestore listeners that can be stopped and started again. */
export interface LiveSource {
  start(): void;
  stop(): void;
  loadMore?(): void;
}

export interface LiveQuery<Data> {
  createSource(observer: LiveObserver<Data>): LiveSource;
  /** The data to show when the rules deny the read. */
  deniedData: Data;
}
