import { localDictation } from "@/preview/phone";

export const dictation = localDictation.service;
