import fc from "fast-check";
import { expect, test } from "vitest";
import { ERRORS } from "../rules/errors.js";
import { BAD_BODIES, BAD_HEADERS, badValues } from "./testing/bad-values.js";
import { useMockedServer } from "./testing/hms/use-mock.js";
import { addressOf, operationsOf, SAMPLE_CALLS, sendCall } from "./testing/sample-calls.js";
import { sampleHotel } from "./testing/sample-hotel.js";

const MIXES_A_ROUTE = 15;

const { server, mock } = await useMockedServer();

/** The fields of an object's schema, and of the objects in it, each as `{ path, schema }`. */
function fieldsIn(schema, path) {
	const options = schema.oneOf ?? schema.anyOf ?? [schema];
	const properties = Object.assign({}, ...options.map((option) => option.properties));
	return Object.entries(properties).flatMap(([name, field]) => [
		{ path: [...path, name], schema: field },
		...fieldsIn(field, [...path, name]),
	]);
}

function fieldsOf({ parameters = [], requestBody }) {
	const bodies = Object.values(requestBody?.content ?? {});
	return [
		...parameters.map(({ in: place, name, schema }) => ({ path: [place === "path" ? "params" : place, name], schema })),
		...bodies.flatMap(({ schema }) => fieldsIn(schema, ["body"])),
	];
}

const withValue = (object, [key, ...rest], value) => ({
	...object,
	[key]: rest.length > 0 ? withValue(object?.[key], rest, value) : value,
});

/** Lists of `{ path, value }`: every bad value of every field by itself, then seeded mixes with generated values. */
function spoilings(operation, realIds) {
	const fields = fieldsOf(operation);
	if (fields.length === 0) return [];
	const singles = fields.flatMap(({ path, schema }) =>
		[undefined, ...badValues(path.at(-1), schema, realIds)].map((value) => ({ path, value })),
	);
	const generated = fc.record({
		path: fc.constantFrom(...fields.map(({ path }) => path)),
		value: fc.oneof(fc.string({ unit: "binary" }), fc.double(), fc.jsonValue({ maxDepth: 2 })),
	});
	const mix = fc.array(fc.oneof(fc.constantFrom(...singles), generated), { minLength: 1, maxLength: 3 });
	return [...singles.map((single) => [single]), ...fc.sample(mix, { seed: 1, numRuns: MIXES_A_ROUTE })];
}

async function sendRaw({ token }, route, call, [type, body]) {
	const [method, path] = addressOf(route, call);
	const headers = { authorization: `Bearer ${token}`, "content-type": type };
	const response = await fetch(server.url + path, { method, headers, body });
	return { status: response.status, body: await response.json().catch(() => null) };
}

/** Every bad way to call a route, as `[what is sent, a function of the caller and a good call that sends it]`. */
function trialsOf(route, operation, realIds) {
	const spoil = (call, changes) => changes.reduce((spoilt, { path, value }) => withValue(spoilt, path, value), call);
	const bodies = route.startsWith("GET") ? [] : BAD_BODIES;
	return [
		...spoilings(operation, realIds).map((sent) => [sent, (who, call) => sendCall(who, route, spoil(call, sent))]),
		...BAD_HEADERS.map((sent) => [sent, (who, call) => sendCall(who, route, call, sent)]),
		...bodies.map((sent) => [sent, (who, call) => sendRaw(who, route, call, sent)]),
	];
}

const isClearRefusal = ({ status, body }) =>
	status < 500 && ERRORS[body?.code]?.[0] === status && body.message?.length > 0;

test.each(Object.keys(SAMPLE_CALLS))("%s", async (route) => {
	const hotel = await sampleHotel(server, mock);
	const { property_id, room, asset, order } = hotel.recordsFor();
	const realIds = [(await room()).id, (await asset()).id, (await order()).id, property_id, hotel.admin.memberId];

	const faults = [];
	let caller, call;
	for (const [sent, send] of trialsOf(route, (await operationsOf(server))[route], realIds)) {
		caller ??= await server.hire(hotel.property, "admin");
		call ??= await SAMPLE_CALLS[route](hotel.recordsFor(caller));
		const reply = await send(caller, call);
		if (reply.status >= 400 && !isClearRefusal(reply)) {
			faults.push(`${JSON.stringify(sent).slice(0, 150)} gave ${reply.status} ${JSON.stringify(reply.body)}`);
		}
		// A write that went through may have used up its record, or the caller's own account.
		if (reply.status < 400 && !route.startsWith("GET")) call = null;
		if (!call && /logout|\/me/.test(route)) caller = null;
	}
	expect(faults).toEqual([]);
});
