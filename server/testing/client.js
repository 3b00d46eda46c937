import { randomUUID } from "node:crypto";

export const PASSWORD = "correct horse battery";

export const newEmail = () => `${randomUUID()}@example.com`;

/** A multipart form with these fields, and then the file `photo`. */
export function photoForm(photo, fields = {}) {
	const form = new FormData();
	for (const [name, value] of Object.entries(fields)) form.append(name, value);
	form.append("photo", new Blob([photo], { type: "image/jpeg" }), "photo.jpg");
	return form;
}

/**
 * Calls a server over HTTP. `call` gives `{ status, headers, body }` whatever the status; `get`, `post`, `patch`, `put`
 * and `delete` give the body, and throw on a refusal.
 */
export function apiClient(url, token) {
	async function call(method, path, body, headers = {}) {
		const isJson = body !== undefined && !(body instanceof FormData);
		const response = await fetch(url + path, {
			method,
			headers: {
				...(token && { authorization: `Bearer ${token}` }),
				...(isJson && { "content-type": "application/json" }),
				...headers,
			},
			body: isJson ? JSON.stringify(body) : body,
		});
		const bytes = Buffer.from(await response.arrayBuffer());
		const gaveJson = response.headers.get("content-type")?.includes("json");
		return { status: response.status, headers: response.headers, body: gaveJson ? JSON.parse(bytes) : bytes };
	}

	const expectingSuccess = (method) => async (path, body, headers) => {
		const reply = await call(method, path, body, headers);
		if (reply.status >= 400) throw new Error(`${method} ${path} gave ${reply.status}: ${JSON.stringify(reply.body)}`);
		return reply.body;
	};
	const verbs = ["get", "post", "patch", "put", "delete"].map((verb) => [verb, expectingSuccess(verb.toUpperCase())]);
	return { token, call, ...Object.fromEntries(verbs) };
}

/** A client for whoever holds this token, with their `email`, `userId`, `memberId` and `orgId`. */
export async function signedInClient(url, token) {
	const client = apiClient(url, token);
	const { id, email, members } = await client.get("/me");
	return { ...client, email, userId: id, memberId: members[0]?.id, orgId: members[0]?.org_id };
}

/** Signs up the Admin of a new organisation. */
export async function signUp(url, fields = {}) {
	const account = {
		email: newEmail(),
		password: PASSWORD,
		name: "Admin",
		organisation_name: "Harbour Hotels",
		...fields,
	};
	const { token } = await apiClient(url).post("/auth/signup", account);
	return signedInClient(url, token);
}

/** A new organisation with one property, as `{ admin, property }`. */
export async function openHotel(url, fields = {}) {
	const admin = await signUp(url);
	const property = await admin.post("/properties", { name: "Harbour Inn", time_zone: "Europe/Paris", ...fields });
	return { admin, property };
}
