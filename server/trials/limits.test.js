/** Each limit, just under and just over, against a server process whose memory is capped. */
import { once } from "node:events";
import { existsSync } from "node:fs";
import { readFile } from "node:fs/promises";
import { request } from "node:http";
import { expect, test } from "vitest";
import { drawBoilerPlate } from "../../bench/plates/index.js";
import { openHotel, photoForm } from "../testing/client.js";
import { ON_POSTGRES } from "../testing/database.js";
import { plainImage, smallJpeg } from "../testing/images.js";
import { newInstall, runCommand } from "../testing/process.js";

const MB = 1024 * 1024;
const HEAP_MB = 256;
/** The embedded database lives in the server's own process. */
const RESIDENT_MB = ON_POSTGRES ? 900 : 1400;
/** Many times what any of these takes, so that only runaway work reaches it. */
const TIME_CAP = { timeout: 240_000 };

async function peakMegabytes(pid) {
	const status = await readFile(`/proc/${pid}/status`, "utf8");
	return Number(/VmHWM:\s*(\d+)/.exec(status)[1]) / 1024;
}

/** Runs `attempt` at a new hotel, and then checks that the server still answers and kept within its memory. */
function trial(name, attempt, env = {}) {
	test(name, TIME_CAP, async ({ annotate }) => {
		const server = runCommand({ ...(await newInstall()), NODE_OPTIONS: `--max-old-space-size=${HEAP_MB}`, ...env });
		const url = await server.ready;
		const { admin, property } = await openHotel(url);
		await attempt({
			url,
			admin,
			property_id: property.id,
			/** Gives the error's code, or "ok". */
			post: (path, body) => admin.call("POST", path, body).then((reply) => reply.body.code ?? "ok"),
			asset_id: (await admin.post("/assets", { property_id: property.id, name: "Boiler" })).id,
		});

		expect((await admin.call("GET", "/me")).status).toBe(200);
		if (!existsSync("/proc/self/status")) return;
		const peak = await peakMegabytes(server.pid);
		await annotate(`Peak resident memory: ${Math.round(peak)} MB`);
		expect(peak).toBeLessThan(RESIDENT_MB);
	});
}

/** A decoder ignores what follows a JPEG's end. */
const jpegOf = (bytes) => Buffer.concat([smallJpeg], bytes);
const atOnce = (count, send) => Promise.all(Array.from({ length: count }, send));

/** Sends the start of an upload that claims to have this many bytes, and no more of it. */
function beginUpload(url, { token }, bytes) {
	const form = { "content-type": "multipart/form-data; boundary=b", "content-length": bytes };
	const upload = request(`${url}/photos/preview`, {
		method: "POST",
		headers: { authorization: `Bearer ${token}`, ...form },
	});
	upload.on("error", () => {});
	upload.write('--b\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\nstart');
	return upload;
}

trial("a JSON body of 256 KB, and 10,000 characters of text", async ({ admin, post, property_id }) => {
	const order = { property_id, title: "Leak" };
	const bodyOf = (bytes) => ({ ...order, filler: "x".repeat(bytes - JSON.stringify({ ...order, filler: "" }).length) });
	expect(await post("/work-orders", bodyOf(256 * 1024))).toBe("ok");
	expect(await post("/work-orders", bodyOf(256 * 1024 + 1))).toBe("too_large");

	const comments = `/work-orders/${(await admin.post("/work-orders", order)).id}/comments`;
	expect(await post("/work-orders", { ...order, description: "é".repeat(10_000) })).toBe("ok");
	expect(await post("/work-orders", { ...order, description: "é".repeat(10_001) })).toBe("invalid_input");
	expect(await post(comments, { body: "é".repeat(10_000) })).toBe("ok");
	expect(await post(comments, { body: "é".repeat(10_001) })).toBe("invalid_input");
});

trial("1,000 rooms in a range", async ({ admin, post, property_id }) => {
	const rangeTo = (to) => post("/rooms/range", { property_id, from: "1", to, floor: 1 });
	expect(await rangeTo("1001")).toBe("invalid_input");
	expect(await rangeTo("9".repeat(20))).toBe("invalid_input");
	expect(await rangeTo("1000")).toBe("ok");
	expect((await admin.get("/rooms")).items).toHaveLength(1000);
});

trial("an upload of 20 MB", async ({ url, admin, post, asset_id }) => {
	for (const path of ["/photos", "/assets/scan"]) {
		expect(await post(path, photoForm(jpegOf(20 * MB), { asset_id }))).toBe("ok");
		expect(await post(path, photoForm(jpegOf(20 * MB + 1), { asset_id }))).toBe("too_large");
	}
	const huge = beginUpload(url, admin, 5000 * MB);
	const [{ statusCode }] = await once(huge, "response");
	huge.destroy();
	expect(statusCode).toBe(413);
});

trial("many of the largest uploads at once are taken or told to wait", async ({ admin, post, asset_id }) => {
	const form = photoForm(jpegOf(20 * MB), { asset_id });
	const outcomes = await atOnce(40, () => post("/photos", form));
	const taken = outcomes.filter((outcome) => outcome !== "too_many_requests");
	expect(new Set(taken)).toEqual(new Set(["ok"]));
	expect((await admin.get(`/assets/${asset_id}`)).photo_ids).toHaveLength(taken.length);
});

trial("uploads that are cut off give their room back", async ({ url, admin, post }) => {
	const form = photoForm(jpegOf(20 * MB));
	const stalled = Array.from({ length: 20 }, () => beginUpload(url, admin, 20 * MB));
	const [refusal] = await Promise.any(stalled.map((upload) => once(upload, "response")));
	expect(refusal.statusCode).toBe(429);
	expect(await post("/photos/preview", photoForm(smallJpeg))).toBe("ok");
	for (const upload of stalled) upload.destroy();
	await expect.poll(() => post("/photos/preview", form)).toBe("ok");
});

trial("100 megapixels, several at once, in the forms that are decoded whole", async ({ post, asset_id }) => {
	const upload = (photo) => post("/photos", photoForm(photo, { asset_id }));
	expect(await upload(await plainImage(10_001, 10_000).jpeg().toBuffer())).toBe("image_too_large");
	for (const format of ["jpeg", "png"]) {
		const photo = await plainImage(10_000, 10_000).toFormat(format, { progressive: true }).toBuffer();
		expect(await atOnce(4, () => upload(photo))).toEqual(Array(4).fill("ok"));
	}
});

trial(
	"20 scans waiting",
	async ({ post }) => {
		const form = photoForm((await drawBoilerPlate()).photo);
		const scans = (count) => atOnce(count, () => post("/assets/scan", form));
		// One is read while twenty wait.
		expect(new Set(await scans(21))).toEqual(new Set(["ok"]));
		expect(new Set(await scans(40))).toEqual(new Set(["ok", "reader_busy"]));
	},
	{ LABEL_READER: "" },
);
