import fc from "fast-check";
import { expect, test } from "vitest";
import { decide, timeOfChange } from "./decide.js";

const CLEANING = ["turning", "inspection", "ready"];
const READS = { Dirty: "turning", Pickup: "turning", Clean: "inspection", Inspected: "ready" };
const WRITES = { turning: "Dirty", inspection: "Clean", ready: "Inspected" };
const DIALECTS = [
	{ reads: READS, writes: WRITES },
	{ reads: { ...READS, Clean: "ready" }, writes: { turning: "Dirty", inspection: "Dirty", ready: "Clean" } },
];

const condition = fc.constantFrom(...Object.keys(READS), "OutOfOrder", "Unheard of");
const time = fc.integer({ min: 1, max: 3 });

const remoteIn = (state, { reads, writes } = DIALECTS[0]) => ({
	blocked: state.condition === "OutOfOrder",
	status: reads[state.condition] ?? null,
	writes,
	...state,
});
const state = fc.record({ occupied: fc.boolean(), condition });
const remotes = fc.tuple(state, fc.constantFrom(...DIALECTS)).map((parts) => remoteIn(...parts));
const rooms = fc
	.record({
		status: fc.constantFrom("occupied", ...CLEANING),
		seen: fc.option(state),
		sent: fc.option(condition, { freq: 2 }),
		waiting: fc.option(time, { freq: 2 }),
	})
	.filter(({ status, waiting }) => status !== "occupied" || waiting === null);

/** Checks `claim(decision, room, remote)` for every case that `applies`. */
function whenever(applies, claim) {
	const cases = fc.tuple(rooms, remotes, time).filter(([room, remote]) => applies(room, remote));
	const holds = fc.property(
		cases,
		([room, remote, at]) =>
			void claim(
				decide(room, remote, () => at),
				room,
				remote,
			),
	);
	fc.assert(holds, { seed: 7, numRuns: 1000 });
}
const always = () => true;

test("a check-in always applies, and discards and logs a waiting write", () =>
	whenever(
		(room, remote) => remote.occupied && !room.seen?.occupied,
		({ moveTo, write, conflict }, room) => {
			expect(moveTo ?? room.status).toBe("occupied");
			expect([write, conflict?.reason]).toEqual(room.waiting ? ["drop", "check_in"] : [null, undefined]);
		},
	));

test("a check-out always applies, and gives Turning unless the room has been cleaned since", () =>
	whenever(
		(room, remote) => room.seen?.occupied && !remote.occupied && remote.status,
		({ moveTo }, room, remote) =>
			expect(moveTo ?? room.status).toBe(remote.condition === room.seen.condition ? "turning" : remote.status),
	));

test("only a change of occupancy moves a room into or out of Occupied", () =>
	whenever(
		(room, remote) => room.seen?.occupied === remote.occupied,
		({ moveTo }, room) => expect((moveTo ?? room.status) === "occupied").toBe(room.status === "occupied"),
	));

test("nothing is sent to a room with a guest, out of order, or about to be moved", () =>
	whenever(always, ({ write, moveTo }, _room, remote) => {
		if (remote.occupied || remote.blocked || moveTo) expect(write).not.toBe("send");
	}));

test("a waiting write is dropped only if the provider has it already, or its loss is logged", () =>
	whenever(always, ({ write, conflict }, room, remote) => {
		if (write === "drop" && remote.writes[room.status] !== remote.condition) expect(conflict.winner).toBe("hms");
	}));

test("reading the same state again changes nothing", () =>
	whenever(always, ({ moveTo, seen, write }, room, remote) => {
		const after = { status: moveTo ?? room.status, seen, sent: null, waiting: write === "drop" ? null : room.waiting };
		expect(decide(after, remote, () => 9)).toMatchObject({ moveTo: null, conflict: null, seen });
	}));

test("our own echo changes nothing", () =>
	whenever(
		(room, remote) => room.seen?.occupied === false && !remote.occupied && room.sent === remote.condition,
		(decision) => expect(decision).toMatchObject({ moveTo: null, conflict: null }),
	));

test.each([
	["Dirty", 3, "hms", "later"],
	["Dirty", 1, "app", "later"],
	["Dirty", 2, "hms", "dirtier"],
	["Inspected", 2, "app", "dirtier"],
])("Inspection at time 2 against %s at time %i goes to %s", (changedTo, at, winner, reason) => {
	const room = { status: "inspection", seen: { occupied: false, condition: "Pickup" }, sent: null, waiting: 2 };
	expect(decide(room, remoteIn({ occupied: false, condition: changedTo }), () => at)).toMatchObject({
		conflict: { winner, reason },
		write: winner === "app" ? "send" : "drop",
	});
});

test("a provider's time counts only between the last read and this one", () => {
	const reads = { lastReadAt: 10, readAt: 20 };
	expect([15, 10, 25, NaN, null].map((at) => timeOfChange(at, reads))).toEqual([15, 20, 20, 20, 20]);
});
