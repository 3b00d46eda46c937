/** Stand-ins for the camera, files, keychain and notifications, which need a device. Tests set and read them through `phone`. */
import { createElement, useEffect, useImperativeHandle, useRef } from "react";
import { View } from "react-native";

export const phone = {};

export const resetPhone = () =>
	Object.assign(phone, {
		cameraAllowed: true,
		failedShots: 0,
		inExpoGo: false,
		notificationsAllowed: true,
		notifications: [],
		photoSize: { width: 4000, height: 3000 },
		files: new Map(),
		keychain: new Map(),
	});

function CameraView({ ref, onCameraReady, enableTorch }) {
	const ready = useRef(onCameraReady);
	useEffect(() => ready.current(), []);
	useImperativeHandle(ref, () => ({
		async takePictureAsync() {
			if (phone.failedShots-- > 0) throw new Error("Camera is not ready");
			return { uri: "file:///shot.jpg" };
		},
	}));
	return createElement(View, { testID: "camera", enableTorch });
}

const permission = async () => ({ granted: phone.cameraAllowed });

class Entry {
	constructor(...parts) {
		this.uri = parts.map((part) => part.uri ?? part).join("/");
	}
	get exists() {
		return phone.files.has(this.uri);
	}
	create() {}
	delete() {
		phone.files.delete(this.uri);
	}
	move({ uri }) {
		phone.files.set(uri, phone.files.get(this.uri));
		this.delete();
	}
}

const manipulation = (size) => ({
	resize: manipulation,
	renderAsync: async () => ({
		...size,
		release() {},
		async saveAsync() {
			phone.files.set("file:///saved.jpg", size);
			return { uri: "file:///saved.jpg" };
		},
	}),
});

export const modules = {
	camera: { CameraView, Camera: { requestCameraPermissionsAsync: permission, getCameraPermissionsAsync: permission } },
	fileSystem: { File: Entry, Directory: Entry, Paths: { document: "file:///documents" } },
	manipulator: { ImageManipulator: { manipulate: () => manipulation(phone.photoSize) }, SaveFormat: {} },
	notifications: {
		AndroidImportance: {},
		getPermissionsAsync: async () => ({ granted: phone.notificationsAllowed, canAskAgain: false }),
		setNotificationHandler() {},
		setNotificationChannelAsync() {},
		scheduleNotificationAsync: async ({ content }) => phone.notifications.push(content),
		dismissAllNotificationsAsync: async () => phone.notifications.splice(0),
		addNotificationResponseReceivedListener(listener) {
			phone.tapNotification = (content) => listener({ notification: { request: { content } } });
			return { remove() {} };
		},
	},
	picker: { launchImageLibraryAsync: async () => ({ assets: [{ uri: "file:///library.heic" }] }) },
	secureStore: {
		getItemAsync: async (key) => phone.keychain.get(key) ?? null,
		setItemAsync: async (key, value) => phone.keychain.set(key, value),
		deleteItemAsync: async (key) => phone.keychain.delete(key),
	},
};
