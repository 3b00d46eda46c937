import { createHash, randomBytes } from "node:crypto";

export const newToken = () => randomBytes(32).toString("base64url");

/** Tokens are stored only as this hash. They are long and random, so it needs no salt. */
export const hashToken = (token) => createHash("sha256").update(token).digest("hex");
