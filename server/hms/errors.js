import { ERRORS } from "../../rules/errors.js";
import { AppError } from "../platform/errors.js";

const LONGEST_DETAIL = 300;

/** A call to a hotel system failed. `detail` is the cause in the provider's or the network's own words. */
export class HmsError extends AppError {
	constructor(code, detail, { retryAfterSeconds } = {}) {
		const short = detail?.slice(0, LONGEST_DETAIL).replaceAll("\0", "").toWellFormed();
		super(code, short ? { message: `${ERRORS[code][1]} (${short})`, detail: short } : {});
		this.retryAfterSeconds = retryAfterSeconds;
	}
}
