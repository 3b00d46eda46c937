import * as ImagePicker from "expo-image-picker";

/** Resolves to a photo for `keepPhoto`, from the library or the system's camera app, or to null if the user backs out. */
export async function pickPhoto({ camera = false } = {}) {
	const launch = camera ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
	const { assets } = await launch({ mediaTypes: ["images"], quality: 1 });
	return assets?.[0] ?? null;
}

/** Asks for the camera, which the system's camera app needs too. */
export const cameraAllowed = async () => (await ImagePicker.requestCameraPermissionsAsync()).granted;
