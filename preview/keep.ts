import { createJSONStorage, persist, type StateStorage } from "zustand/middleware";
import { createStore, type StoreApi } from "zustand/vanilla";

/** Makes a piece of the phone's state that outlives the app, as Android's own does. It holds JSON values only. */
export type Keep = <State extends object>(name: string, initial: State) => StoreApi<State>;

export function keepIn(storage: StateStorage): Keep {
  return (name, initial) =>
    createStore(persist(() => initial, { name: `phone.${name}`, storage: createJSONStorage(() => storage) }));
}
