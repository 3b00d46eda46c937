import { ERRORS, FIELD_ERRORS } from "../../rules/errors.js";
import { describeIssue } from "../../rules/fields.js";

/** A refusal that the caller is meant to see. `details` joins `code` and `message` in the reply. */
export class AppError extends Error {
	constructor(code, details = {}) {
		const [statusCode, message] = ERRORS[code];
		super(details.message ?? message);
		this.name = "AppError";
		this.code = code;
		this.statusCode = statusCode;
		this.details = details;
	}
}

/** `invalid_input` for a list of `{ field, code, limit }`, with a message that names each cause. */
export function invalidInput(fields) {
	const causes = fields.map(
		({ field, code, limit }) => `${field || "The input"} ${FIELD_ERRORS[code].replace("{limit}", limit)}`,
	);
	return new AppError("invalid_input", { message: causes.join("; "), fields });
}

/** Input as its zod schema reads it. Throws `invalid_input` with the first 20 causes. */
export function parseInput(schema, input) {
	const { data, error } = schema.safeParse(input);
	if (error) throw invalidInput(error.issues.slice(0, 20).map(describeIssue));
	return data;
}

/** Something that the operator must put right. The command prints its message with no stack trace. */
export class SetupError extends Error {}
