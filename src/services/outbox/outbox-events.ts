import type { OutboxEvent } from './outbox-types';

type Listener = (event: OutboxEvent) => void;

export interface OutboxEvents {
  emit(event: OutboxEvent): void;
  /** Events that occurred while there was no listener are delivered to the next one. */
  subscribe(listener: Listener): () => void;
}

export function createOutboxEvents(): OutboxEvents {
  const listeners = new Set<Listener>();
  const pendingEvents: OutboxEvent[] = [];

  return {
    emit(event) {
      if (listeners.size === 0) pendingEvents.push(event);
      listeners.forEach((listener) => listener(event));
    },
    subscribe(listener) {
      listeners.add(listener);
      pendingEvents.splice(0).forEach((event) => listener(event));
      return () => void listeners.delete(listener);
    },
  };
}
