import AsyncStorage from "@react-native-async-storage/async-storage";

import { createLocalBilling } from "@/lib/billing/billing.local";
import { createBillingEngine } from "@/lib/billing/engine";

import { settings } from "./settings";

const service = createLocalBilling(AsyncStorage);

export const billingEngine = createBillingEngine({ service, settings });

export const endPremium = () => service.refund().then(billingEngine.refresh);
