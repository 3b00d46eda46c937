/**
 * Cuts a recogniser's last layer down to some of its classes, given by index. The bundled model knows 6,625 characters,
 * nearly all Chinese: without them it is quicker, and a smudge can't be read as one.
 */
export function keepClasses(graph, classCount, kept) {
	const head = graph.nodesOf("MatMul").findLast((node) => graph.constant(node.input[1])?.dims[1] === classCount);
	const [add] = (head && graph.chainAfter(head, "Add")) ?? [];
	if (!add) throw new Error(`The recognition model does not end in its dictionary's ${classCount} classes`);

	for (const node of [head, add]) {
		const { dims, values } = graph.constant(node.input[1]);
		const rows = Array.from({ length: values.length / classCount }, (_, row) => row);
		node.input[1] = graph.addConstant({
			dims: dims.with(-1, kept.length),
			values: rows.flatMap((row) => kept.map((column) => values[row * classCount + column])),
		});
	}
}
