/** Sizes past which the app and the server both refuse. */
export const LIMITS = {
	uploadBytes: 20 * 1024 * 1024,
	uploadBytesAtOnce: 256 * 1024 * 1024,
	imagePixels: 100_000_000,
	jsonBytes: 256 * 1024,
	scansWaiting: 20,
	photoEdge: 1600,
	photosPerRecord: 5,
	name: 120,
	longText: 10_000,
	specs: 40,
	roomsInRange: 1000,
	passwordMin: 8,
	passwordMax: 200,
	pageSize: 200,
	idempotencyKey: 200,
};
