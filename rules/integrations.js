import { z } from "zod";
import { id, oneOf, PRESENT, requiredText, text } from "./fields.js";

const LONGEST_CREDENTIAL = 2000;

/** Credentials travel in HTTP headers, which take nothing but printable ASCII. */
const token = requiredText(LONGEST_CREDENTIAL).regex(/^[ -~]*$/, "invalid");
const password = requiredText(LONGEST_CREDENTIAL);
const digits = requiredText().regex(/^\d{1,9}$/, "digits_only");
const code = requiredText()
	.toUpperCase()
	.regex(/^[\w-]+$/, "invalid");
const uuid = requiredText().toLowerCase().pipe(id);
const address = requiredText(LONGEST_CREDENTIAL).pipe(z.url({ protocol: /^https$/, error: "not_https" }));

const plain = (schema) => ({ kind: "text", schema });
const secret = (schema) => ({ kind: "secret", schema });
const choice = (...options) => ({
	kind: "choice",
	options,
	initial: options[0],
	schema: oneOf(options).default(options[0]),
});
const flag = (initial) => ({ kind: "flag", initial, schema: z.boolean().default(initial) });
const optional = ({ kind, schema }) => ({
	kind,
	schema: text(LONGEST_CREDENTIAL)
		.nullish()
		.transform((value) => value || undefined)
		.pipe(schema.optional()),
});

/**
 * What an Admin types for each hotel management system. `needs` names the optional fields that the other answers
 * make necessary.
 */
export const PROVIDERS = {
	opera: {
		name: "Oracle OPERA Cloud",
		fields: {
			gateway_url: plain(address),
			hotel_id: plain(code),
			app_key: secret(uuid),
			client_id: plain(token),
			client_secret: secret(password),
			enterprise_id: optional(plain(code.max(8, "too_long"))),
			scope: optional(plain(token)),
			username: optional(plain(password)),
			password: optional(secret(password)),
			uses_inspected: flag(false),
		},
		needs: (given) => (given.username || given.password ? ["username", "password"] : ["enterprise_id", "scope"]),
	},
	mews: {
		name: "Mews",
		fields: {
			environment: choice("production", "demo"),
			client_token: secret(token),
			access_token: secret(token),
			enterprise_id: optional(plain(uuid)),
		},
	},
	cloudbeds: {
		name: "Cloudbeds",
		fields: { hotel_id: plain(digits), api_key: secret(token), uses_inspected: flag(false) },
	},
	apaleo: {
		name: "apaleo",
		fields: { hotel_id: plain(code), client_id: plain(token), client_secret: secret(password) },
	},
	rms: {
		name: "RMS Cloud",
		fields: {
			region: choice("australia", "usa", "europe", "china"),
			hotel_id: plain(digits),
			client_id: plain(digits),
			client_password: secret(password),
			agent_id: plain(digits),
			agent_password: secret(password),
			module_type: plain(token),
			uses_inspected: flag(true),
			turning_status_id: optional(plain(digits)),
			inspection_status_id: optional(plain(digits)),
			ready_status_id: optional(plain(digits)),
		},
		needs(given) {
			const custom = ["turning_status_id", "inspection_status_id", "ready_status_id"];
			return custom.some((name) => given[name]) ? custom : [];
		},
	},
};

export const PROVIDER_IDS = Object.keys(PROVIDERS);

export function credentialsSchema(provider) {
	const { fields, needs = () => [] } = PROVIDERS[provider];
	const shape = Object.fromEntries(Object.entries(fields).map(([name, { schema }]) => [name, schema]));
	return z.object(shape, PRESENT).superRefine((given, context) => {
		for (const name of needs(given)) {
			if (!given[name]) context.addIssue({ code: "custom", path: [name], message: "required" });
		}
	});
}

export const newIntegrationSchema = z.discriminatedUnion(
	"provider",
	PROVIDER_IDS.map((provider) =>
		z.object({ property_id: id, provider: z.literal(provider), credentials: credentialsSchema(provider) }),
	),
);

/** Changes to the mapping: for each of the provider's room ids, the id of our room, or null for none. */
export const mappingSchema = z.object({ rooms: z.record(requiredText(), id.nullable(), PRESENT) });
