import { integersOf } from "./graph.js";

/**
 * Rewrites a PP-OCRv4 network into one that computes the same numbers sooner. As exported, each convolution is followed
 * by eight small steps of arithmetic. Each is a pass over memory, and forces onnxruntime out of its fast layout for
 * convolutions and back. Parts of another network that don't match these patterns are left alone.
 */
export function streamline(graph) {
	for (const conv of graph.nodesOf("Conv")) {
		foldScalingAfter(graph, conv);
		const activation = shortenHardSwish(graph, conv);
		if (activation) foldScalingBefore(graph, activation, graph.constant(conv.input[1]).dims[0]);
	}
}

/** The `x * factor + offset` that follows a node, if one does. */
function scalingAfter(graph, node) {
	const nodes = graph.chainAfter(node, "Mul", "Add");
	const [factor, offset] = nodes?.map((step) => graph.scalarOf(step)) ?? [];
	return factor === undefined || offset === undefined ? undefined : { nodes, factor, offset };
}

/** Multiplies a convolution's weights by `factor`, and gives it the bias that `newBias(bias, filter)` works out. */
function reweigh(graph, conv, factor, newBias) {
	const { dims, values } = graph.constant(conv.input[1]);
	const bias = graph.constant(conv.input[2])?.values ?? new Float32Array(dims[0]);
	const size = values.length / dims[0];
	conv.input[1] = graph.addConstant({ dims, values: values.map((weight) => weight * factor) });
	conv.input[2] = graph.addConstant({
		dims: [dims[0]],
		values: bias.map((value, i) => newBias(value, values.subarray(i * size, (i + 1) * size))),
	});
}

function foldScalingAfter(graph, conv) {
	const scaling = scalingAfter(graph, conv);
	if (!scaling) return;
	reweigh(graph, conv, scaling.factor, (bias) => bias * scaling.factor + scaling.offset);
	conv.output = scaling.nodes[1].output;
	graph.replace(scaling.nodes, []);
}

/** `x * clip(x + 3, 0, 6) / 6` becomes `x * hardSigmoid(x)`. Gives the node that now ends it. */
function shortenHardSwish(graph, conv) {
	const add = graph.readersOf(conv).find((node) => node.opType === "Add" && graph.scalarOf(node) === 3);
	const [clip, mul, div] = (add && graph.chainAfter(add, "Clip", "Mul", "Div")) ?? [];
	const [x] = conv.output;
	if (!div || !mul.input.includes(x) || graph.scalarOf(div) !== 6) return undefined;
	const product = { opType: "Mul", input: [x, clip.output[0]], output: div.output };
	const gate = { opType: "HardSigmoid", input: [x], output: clip.output, floats: { alpha: 1 / 6, beta: 0.5 } };
	graph.replace([add, clip, mul, div], [gate, product]);
	return product;
}

/** Scaling moves into the next convolution, unless that pads with zeros. Then it becomes a tiny convolution of its own. */
function foldScalingBefore(graph, source, channels) {
	const scaling = scalingAfter(graph, source);
	if (!scaling) return;
	const { nodes, factor, offset } = scaling;
	const [next] = graph.chainAfter(nodes[1], "Conv") ?? [];
	if (next && integersOf(next, "pads").every((pad) => pad === 0)) {
		reweigh(graph, next, factor, (bias, filter) => filter.reduce((sum, weight) => sum + weight * offset, bias));
		next.input[0] = source.output[0];
		graph.replace(nodes, []);
		return;
	}
	const filled = (dims, value) => graph.addConstant({ dims, values: new Float32Array(channels).fill(value) });
	const input = [source.output[0], filled([channels, 1, 1, 1], factor), filled([channels], offset)];
	graph.replace(nodes, [{ opType: "Conv", input, output: nodes[1].output, ints: { group: channels } }]);
}
