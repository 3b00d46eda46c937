export async function stream() {}
