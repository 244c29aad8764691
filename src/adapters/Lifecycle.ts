export interface Lifecycle {
  /** Calls `listener` each time the app becomes active. Returns a function that removes it. */
  onForeground(listener: () => void): () => void;
}
