import { useWindowDimensions } from "react-native";

/** False on a short screen, where the call screens draw smaller so that the last note stays in view. */
export const useRoomy = () => useWindowDimensions().height >= 760;
