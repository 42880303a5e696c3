export function createListeners<Args extends unknown[] = []>() {
  const listeners = new Set<(...args: Args) => unknown>();
  return {
    add(listener: (...args: Args) => unknown): () => void {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    /** Calls every listener at once, and settles when all have finished. */
    async emit(...args: Args): Promise<void> {
      await Promise.all([...listeners].map((listener) => listener(...args)));
    },
  };
}
