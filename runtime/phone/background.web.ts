/** A closed page cannot be woken, so the preview syncs only while it is open. */
export async function wakeForSync(_wanted: boolean): Promise<void> {}
