import { simulatedTelecom } from "@/preview/phone";

export const telecom = simulatedTelecom.connect();
