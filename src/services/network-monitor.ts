export interface NetworkState {
  isOnline: boolean;
  isWifi: boolean;
}

export interface NetworkMonitor {
  /** Returns the same object until the state changes. */
  getState(): NetworkState;
  /** Returns a function that ends the subscription. */
  subscribe(listener: () => void): () => void;
}
