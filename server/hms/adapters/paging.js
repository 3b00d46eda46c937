import { HmsError } from "../errors.js";

const MOST_RECORDS = 20_000;

/**
 * Every record of a paged list, once each. `readPage({ number, offset, last })` gives `{ records, more }`, and `last`
 * is what it gave the time before. Any failure fails the whole list, since a short one would read as check-outs.
 */
export async function readAllPages(idOf, readPage) {
	const records = new Map();
	let page;
	for (let number = 1, offset = 0; !page || page.more; number++) {
		const known = records.size;
		page = await readPage({ number, offset, last: page });
		for (const record of page.records) records.set(idOf(record), record);
		offset += page.records.length;
		if (page.more && records.size === known) throw new HmsError("hms_bad_reply", "the pages do not advance");
		if (records.size > MOST_RECORDS) throw new HmsError("hms_bad_reply", `more than ${MOST_RECORDS} records`);
	}
	return [...records.values()];
}
