import type { Keep } from "./keep";

export interface ShadeEntry {
  id: string;
  title: string;
  body: string;
  priority: "high" | "normal";
  /** The buttons' labels. */
  actions: string[];
  /** Names the stand-in that posted it, and so receives its presses. */
  owner: string;
}

type PressHandler = (entry: ShadeEntry, action: string | undefined) => unknown;

/** The notification shade, which every stand-in posts to. */
export function createShade(keep: Keep) {
  const store = keep("shade", { entries: [] as ShadeEntry[] });
  const handlers = new Map<string, PressHandler>();
  const entries = () => store.getState().entries;
  const without = (id: string) => entries().filter((entry) => entry.id !== id);

  return {
    store,
    entries,
    /** Replaces an entry with the same id, as Android does. */
    post: (entry: ShadeEntry) => store.setState({ entries: [entry, ...without(entry.id)] }),
    remove: (id: string) => store.setState({ entries: without(id) }),
    clear: () => store.setState({ entries: [] }),
    onPress: (owner: string, handler: PressHandler) => void handlers.set(owner, handler),
    /** A press on the body dismisses the entry. A press on a button leaves that to its owner. */
    async press(id: string, action?: string) {
      const entry = entries().find((shown) => shown.id === id);
      if (!entry) throw new Error(`The shade holds no notification "${id}".`);
      if (action && !entry.actions.includes(action)) throw new Error(`That notification has no "${action}" button.`);
      if (!action) store.setState({ entries: without(id) });
      await handlers.get(entry.owner)?.(entry, action ?? undefined);
    },
  };
}
