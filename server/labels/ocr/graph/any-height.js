import { integersOf } from "./graph.js";

const HEIGHT_AXIS = 2;

/**
 * PP-OCRv4's recogniser was trained on lines 32, 48 and 64 px high, but is exported for 48 alone: it averages exactly
 * three rows of features. This makes it average however many rows there are.
 */
export function acceptAnyHeight(graph) {
	const pool = graph.nodesOf("AveragePool").at(-1);
	if (!pool) throw new Error("The recognition model does not average its rows as PP-OCR's does");
	const alongLine = (name) => integersOf(pool, name).with(0, 1);
	const rows = [`${pool.output[0]}_rows`];
	graph.replace(
		[pool],
		[
			{
				opType: "AveragePool",
				input: pool.input,
				output: rows,
				ints: { kernel_shape: alongLine("kernel_shape"), strides: alongLine("strides") },
			},
			{ opType: "ReduceMean", input: rows, output: pool.output, ints: { axes: [HEIGHT_AXIS] } },
		],
	);
	graph.freeInputAxis(HEIGHT_AXIS);
}
