import type { OutboxEvent } from './outbox-types';

type Listener = (event: OutboxEvent) => void;

export interface OutboxEvents {
  emit(event: OutboxEvent): void;
  /** Events that occurred while there was no listener are delivered once there is one. */
  subscribe(listener: Listener): () => void;
}

export function createOutboxEvents(): OutboxEvents {
  const listeners = new Set<Listener>();
  const pendingEvents: OutboxEvent[] = [];

  function emitEvent(event: OutboxEvent): void {
    if (listeners.size === 0) pendingEvents.push(event);
    listeners.forEach((listener) => listener(event));
  }

  return {
    emit: emitEvent,
    subscribe(listener) {
      listeners.add(listener);
      // The delay lets every component of the same render subscribe first.
      queueMicrotask(() => pendingEvents.splice(0).forEach(emitEvent));
      return () => void listeners.delete(listener);
    },
  };
}
