import { detect } from "./detect.js";
import { mainAxis, readingDirection } from "./direction.js";
import { clip, contains, cornersOf, enclose, grow, leanBetween, pointIn, quantile } from "./geometry.js";

/** The detector's time goes with its pixels. With fewer than this, the first look misses small print altogether. */
const FIRST_PIXELS = 864 ** 2;
/** When the first look finds next to nothing, the label may be tiny, and the whole photo is searched at this size. */
const SEARCH_PIXELS = 1344 ** 2;
const FEW_LINES = 3;
const CLOSE_PIXELS = { least: 512 ** 2, most: 1152 ** 2 };
const MOST_CLOSE_LOOKS = 2;
const MOST_ZOOM = 2.5;
/** Lines come out whole and apart from their neighbours at the `best` height, and begin to be lost under the `least`. */
const LINE_HEIGHT = { least: 16, best: 24 };
/** Text that leans by more radians than this is found better when it is turned level. */
const MOST_LEAN = 0.2;
/** A look that would magnify or cover less than this much more isn't worth its time. */
const WORTHWHILE = 1.3;
/** Round the text seen so far, in line heights. */
const MARGIN = 6;

const areaOf = (view) => view.width * view.height;
const scaleFor = (view, pixels) => Math.min(MOST_ZOOM, Math.sqrt(pixels / areaOf(view)));

/**
 * Finds the lines of text. The first look is at the whole photo. If the text is small or leans, a closer look follows
 * at just that part, turned level. Gives the `lines`, and the `view` that holds them, whose angle is the reading direction.
 */
export async function locateText(models, photo) {
	const { whole } = photo;
	let look = { view: whole, scale: scaleFor(whole, FIRST_PIXELS) };
	let lines = await detect(models, photo, look);
	if (lines.length < FEW_LINES) {
		look = { view: whole, scale: scaleFor(whole, SEARCH_PIXELS) };
		lines = merge(await detect(models, photo, look), lines);
	}
	if (lines.length === 0) return { view: whole, lines };

	let { angle, settled } = await readingDirection(models, photo, lines, mainAxis(lines));
	for (let looks = 0; looks < MOST_CLOSE_LOOKS; looks++) {
		const next = planLook(whole, lines, angle);
		if (!improves(next, look)) break;
		look = next;
		lines = merge(await detect(models, photo, look), lines);
		const axis = mainAxis(lines);
		const lean = leanBetween(axis, angle);
		if (settled && Math.abs(lean) < MOST_LEAN) angle += lean;
		else ({ angle, settled } = await readingDirection(models, photo, lines, axis));
	}
	return { view: planLook(whole, lines, angle).view, lines };
}

/** The look that would suit these lines best. */
function planLook(whole, lines, angle) {
	const smallPrint = quantile(lines, 0.25, (line) => line.height);
	const text = grow(enclose(lines.flatMap(cornersOf), angle), MARGIN * smallPrint);
	const wanted = Math.min(MOST_ZOOM, Math.max(LINE_HEIGHT.best / smallPrint, scaleFor(whole, FIRST_PIXELS)));
	// A few lines may be all that has shown of a larger label.
	const spare = Math.max(0, Math.sqrt(CLOSE_PIXELS.least) / wanted - Math.sqrt(areaOf(text)));
	const view = clip(grow(text, spare / 2), whole);
	return { view, scale: Math.min(wanted, scaleFor(view, CLOSE_PIXELS.most)), smallPrint };
}

function improves(next, last) {
	const leans = Math.cos(next.view.angle - last.view.angle) < Math.cos(MOST_LEAN);
	const tooSmall = next.smallPrint * last.scale < LINE_HEIGHT.least && next.scale > WORTHWHILE * last.scale;
	return leans || tooSmall || areaOf(next.view) > WORTHWHILE * areaOf(last.view);
}

/** The lines of a closer look, and those of the earlier that it passed over. */
function merge(closer, earlier) {
	const touches = (a, b) => [-0.35, 0, 0.35].some((share) => contains(a, ...pointIn(b, share * b.width, 0)));
	return [
		...closer,
		...earlier.filter((line) => !closer.some((other) => touches(line, other) || touches(other, line))),
	];
}
