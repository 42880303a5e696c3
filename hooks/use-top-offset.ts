import { createContext, useContext } from "react";

/** How far a bar has pushed the screens down, which keyboard avoidance must allow for. */
export const TopOffset = createContext(0);

export const useTopOffset = () => useContext(TopOffset);
