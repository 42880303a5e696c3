import { handset, summaryService } from "@/preview/phone";

export function watchOnline(listener: (online: boolean) => void): () => void {
  listener(handset.store.getState().online);
  return handset.store.subscribe(({ online }) => listener(online));
}

export const summaryMode = () => summaryService.getState().mode;
