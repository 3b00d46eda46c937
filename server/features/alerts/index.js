export async function alerts() {}
