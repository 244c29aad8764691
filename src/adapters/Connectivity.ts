export interface Connectivity {
  /** True while the state is still unknown. */
  isOnline(): boolean;
  /** Returns a function that removes `listener`. */
  onChange(listener: (isOnline: boolean) => void): () => void;
}
