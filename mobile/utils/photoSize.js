import { LIMITS } from "@rules/limits";

export const JPEG_QUALITY = 0.9;

/** The size at which a photo is sent: its longer edge within the limit, and never enlarged. */
export function fitPhoto({ width, height }) {
	const scale = Math.min(1, LIMITS.photoEdge / Math.max(width, height));
	return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
