import { create, fromBinary, toBinary } from "@bufbuild/protobuf";
import {
	AttributeProto_AttributeType as AttributeType,
	ModelProtoSchema,
	NodeProtoSchema,
	TensorProto_DataType as DataType,
	TensorProtoSchema,
} from "onnx-buf";

/** An ONNX model opened for editing in memory. The file is never changed. */
export class Graph {
	#model;
	#constants = new Map();

	constructor(bytes) {
		this.#model = fromBinary(ModelProtoSchema, bytes);
		const { initializer, node: nodes } = this.#model.graph;
		for (const tensor of initializer) this.#constants.set(tensor.name, tensor);
		for (const node of nodes.filter(({ opType }) => opType === "Constant")) {
			this.#constants.set(node.output[0], node.attribute[0].t);
		}
	}

	nodesOf(opType) {
		return this.#model.graph.node.filter((node) => node.opType === opType);
	}

	readersOf(node) {
		return this.#model.graph.node.filter(({ input }) => input.includes(node.output[0]));
	}

	/** The nodes that follow `node` in a line without branches, if they are of these types. */
	chainAfter(node, ...opTypes) {
		const chain = [];
		for (const opType of opTypes) {
			const readers = this.readersOf(chain.at(-1) ?? node);
			if (readers.length !== 1 || readers[0].opType !== opType) return undefined;
			chain.push(readers[0]);
		}
		return chain;
	}

	/** A copy of a float constant as `{ dims, values }`, or undefined if the name is anything else. */
	constant(name) {
		const tensor = this.#constants.get(name);
		if (tensor?.dataType !== DataType.FLOAT) return undefined;
		const { rawData, floatData, dims } = tensor;
		const values = new Float32Array(rawData.length > 0 ? Uint8Array.from(rawData).buffer : floatData);
		return { dims: dims.map(Number), values };
	}

	/** The single number that a node such as Mul or Add applies, if that is what it does. */
	scalarOf(node) {
		return node.input.map((name) => this.constant(name)).find((constant) => constant?.values.length === 1)?.values[0];
	}

	/** Adds a float constant and gives its name. */
	addConstant({ dims, values }) {
		const name = `edited_${this.#constants.size}`;
		const rawData = new Uint8Array(Float32Array.from(values).buffer);
		const tensor = create(TensorProtoSchema, { name, dims: dims.map(BigInt), dataType: DataType.FLOAT, rawData });
		this.#constants.set(name, tensor);
		this.#model.graph.initializer.push(tensor);
		return name;
	}

	/** Puts new nodes, each `{ opType, input, output, floats, ints }`, where the last of the old ones stood. */
	replace(oldNodes, newNodes) {
		const { graph } = this.#model;
		const attributes = (values = {}, describe) =>
			Object.entries(values).map(([name, value]) => ({ name, ...describe(value) }));
		const made = newNodes.map(({ floats, ints, ...node }) =>
			create(NodeProtoSchema, {
				...node,
				attribute: [
					...attributes(floats, (f) => ({ type: AttributeType.FLOAT, f })),
					...attributes(ints, (i) =>
						Array.isArray(i)
							? { type: AttributeType.INTS, ints: i.map(BigInt) }
							: { type: AttributeType.INT, i: BigInt(i) },
					),
				],
			}),
		);
		graph.node = graph.node.flatMap((node) => (node === oldNodes.at(-1) ? made : oldNodes.includes(node) ? [] : node));
	}

	/** Lets the model's input have any size along one axis. */
	freeInputAxis(axis) {
		this.#model.graph.input[0].type.value.value.shape.dim[axis].value = { case: "dimParam", value: `free_${axis}` };
	}

	/** The edited model's file. Recorded shapes are dropped, as edits outdate them and the runtime works them out. */
	toBytes() {
		const { graph } = this.#model;
		graph.valueInfo = [];
		for (const output of graph.output) output.type.value.value.shape = undefined;
		return toBinary(ModelProtoSchema, this.#model);
	}
}

/** An attribute's whole numbers, such as a convolution's pads. */
export function integersOf(node, name) {
	const attribute = node.attribute.find((candidate) => candidate.name === name);
	if (!attribute) return [];
	return (attribute.type === AttributeType.INT ? [attribute.i] : attribute.ints).map(Number);
}
