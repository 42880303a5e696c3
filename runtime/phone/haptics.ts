import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

const STRENGTHS = { 1: ImpactFeedbackStyle.Light, 2: ImpactFeedbackStyle.Medium, 3: ImpactFeedbackStyle.Heavy };

export const tapVibration = (level: 1 | 2 | 3): Promise<void> => impactAsync(STRENGTHS[level]);
