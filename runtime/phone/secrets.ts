import * as SecureStore from "expo-secure-store";

import { createSecrets } from "@/lib/secrets/secrets.device";

export const secrets = createSecrets(SecureStore);
