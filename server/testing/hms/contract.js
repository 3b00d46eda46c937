import Ajv from "ajv";
import addFormats from "ajv-formats";

const escapePointer = (key) => encodeURIComponent(String(key).replaceAll("~", "~0").replaceAll("/", "~1"));

/** Holds calls and replies to one OpenAPI 3.0 document. */
export function createContract(document) {
	// Queries, headers and forms carry everything as text, so those are coerced. JSON is taken as it is.
	const [exact, coercing] = [false, "array"].map((coerceTypes) =>
		addFormats(new Ajv({ strict: false, allErrors: true, coerceTypes })).addSchema(document, "api"),
	);
	const basePath = /^https:\/\/[^/]+(.*)/.exec(document.servers[0].url)[1];

	/** A part of the document and the pointer to it, with any reference followed. */
	function locate(keys) {
		const node = keys.reduce((parent, key) => parent?.[key], document);
		return node?.$ref ? locate(node.$ref.split("/").slice(1)) : { node, keys };
	}

	function violations(ajv, keys, value, label) {
		const validate = ajv.getSchema(`api#/${[...keys, "schema"].map(escapePointer).join("/")}`);
		return validate(structuredClone(value)) ? [] : [ajv.errorsText(validate.errors, { dataVar: label })];
	}

	function findOperation({ method, path }) {
		for (const [template, operations] of Object.entries(document.paths)) {
			const match = new RegExp(`^${basePath}${template.replace(/{(\w+)}/g, "(?<$1>[^/]+)")}$`).exec(path);
			const verb = method.toLowerCase();
			if (match && operations[verb]) return { ...locate(["paths", template, verb]), params: match.groups };
		}
	}

	function checkParameters(operation, { query, headers }) {
		const declared = (operation.node.parameters ?? []).map((_, index) =>
			locate([...operation.keys, "parameters", index]),
		);
		const problems = declared.flatMap(({ node: { name, in: place, required }, keys }) => {
			const value = { path: operation.params?.[name], query: query[name], header: headers[name.toLowerCase()] }[place];
			if (value === undefined) return required ? [`${place} ${name} is missing`] : [];
			return violations(coercing, keys, value, `${place} ${name}`);
		});
		const unknown = Object.keys(query).filter((name) => !declared.some(({ node }) => node.name === name));
		return [...problems, ...unknown.map((name) => `query ${name} is not declared`)];
	}

	function checkBody(operation, { body, headers }) {
		const { node, keys } = locate([...operation.keys, "requestBody"]);
		if (body === undefined) return node ? ["the body is missing"] : [];
		const type = headers["content-type"];
		if (!node?.content[type]) return [`a body of type ${type} is not declared`];
		return violations(type.includes("json") ? exact : coercing, [...keys, "content", type], body, "body");
	}

	function checkReply(operation, { status, body }) {
		const { node, keys } = locate([...operation.keys, "responses", status]);
		if (!node) return [`status ${status} is not declared`];
		const type = Object.keys(node.content ?? {}).find((name) => name.includes("json"));
		// Where no body is described, there is nothing to hold one to.
		return type ? violations(exact, [...keys, "content", type], body, "reply") : [];
	}

	/** Gives `{ operation, problems }`, with no `operation` if the document does not cover the call. */
	return function check({ call, reply }) {
		const operation = findOperation(call);
		if (!operation) return { problems: [] };
		return {
			operation: `${call.method} ${operation.keys[1]}`,
			problems: [...checkParameters(operation, call), ...checkBody(operation, call), ...checkReply(operation, reply)],
		};
	};
}
