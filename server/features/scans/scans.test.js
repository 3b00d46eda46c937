import { describe, expect, test } from "vitest";
import { drawBoilerPlate } from "../../../bench/plates/index.js";
import { LIMITS } from "../../../rules/limits.js";
import { photoForm } from "../../testing/client.js";
import { plainImage, smallJpeg } from "../../testing/images.js";
import { useServer } from "../../testing/server.js";

const scan = (user, photo) => user.call("POST", "/assets/scan", photoForm(photo));

describe("with the real model", async () => {
	const server = useServer({ LABEL_READER: "" });
	const { photo, truth } = await drawBoilerPlate();

	test("a plate is read, with no property needed", async () => {
		const { body } = await scan(await server.signUp(), photo);
		expect(body).toMatchObject({
			manufacturer: truth.manufacturer,
			model: truth.model,
			serial: truth.serial,
			kind: "boiler",
		});
		expect(Object.keys(body.field_confidence)).toEqual(["manufacturer", "model", "serial"]);
	});

	test("a wall is 422 with a hint, and a text file is 415", async () => {
		const admin = await server.signUp();
		expect(await scan(admin, await plainImage(800, 600).jpeg().toBuffer())).toMatchObject({
			status: 422,
			body: { code: "unreadable_label", hint: expect.any(String) },
		});
		expect((await scan(admin, Buffer.from("not a photo"))).status).toBe(415);
	});

	test("a full queue gives 429 while the rest of the API answers", async () => {
		const admin = await server.signUp();
		const hangUp = new AbortController();
		const request = { method: "POST", headers: { authorization: `Bearer ${admin.token}` }, signal: hangUp.signal };
		const statuses = [];
		const scans = Array.from({ length: LIMITS.scansWaiting * 3 }, () =>
			fetch(`${server.url}/assets/scan`, { ...request, body: photoForm(photo) }).then(({ status }) =>
				statuses.push(status),
			),
		);
		await expect.poll(() => statuses).toContain(429);
		expect((await admin.call("GET", "/me")).status).toBe(200);

		// Callers who hang up leave the queue.
		hangUp.abort();
		await Promise.allSettled(scans);
		await admin.get("/me");
		expect((await scan(admin, photo)).status).toBe(200);
	});
});

describe("with the stand-in", () => {
	const server = useServer({ LABEL_READER: "stand-in" });

	test("the fixed record comes back, to those who may scan", async () => {
		const { property } = await server.openHotel();
		expect((await scan(await server.hire(property, "technician"), smallJpeg)).body).toEqual({
			manufacturer: "Lochinvar",
			model: "KBN285",
			serial: "H1234567",
			specs: { btu: "285000" },
			confidence: 0.86,
		});
		expect((await scan(await server.hire(property, "housekeeper"), smallJpeg)).status).toBe(403);
		expect((await scan(server.anonymous, smallJpeg)).status).toBe(401);
	});
});

describe("with the failing stand-in", () => {
	const server = useServer({ LABEL_READER: "failing", LOG_LEVEL: "silent" });

	test("a scan is a 500", async () => {
		expect(await scan(await server.signUp(), smallJpeg)).toMatchObject({
			status: 500,
			body: { code: "reader_failed" },
		});
	});
});
