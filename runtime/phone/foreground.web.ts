import { handset } from "@/preview/phone";

export const onForeground = handset.onResume;

export const isInForeground = () => !handset.store.getState().locked;
