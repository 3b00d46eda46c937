export async function workOrders() {}
