import { beforeEach, describe, expect, jest, test } from "@jest/globals";
import { Linking } from "react-native";
import { launch, pass, restart, screen, signIn, tap, type, valueOf } from "@/testing/app";
import { phone } from "@/testing/phone";
import { callsTo, loseNextReply, PROPERTY, READING, refusal, server, silence, unreachable } from "@/testing/server";

const SCAN = "POST /assets/scan";

const labelFields = () => ["Manufacturer", "Model", "Serial number"].map(valueOf);

async function scan(reader) {
	if (reader) server.routes[SCAN] = reader;
	await launch("/scan");
	await tap("Take photo");
}

beforeEach(() => signIn());

describe("a label that can be read", () => {
	test("fills the form, and is saved to the list with its photo", async () => {
		await scan(() => ({ ...READING, kind: "boiler" }));
		expect(labelFields()).toEqual(["Lochinvar", "KBN285", "H1234567"]);
		expect(valueOf("BTU/h")).toBe("285000");
		expect([...phone.files.values()]).toEqual([{ width: 1600, height: 1200 }]);

		await tap("Save");
		expect(await screen.findByRole("button", { name: /^Lochinvar boiler/ })).toBeOnTheScreen();
		expect(server.assets).toMatchObject([{ serial: "H1234567", specs: { btu: "285000" }, scan_confidence: 0.86 }]);
		expect(server.photos).toHaveLength(1);
		expect(phone.files.size).toBe(0);
	});

	test("marks a doubtful field until a candidate is tapped, and leaves an unread one empty", async () => {
		const doubts = { serial: { crop: "data:image/jpeg;base64,", alternatives: ["HI234567"] } };
		await scan(() => ({ ...READING, model: null, field_confidence: { manufacturer: 0.9, serial: 0.6 }, doubts }));
		expect(labelFields()).toEqual(["Lochinvar", "", "H1234567"]);
		expect(screen.getAllByText("Check this")).toHaveLength(1);
		expect(screen.getByLabelText("Serial number as printed on the label")).toBeOnTheScreen();

		await tap("Use HI234567");
		expect(valueOf("Serial number")).toBe("HI234567");
		expect(screen.queryByText("Check this")).toBeNull();
	});

	test("Save and scan next returns to the camera, and the same plate then links to its asset", async () => {
		await scan();
		await tap("Save and scan next");
		await tap("Take photo");
		await tap("Open that asset");
		expect(screen).toHavePathname(`/equipment/${server.assets[0].id}`);
	});

	test("the photo opens in the viewer", async () => {
		await scan();
		await tap("Enlarge photo");
		expect(screen.getByRole("button", { name: "Zoom in" })).toBeOnTheScreen();
	});
});

describe("a label that cannot be read", () => {
	test.each([
		["an error", () => refusal(500, "reader_failed"), /The label reader failed/],
		["no connection", unreachable, /Server not reached/],
		["30 s of silence", silence, /no answer in 30 seconds/],
		["glare", () => refusal(422, "unreadable_label", { hint: "glare" }), /less glare/],
		["a full queue", () => refusal(429, "reader_busy"), /Too many scans/],
	])("%s opens the empty form with the photo and the cause", async (_, reader, cause) => {
		await scan(reader);
		await pass(30_000);
		expect(screen.getByText("Couldn't read label")).toBeOnTheScreen();
		expect(screen.getByText(cause)).toBeOnTheScreen();
		expect(screen.getByLabelText("Photo of the label")).toBeOnTheScreen();
		expect(labelFields()).toEqual(["", "", ""]);
	});

	test("Try again and a retake fill only what the user has left alone", async () => {
		await scan(unreachable);
		await type("Model", "MINE");
		server.routes[SCAN] = () => READING;
		await tap("Try again");
		expect(labelFields()).toEqual(["Lochinvar", "MINE", "H1234567"]);

		server.routes[SCAN] = () => ({ ...READING, serial: "H7654321" });
		await tap("Retake");
		await tap("Take photo");
		expect(labelFields()).toEqual(["Lochinvar", "MINE", "H7654321"]);
		expect(phone.files.size).toBe(1);
	});

	test("a late reading does not overwrite typing", async () => {
		let finish;
		await scan(() => new Promise((resolve) => (finish = resolve)));
		await tap("Start typing");
		await type("Serial number", "MINE");
		finish(READING);
		await pass();
		expect(labelFields()).toEqual(["Lochinvar", "KBN285", "MINE"]);
	});

	test("Cancel aborts the request and returns to the camera", async () => {
		await scan(silence);
		expect(screen.getByText("Reading label…")).toBeOnTheScreen();
		await tap("Cancel");
		expect(callsTo(SCAN)[0].signal.aborted).toBe(true);
		expect(screen.getByRole("button", { name: "Take photo" })).toBeOnTheScreen();
	});
});

describe("the draft", () => {
	test.each(["POST /assets", "POST /photos"])(
		"makes one asset and one photo when the reply to %s is lost",
		async (route) => {
			await scan();
			await type("Location", "Roof");
			loseNextReply(route);
			await tap("Save");
			await restart("/equipment");
			expect(screen.queryByText(/Finish your scan|Pending/)).toBeNull();
			expect(callsTo(route)).toHaveLength(2);
			expect(server.assets).toMatchObject([{ property_id: PROPERTY.id, location: "Roof" }]);
			expect(server.photos).toHaveLength(1);
		},
	);

	test("survives a restart in the middle of a reading", async () => {
		await scan(silence);
		await restart("/equipment");
		await tap("Finish your scan");
		server.routes[SCAN] = () => READING;
		await tap("Try again");
		expect(valueOf("Model")).toBe("KBN285");
	});

	test("stays, with its photo, when the server refuses it at once", async () => {
		server.routes["POST /assets"] = () => refusal(403, "not_allowed");
		await scan();
		await tap("Save");
		expect(screen.getByText("Not allowed")).toBeOnTheScreen();
		await restart("/scan");
		expect(valueOf("Model")).toBe("KBN285");
		expect(phone.files.size).toBe(1);
	});

	test("is saved without a file that the server will never take", async () => {
		server.routes["POST /photos"] = () => refusal(400, "image_damaged");
		await scan();
		await tap("Save");
		expect(screen.getByText(/^Not saved: Photo of/)).toBeOnTheScreen();
		expect(screen.getByText(/The image is damaged/)).toBeOnTheScreen();
		expect(server.assets).toHaveLength(1);
	});
});

describe("the camera", () => {
	test("when denied, is explained, with the settings and the library", async () => {
		const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
		phone.cameraAllowed = false;
		await launch("/scan");
		await tap("Open settings");
		expect(openSettings).toHaveBeenCalled();
		await tap("Choose from library");
		expect(valueOf("Model")).toBe("KBN285");
	});

	test("shoots again if it was not ready", async () => {
		phone.failedShots = 1;
		await scan();
		expect(await screen.findByDisplayValue("KBN285")).toBeOnTheScreen();
	});

	test("has a torch, and turns off when its tab is left", async () => {
		await launch("/scan");
		await tap("Torch", "switch");
		expect(screen.getByTestId("camera").props.enableTorch).toBe(true);
		await tap("Assets", "tab");
		expect(screen.queryByTestId("camera", { includeHiddenElements: true })).toBeNull();
	});
});
