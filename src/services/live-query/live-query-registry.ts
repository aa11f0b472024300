import { hashKey, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

import type { LiveQuery } from './live-source';
import { LiveSubscription } from './live-subscription';
import { isPersistedKey } from './query-keys';

interface Entry {
  subscription: Pick<LiveSubscription<unknown>, 'loadMore' | 'restart' | 'stop'>;
  subscriberCount: number;
}

/** Shares one subscription per query key and writes its data into the react-query cache. */
export class LiveQueryRegistry {
  /** The current failure of each subscription that has one, by query hash. */
  readonly failures = createStore<ReadonlyMap<string, Error>>(() => new Map());
  private readonly entries = new Map<string, Entry>();

  constructor(private readonly queryClient: QueryClient) {}

  /** Returns a function that ends this subscriber's interest. */
  subscribe<Data>(queryKey: QueryKey, liveQuery: LiveQuery<Data>): () => void {
    const queryHash = hashKey(queryKey);
    const entry = this.entries.get(queryHash) ?? this.createEntry(queryKey, liveQuery);
    this.entries.set(queryHash, entry);
    entry.subscriberCount += 1;

    return () => {
      entry.subscriberCount -= 1;
      if (entry.subscriberCount > 0) {
        return;
      }
      entry.subscription.stop();
      this.entries.delete(queryHash);
      this.setFailure(queryHash, null);
      if (!isPersistedKey(queryKey)) {
        this.queryClient.removeQueries({ queryKey, exact: true });
      }
    };
  }

  loadMore(queryKey: QueryKey): void {
    this.entries.get(hashKey(queryKey))?.subscription.loadMore();
  }

  async restart(queryKey: QueryKey): Promise<void> {
    await this.entries.get(hashKey(queryKey))?.subscription.restart();
  }

  restartFailed(): void {
    for (const queryHash of this.failures.getState().keys()) {
      this.setFailure(queryHash, null);
      void this.entries.get(queryHash)?.subscription.restart();
    }
  }

  private createEntry<Data>(queryKey: QueryKey, liveQuery: LiveQuery<Data>): Entry {
    const queryHash = hashKey(queryKey);
    const subscription = new LiveSubscription(liveQuery, {
      onData: (data) => {
        this.queryClient.setQueryData(queryKey, data);
        this.setFailure(queryHash, null);
      },
      onFailure: (error) => this.setFailure(queryHash, error),
    });
    return { subscription, subscriberCount: 0 };
  }

  private setFailure(queryHash: string, error: Error | null): void {
    const failures = new Map(this.failures.getState());
    if (error) {
      this.failures.setState(failures.set(queryHash, error), true);
    } else if (failures.delete(queryHash)) {
      this.failures.setState(failures, true);
    }
  }
}
