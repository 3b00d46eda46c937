import { expect, test } from "@jest/globals";
import * as fc from "fast-check";
import { createRecordStore, listKey } from "@/stores/recordStore";

const PAGE = 3;
const OPEN = { open: true };

const compare = (a, b) => a.rank - b.rank || a.id.localeCompare(b.id);
const matches = (record, query) => record.open === query.open;

/** A store over a table in memory, paged by key as the server pages. */
function setUp(rows) {
	const table = new Map(rows.map((row) => [row.id, row]));
	const wanted = () => [...table.values()].filter((row) => matches(row, OPEN)).sort(compare);
	async function list({ cursor }) {
		const rest = wanted().filter((row) => !cursor || compare(row, cursor) > 0);
		return { items: rest.slice(0, PAGE), next_cursor: rest.length > PAGE ? rest[PAGE - 1] : null };
	}
	const store = createRecordStore({ name: "rows", service: { list }, matches, compare });
	const current = () => store.useStore.getState().lists[listKey(OPEN)];
	const shown = () => current().ids.map((id) => store.useStore.getState().records[id]);
	const save = (row) => store.put(table.set(row.id, row).get(row.id));
	return { store, wanted, current, shown, save };
}

const row = fc.record({ id: fc.constantFrom(..."abcdefghij"), rank: fc.nat(9), open: fc.boolean() });

test("any mix of saves and paging ends with the server's list", () =>
	fc.assert(
		fc.asyncProperty(
			fc.array(row, { maxLength: 20, size: "max" }),
			fc.array(fc.option(row, { freq: 3 })),
			async (rows, steps) => {
				const { store, wanted, current, shown, save } = setUp(rows);
				await store.refreshList(OPEN);
				for (const step of steps) await (step ? save(step) : store.loadMore(OPEN));
				while (current().cursor) await store.loadMore(OPEN);
				expect(shown()).toEqual(wanted());
			},
		),
		{ seed: 1, numRuns: 2000 },
	));

test("a reply older than a save does not undo it", async () => {
	const { store, shown, save } = setUp([{ id: "a", rank: 1, open: true }]);
	const loading = store.refreshList(OPEN);
	save({ id: "a", rank: 1, open: false });
	save({ id: "b", rank: 2, open: true });
	await loading;
	expect(shown()).toMatchObject([{ id: "b" }]);
});

test("a refresh keeps the pages that were showing", async () => {
	const { store, shown } = setUp([..."abcdefgh"].map((id) => ({ id, rank: 0, open: true })));
	await store.refreshList(OPEN);
	await store.loadMore(OPEN);
	await store.refreshList(OPEN);
	expect(shown()).toHaveLength(2 * PAGE);
});

test("a slow reply for a record does not undo a newer one", async () => {
	const replies = [];
	const service = { get: () => new Promise((resolve) => replies.push(resolve)) };
	const store = createRecordStore({ name: "replies", service });
	const [older, newer] = [store.refreshRecord("a"), store.refreshRecord("a")];
	replies[1]({ id: "a", status: "on_hold" });
	await newer;
	replies[0]({ id: "a", status: "open" });
	await older;
	expect(store.useStore.getState().records.a.status).toBe("on_hold");
});
