import { SURE } from "../../rules/assets.js";
import { AppError } from "../platform/errors.js";
import { chooseFields } from "./fields/choose.js";
import { fieldConfidence } from "./fields/confidence.js";
import { hintFor, isLabel } from "./fields/refusal.js";
import { settleValue } from "./fields/settle.js";
import { squash } from "./fields/text.js";
import { findKind } from "./kinds.js";
import { findMakers } from "./makers/index.js";
import { readSpecs } from "./specs/index.js";

const MOST_ALTERNATIVES = 3;
const UNREAD = { text: null, confidence: 0 };

const rounded = (share) => Math.round(share * 100) / 100;

function readMaker([maker, ...others]) {
	if (!maker) return UNREAD;
	return {
		text: maker.value,
		confidence: rounded(maker.confidence),
		box: maker.box,
		others: others.map(({ value }) => value),
	};
}

async function readField(page, ranked) {
	const [chosen, ...rest] = ranked;
	if (!chosen) return UNREAD;
	const reading = await settleValue(page, chosen);
	const [runnerUp, ...later] = rest.map(({ value }) => value.text);
	const spellings = reading.spellings.filter((text) => squash(text) !== squash(reading.text));
	return {
		text: reading.text,
		confidence: rounded(fieldConfidence(ranked, reading)),
		box: chosen.value.box,
		others: [spellings[0], runnerUp, ...spellings.slice(1), ...later].filter(Boolean),
	};
}

/** What the form shows beside a doubtful field: the piece of the photo, and the other things it could say. */
async function doubtAbout(page, { text, box, others }) {
	const alternatives = [...new Set(others)].filter((other) => other !== text).slice(0, MOST_ALTERNATIVES);
	return { crop: await page.crop(box), alternatives };
}

/** Reads a photo into the reply of `POST /assets/scan`, or throws `unreadable_label` with a hint. */
export async function readLabel(ocr, photo) {
	const page = await ocr.read(photo);
	const makers = findMakers(page.lines);
	const specs = readSpecs(page.lines);
	const candidates = chooseFields(page, makers[0]);
	if (!isLabel({ candidates, maker: makers[0], specs, barcodes: page.barcodes })) {
		throw new AppError("unreadable_label", { hint: hintFor(page) });
	}

	const [model, serial] = await Promise.all([readField(page, candidates.model), readField(page, candidates.serial)]);
	const fields = Object.entries({ manufacturer: readMaker(makers), model, serial });
	const given = fields.filter(([, field]) => field.text);
	const doubts = {};
	for (const [name, field] of given) {
		if (field.confidence < SURE) doubts[name] = await doubtAbout(page, field);
	}
	const each = (key) => Object.fromEntries(fields.map(([name, field]) => [name, field[key]]));
	return {
		...each("text"),
		specs,
		confidence: rounded(given.reduce((sum, [, field]) => sum + field.confidence, 0) / Math.max(1, given.length)),
		field_confidence: each("confidence"),
		kind: findKind(page.lines),
		doubts,
	};
}
