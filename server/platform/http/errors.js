import { describeIssue } from "../../../rules/fields.js";
import { AppError, invalidInput } from "../errors.js";

/** Checks one part of a request against its zod schema, for Fastify. */
export function validatorCompiler({ schema }) {
	return (input) => {
		const { data, error } = schema.safeParse(input ?? undefined);
		return error ? { error: invalidInput(error.issues.slice(0, 20).map(describeIssue)) } : { value: data };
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
