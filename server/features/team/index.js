export async function team() {}
