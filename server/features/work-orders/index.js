import { commentRoutes } from "./comments.js";
import { orderRoutes } from "./routes.js";

export async function workOrders(app) {
	await app.register(orderRoutes);
	await app.register(commentRoutes);
}
