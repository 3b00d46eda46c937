import { beforeEach, expect, test } from "@jest/globals";
import { launch, pass, screen, signIn, tap, type, valueOf } from "@/testing/app";
import { callsTo, loseNextReply, refusal, server } from "@/testing/server";

beforeEach(async () => {
	server.assets.push({ id: "id-1", property_id: "harbour", name: "Pool pump", model: "P1", specs: { rpm: "2900" } });
	await signIn();
	await launch("/equipment");
});

test("an asset added by hand is saved once, though the reply is lost", async () => {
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
	await pass(1000);

	expect(screen.getByRole("button", { name: "Lift" })).toBeOnTheScreen();
	expect(server.assets).toMatchObject([{ name: "Pool pump" }, { name: "Lift", specs: { Persons: "8" } }]);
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
