import pg from "pg";
import { ERRORS, FIELD_ERRORS } from "../../../rules/errors.js";
import { AppError, invalidInput } from "../errors.js";

// https://www.postgresql.org/docs/current/errcodes-appendix.html
const CODE_OF_SQLSTATE = [
	[/^42501$/, "not_allowed"],
	[/^23503$/, "not_found"],
	[/^(22|23502|23514)/, "invalid_input"],
	// A lost connection, a deadlock or a shutdown: nothing was saved, and the same call may work later.
	[/^(08|40P01|57P)/, "unavailable"],
];

/**
 * Turns a rule that the database enforced into the API's error. SQL names that error with `refuse('code')`,
 * `refuse_field('field', 'code')`, or a constraint that has the code as its name.
 */
export function explainRefusal(error) {
	if (!(error instanceof pg.DatabaseError)) {
		return /connection|ECONNRESET|EPIPE/i.test(error.message) ? new AppError("unavailable") : error;
	}
	if (error.column && Object.hasOwn(FIELD_ERRORS, error.message)) {
		return invalidInput([{ field: error.column, code: error.message }]);
	}
	const code =
		[error.message, error.constraint].find((name) => Object.hasOwn(ERRORS, name)) ??
		CODE_OF_SQLSTATE.find(([pattern]) => pattern.test(error.code))?.[1];
	return code ? Object.assign(new AppError(code), { cause: error }) : error;
}
