import { ERRORS } from "../../rules/errors.js";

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
