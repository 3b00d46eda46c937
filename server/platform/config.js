import { resolve } from "node:path";
import envPaths from "env-paths";
import { z } from "zod";
import { SetupError } from "./errors.js";

const settings = z.object({
	HOST: z.string().default("127.0.0.1"),
	PORT: z.coerce.number().int().min(0).max(65535).default(4000),
	PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
	TRUST_PROXY: z.string().optional(),
	DATA_DIR: z.string().default(envPaths("hotel-ops", { suffix: "" }).data),
	DATABASE_URL: z.string().optional(),
	S3_URL: z.url({ protocol: /^https?$/ }).optional(),
	S3_ACCESS_KEY_ID: z.string().optional(),
	S3_SECRET_ACCESS_KEY: z.string().optional(),
	S3_REGION: z.string().default("us-east-1"),
	SECRET_KEY: z.string().optional(),
	SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
	MAIL_FROM: z.string().default("Hotel Ops <hotel-ops@localhost>"),
	// For tests only: sends the calls meant for a hotel system to a mock on this machine.
	HMS_MOCK_URL: z.url({ protocol: /^https?$/, hostname: /^(127\.0\.0\.1|localhost|\[::1\])$/ }).optional(),
	LABEL_READER: z.enum(["stand-in", "failing"]).optional(),
	LABEL_MODEL_DIR: z.string().optional(),
	LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
});

const baseUrl = (url) => url?.replace(/\/+$/, "");

/** The server's settings, from environment variables. A blank variable counts as unset. */
export function readConfig(env) {
	const given = Object.entries(env).filter(([, value]) => value?.trim());
	const { data, error } = settings.safeParse(Object.fromEntries(given));
	if (error) throw new SetupError(error.issues.map(({ path, message }) => `${path[0]}: ${message}`).join("\n"));

	return {
		host: data.HOST,
		port: data.PORT,
		publicUrl: baseUrl(data.PUBLIC_URL),
		trustProxy: data.TRUST_PROXY,
		dataDir: data.DATA_DIR === "memory" ? null : resolve(data.DATA_DIR),
		databaseUrl: data.DATABASE_URL,
		s3: data.S3_URL && {
			url: baseUrl(data.S3_URL),
			accessKeyId: data.S3_ACCESS_KEY_ID,
			secretAccessKey: data.S3_SECRET_ACCESS_KEY,
			region: data.S3_REGION,
		},
		secretKey: data.SECRET_KEY,
		smtpUrl: data.SMTP_URL,
		mailFrom: data.MAIL_FROM,
		hmsMockUrl: baseUrl(data.HMS_MOCK_URL),
		labelReader: data.LABEL_READER,
		labelModelDir: data.LABEL_MODEL_DIR,
		logLevel: data.LOG_LEVEL,
	};
}
