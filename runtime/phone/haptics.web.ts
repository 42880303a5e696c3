import { handset } from "@/preview/phone";

export const tapVibration = async (level: 1 | 2 | 3): Promise<void> => handset.vibrate("key", level);
