/** What expo-linking keeps on Android: the latest link of any activity, until it is cleared or the process ends. */
export const latestLink = { url: null };
