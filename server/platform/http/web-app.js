import { fileURLToPath } from "node:url";
import fastifyStatic from "@fastify/static";
import { AppError } from "../errors.js";

const ROOT = fileURLToPath(new URL("../../../web", import.meta.url));
const FINGERPRINTED = /[.-][0-9a-f]{32}[.@]/;

/** Serves the Expo web export. An address that is no file is one of the app's screens. */
export async function webApp(app) {
	await app.register(fastifyStatic, {
		root: ROOT,
		preCompressed: true,
		cacheControl: false,
		setHeaders: (response, path) =>
			response.setHeader("cache-control", FINGERPRINTED.test(path) ? "max-age=31536000, immutable" : "no-cache"),
	});
	app.setNotFoundHandler((request, reply) => {
		const isScreen = request.method === "GET" && !/\.\w+$/.test(request.url.split("?")[0]);
		if (!isScreen) throw new AppError("not_found");
		return reply.sendFile("index.html");
	});
}
