export function createListenerSet<Value = void>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    addListener: (listener: (value: Value) => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    notifyListeners: (value: Value) => [...listeners].forEach(listener => listener(value)),
    hasListeners: () => listeners.size > 0,
  };
}
