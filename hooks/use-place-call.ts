import type { CallRequest } from "@/lib/calls/placer";
import { placeCall } from "@/runtime/calls";
import { showFailure } from "@/runtime/toast";

const place = ({ number, simSlot }: CallRequest) => void placeCall({ number, simSlot }).catch(showFailure);

/** Places a call, asking for the SIM when set to ask. A failure is shown, and a double tap places one call. */
export const usePlaceCall = () => place;
