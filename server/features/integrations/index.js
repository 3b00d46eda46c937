export async function integrations() {}
