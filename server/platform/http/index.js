import cors from "@fastify/cors";
import helmet from "@fastify/helmet";
import multipart from "@fastify/multipart";
import rateLimit from "@fastify/rate-limit";
import swagger from "@fastify/swagger";
import Fastify, { LogController } from "fastify";
import { jsonSchemaTransform, serializerCompiler } from "fastify-type-provider-zod";
import { z } from "zod";
import { LIMITS } from "../../../rules/limits.js";
import { AppError } from "../errors.js";
import { VERSION } from "../version.js";
import { sendClientError, sendError, validatorCompiler } from "./errors.js";
import { addTransactions } from "./transactions.js";
import { webApp } from "./web-app.js";

/** Part of the schema of a route that needs no sign-in. Every other route does. */
export const PUBLIC = { security: [] };

function securityHeaders({ publicUrl }) {
	const isHttps = Boolean(publicUrl?.startsWith("https:"));
	return {
		strictTransportSecurity: isHttps && { includeSubDomains: false },
		// Browsers ignore these two on plain HTTP, and report that as an error.
		crossOriginOpenerPolicy: isHttps,
		originAgentCluster: isHttps,
		contentSecurityPolicy: {
			directives: {
				"img-src": ["'self'", "data:", "blob:"],
				"connect-src": ["'self'", "data:", "blob:"],
				"upgrade-insecure-requests": isHttps ? [] : null,
			},
		},
	};
}

/** A route succeeds with the status that its schema declares, so the OpenAPI document cannot differ from the reply. */
function setDeclaredStatus(request, reply, done) {
	const [status] = Object.keys(request.routeOptions.schema?.response ?? {});
	if (status) reply.code(Number(status));
	done();
}

/** Fastify, set up with everything that is not about hotels. */
export async function createHttpServer(config) {
	const app = Fastify({
		logger: { level: config.logLevel },
		logController: new LogController({ disableRequestLogging: true }),
		bodyLimit: LIMITS.jsonBytes,
		requestTimeout: 300_000,
		trustProxy: config.trustProxy,
		frameworkErrors: sendError,
		clientErrorHandler: sendClientError,
	});
	app.setValidatorCompiler(validatorCompiler);
	app.setSerializerCompiler(serializerCompiler);
	app.setErrorHandler(sendError);
	app.setNotFoundHandler(() => {
		throw new AppError("not_found");
	});
	app.addHook("preHandler", setDeclaredStatus);
	addTransactions(app);

	// Many clients label every call as JSON, even one with no body.
	const parseJson = app.getDefaultJsonParser("error", "error");
	app.addContentTypeParser("application/json", { parseAs: "string" }, (request, body, done) =>
		body ? parseJson(request, body, done) : done(null),
	);

	await app.register(helmet, securityHeaders(config));
	// Calls carry a bearer token and no cookie, so another origin gains nothing by being let in.
	await app.register(cors, { methods: ["GET", "POST", "PUT", "PATCH", "DELETE"] });
	await app.register(rateLimit, { global: false });
	await app.register(multipart, { limits: { fileSize: LIMITS.uploadBytes, files: 1, fields: 8, fieldSize: 1024 } });
	await app.register(swagger, {
		openapi: {
			info: { title: "Hotel Ops", version: VERSION },
			components: { securitySchemes: { bearer: { type: "http", scheme: "bearer" } } },
			security: [{ bearer: [] }],
		},
		transform: jsonSchemaTransform,
	});

	const health = z.object({ app: z.string(), version: z.string() });
	app.get(
		"/health",
		{ schema: { ...PUBLIC, summary: "Is the server ready?", response: { 200: health } } },
		async () => {
			await app.db.owner.query("select 1");
			return { app: "hotel-ops", version: VERSION };
		},
	);
	app.get("/openapi.json", { schema: { hide: true } }, () => app.swagger());
	app.get("/", { schema: { hide: true } }, (_request, reply) => reply.redirect("/app/"));
	await app.register(webApp, { prefix: "/app" });
	return app;
}
