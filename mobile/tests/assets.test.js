import { beforeEach, expect, test } from "@jest/globals";
import { launch, screen, signIn, tap, type, valueOf } from "@/testing/app";
import { callsTo, loseNextReply, refusal, server } from "@/testing/server";

beforeEach(async () => {
	server.assets.push({ id: "id-1", property_id: "harbour", name: "Pool pump", model: "P1", specs: { rpm: "2900" } });
	await signIn();
	await launch();
});

test("an asset added by hand is saved once, with the edits made between tries", async () => {
	await tap("Add asset");
	await tap("Save");
	expect(screen.getByText("This is required")).toBeOnTheScreen();

	await type("Name", "Lift");
	await tap("Add specification");
	await tap("Something else");
	await type("Value", "8");
	await type("Specification name", "Persons");
	loseNextReply("POST /assets");
	await tap("Save");
	await type("Name", "Lift 2");
	await tap("Save");

	expect(screen.getByText("Lift 2")).toBeOnTheScreen();
	expect(server.assets).toMatchObject([{ name: "Pool pump" }, { name: "Lift 2", specs: { Persons: "8" } }]);
});

test("an edit sends only the fields that changed", async () => {
	await tap(/^Pool pump/);
	await tap("Edit");
	await type("Location", "Basement");
	await tap("Save");
	expect(callsTo("PATCH /assets/:id").map((call) => call.body)).toEqual([{ location: "Basement" }]);
	expect(screen.getByText("Basement")).toBeOnTheScreen();
});

test("the server's field error appears in the form, which keeps its text", async () => {
	server.routes["POST /assets"] = () =>
		refusal(400, "invalid_input", { fields: [{ field: "name", code: "too_long", limit: 3 }] });
	await tap("Add asset");
	await type("Name", "Lift");
	await tap("Save");
	expect(screen.getByText("Use at most 3 characters")).toBeOnTheScreen();
	expect(valueOf("Name")).toBe("Lift");
});

test("leaving a form with typed text asks first", async () => {
	await tap("Add asset");
	await type("Name", "Lift");
	await tap("Back");
	await tap("Keep editing");
	expect(valueOf("Name")).toBe("Lift");
	await tap("Back");
	await tap("Discard");
	expect(screen).toHavePathname("/equipment");
});
