import { beforeEach, expect, test } from "@jest/globals";
import { launch, screen, signIn, tap, type, valueOf } from "@/testing/app";
import { callsTo, loseNextReply, server } from "@/testing/server";

const SAVE = "POST /assets/:id/readings";

beforeEach(async () => {
	const hour_meter_at = new Date(Date.now() - 100.5 * 3_600_000).toISOString();
	const asset = { id: "id-1", property_id: "harbour", name: "Boiler", specs: {}, hour_meter: 1000, hour_meter_at };
	server.assets.push(asset);
	server.routes[SAVE] = ({ body }) => ({ ...Object.assign(asset, { hour_meter: body.hours }), photo_ids: [] });
	await signIn();
	await launch("/equipment/id-1");
	await tap("Add reading");
});

test("a jump larger than the time passed can be corrected before anything is sent", async () => {
	await type("Hours on the meter", "10,500");
	await tap("Save");
	expect(screen.getByText(/It adds 9,500 h, but only 100 h have passed/)).toBeOnTheScreen();
	await tap("Correct it");
	await type("Hours on the meter", "1,050");
	await tap("Save");
	expect(callsTo(SAVE).map((call) => call.body)).toEqual([{ hours: 1050, meter_replaced: false }]);
	expect(screen.getByText("1,050 h")).toBeOnTheScreen();
});

test("after a lost reply, the same reading is sent as a repeat and a corrected one as new", async () => {
	await type("Hours on the meter", "1050");
	for (let tries = 0; tries < 2; tries += 1) {
		loseNextReply(SAVE);
		await tap("Save");
	}
	expect(valueOf("Hours on the meter")).toBe("1050");
	await type("Hours on the meter", "1060");
	await tap("Save");

	const [first, repeat, corrected] = callsTo(SAVE).map((call) => call.key);
	expect(repeat).toBe(first);
	expect(corrected).not.toBe(first);
});
