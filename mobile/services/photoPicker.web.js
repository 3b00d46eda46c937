// expo-image-picker's web build throws on a file with no known type, which is how Windows presents HEIC.
export function pickPhoto({ camera = false } = {}) {
	const input = Object.assign(document.createElement("input"), {
		type: "file",
		accept: "image/*,.heic,.heif",
		hidden: true,
	});
	if (camera) input.setAttribute("capture", "environment");
	document.body.append(input);

	return new Promise((resolve) => {
		input.onchange = input.oncancel = () => {
			resolve(input.files[0] ?? null);
			input.remove();
		};
		input.click();
	});
}

/** A file input needs no permission. */
export const cameraAllowed = async () => true;
