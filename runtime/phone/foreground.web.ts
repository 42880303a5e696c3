import { handset } from "@/preview/phone";

export const onForeground = handset.onResume;
