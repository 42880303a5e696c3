import { createSecrets } from "@/lib/secrets/secrets.device";
import { simulatedSecureStore } from "@/preview/phone";

export const secrets = createSecrets(simulatedSecureStore);
