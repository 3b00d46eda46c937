const CHARACTER_WIDTH = 11;
const LINE_HEIGHT = 20;
const ROW_PITCH = 24;

/** A line as the OCR engine gives it, starting at a column and row of a character grid. */
export function lineAt(text, column = 0, row = 0, confidence = 0.99) {
	const x = column * CHARACTER_WIDTH;
	return {
		text,
		confidence,
		x,
		y: row * ROW_PITCH,
		width: text.length * CHARACTER_WIDTH,
		height: LINE_HEIGHT,
		sideways: false,
		chars: text
			.split("")
			.map((_, index) => ({ x: x + (index + 0.5) * CHARACTER_WIDTH, confidence, rival: "", rivalConfidence: 0 })),
	};
}

/**
 * The OCR page of a plate drawn as rows of text. Two or more spaces part boxes, and `[[text]]` is a barcode.
 * A second read of a box gives the characters drawn in it.
 */
export function drawnPlate(...rows) {
	const boxes = rows.flatMap((text, row) =>
		[...text.matchAll(/\S+( \S+)*/g)].map((run) => lineAt(run[0], run.index, row)),
	);
	const isBarcode = ({ text }) => text.startsWith("[[");
	const lines = boxes.filter((box) => !isBarcode(box));
	return {
		lines,
		barcodes: boxes
			.filter(isBarcode)
			.map(({ text, x, y, width, height }) => ({ text: text.slice(2, -2), format: "Code128", x, y, width, height })),
		measureQuality: () => ({ textHeight: LINE_HEIGHT, sharpness: 1, brightness: 0.6, glare: 0 }),
		async reread(box) {
			const line = lines.findLast(({ x, y }) => y === box.y && x <= box.x);
			const isInside = (_, index) => line.chars[index].x > box.x && line.chars[index].x < box.x + box.width;
			const reading = { text: line.text.split("").filter(isInside).join(""), chars: line.chars.filter(isInside) };
			return [reading, reading];
		},
		crop: async ({ x, y }) => `data:image/jpeg;at=${x},${y}`,
	};
}
