import { STATUS_CODES } from "node:http";
import { AppError, parseInput } from "../errors.js";

/** Checks one part of a request against its zod schema, for Fastify. */
export function validatorCompiler({ schema }) {
	return (input) => {
		try {
			return { value: parseInput(schema, input ?? undefined) };
		} catch (error) {
			// Fastify would turn a thrown error into a 500.
			return { error };
		}
	};
}

function asAppError(error) {
	if (error instanceof AppError) return error;
	if (error.statusCode === 413) return new AppError("too_large");
	if (error.statusCode === 429) return new AppError("too_many_requests");
	if (error.statusCode < 500) return new AppError("invalid_input", { message: error.message });
	return new AppError("server_error");
}

/** Every failure leaves as `{ code, message }`. */
export function sendError(error, request, reply) {
	const { statusCode, code, message, details } = asAppError(error);
	// Neither the address nor a database error's detail is logged: they can hold tokens and users' data.
	if (statusCode >= 500) request.log.error({ route: request.routeOptions?.url, stack: error.stack }, error.message);
	return reply.code(statusCode).send({ code, message, ...details });
}

/** The same for a request that Node could not read as HTTP, such as one with oversized headers. */
export function sendClientError(error, socket) {
	const { statusCode, code, message } = new AppError("invalid_input", {
		message: `The request cannot be read: ${error.message}`,
	});
	const body = JSON.stringify({ code, message });
	const head = [
		`HTTP/1.1 ${statusCode} ${STATUS_CODES[statusCode]}`,
		"Connection: close",
		"Content-Type: application/json",
		`Content-Length: ${Buffer.byteLength(body)}`,
	];
	// Only the parser's errors are answered. After a time-out, a 400 would make the app give up on a good change.
	if (socket.writable && error.code?.startsWith("HPE_")) socket.write(`${head.join("\r\n")}\r\n\r\n${body}`);
	socket.destroy();
}
