import AsyncStorage from "@react-native-async-storage/async-storage";

import { createSettings } from "@/lib/settings/store";

export const settings = createSettings(AsyncStorage);
