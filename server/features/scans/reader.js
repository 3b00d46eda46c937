import { createLabelReader } from "../../labels/index.js";
import { AppError } from "../../platform/errors.js";

/** Stand-ins for trying the screens without the model. Neither looks at the photo. */
const STAND_INS = {
	"stand-in": async () => ({
		manufacturer: "Lochinvar",
		model: "KBN285",
		serial: "H1234567",
		specs: { btu: "285000" },
		confidence: 0.86,
	}),
	failing: () => Promise.reject(new AppError("reader_failed")),
};

/** The real reader, unless LABEL_READER names a stand-in. */
export function openLabelReader({ labelReader, labelModelDir }) {
	return labelReader ? { read: STAND_INS[labelReader], close() {} } : createLabelReader({ modelDir: labelModelDir });
}
