export async function maintenance() {}
