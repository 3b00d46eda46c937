import { expect, test } from "vitest";
import { useServer } from "../../testing/server.js";

const server = useServer();

test("/health names the app", async () => {
	expect(await server.anonymous.get("/health")).toMatchObject({ app: "hotel-ops" });
});

test("/openapi.json is made from the routes", async () => {
	const { paths } = await server.anonymous.get("/openapi.json");
	expect(paths["/assets"].post.requestBody.content["application/json"].schema.required).toContain("name");
	expect(Object.keys(paths["/assets/scan"].post.requestBody.content)).toEqual(["multipart/form-data"]);
});

test("/ leads to the web app, whose screens all serve its page", async () => {
	expect((await server.anonymous.get("/")).toString()).toContain('id="root"');
	expect((await server.anonymous.get("/app/assets/some-id")).toString()).toContain('id="root"');
	expect((await server.anonymous.call("GET", "/app/missing.js")).status).toBe(404);
});

test("every failure is a code and a message", async () => {
	const post = (body) =>
		fetch(`${server.url}/auth/login`, { method: "POST", headers: { "content-type": "application/json" }, body });
	const replies = await Promise.all([
		post("{not json"),
		post(""),
		post(JSON.stringify({ email: "x".repeat(300_000) })),
		fetch(`${server.url}/nowhere`),
		fetch(`${server.url}/assets/%E0%A4%A`),
	]);
	expect(await Promise.all(replies.map(async (reply) => [reply.status, await reply.json()]))).toEqual([
		[400, { code: "invalid_input", message: expect.stringContaining("JSON") }],
		[400, expect.objectContaining({ code: "invalid_input", message: "The input is not valid" })],
		[413, { code: "too_large", message: expect.stringContaining("256 KB") }],
		[404, { code: "not_found", message: "Not found" }],
		[400, { code: "invalid_input", message: expect.any(String) }],
	]);
});
