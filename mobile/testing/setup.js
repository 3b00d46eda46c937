/** Replaces the phone's native modules, and starts every test as a fresh install with a fresh stand-in server. */
import { beforeEach, jest } from "@jest/globals";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { configure } from "@testing-library/react-native";
import "react-native-gesture-handler/jestSetup";
import { useConnection } from "@/stores/connection";
import { useOverlays } from "@/stores/overlays";
import { usePreferences } from "@/stores/preferences";
import { useSession } from "@/stores/session";
import { closeUserStores } from "@/stores/userStore";
import { resetPhone } from "./phone";
import { resetServer } from "./server";

jest.mock("@react-native-async-storage/async-storage", () =>
	jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
	jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("@react-native-community/datetimepicker", () => ({ __esModule: true, default: () => null }));
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/lib/module/mock"));
jest.mock("expo-crypto", () => ({
	getRandomValues: (bytes) => jest.requireActual("node:crypto").getRandomValues(bytes),
}));
jest.mock("@expo/vector-icons/Ionicons", () => () => null);
jest.mock("socket.io-client", () => jest.requireActual("./socket"));
jest.mock("expo-camera", () => jest.requireActual("./phone").modules.camera);
jest.mock("expo-file-system", () => jest.requireActual("./phone").modules.fileSystem);
jest.mock("expo-image-manipulator", () => jest.requireActual("./phone").modules.manipulator);
jest.mock("expo-image-picker", () => jest.requireActual("./phone").modules.picker);
// jest-expo poses as Expo Go. The tests play an installed app unless they say otherwise.
jest.mock("expo/src/environment/ExpoGo", () => ({
	...jest.requireActual("expo/src/environment/ExpoGo"),
	isRunningInExpoGo: () => Boolean(jest.requireActual("./phone").phone.inExpoGo),
}));
jest.mock("expo-notifications", () => jest.requireActual("./phone").modules.notifications);
jest.mock("expo-secure-store", () => jest.requireActual("./phone").modules.secureStore);

global.FormData = jest.requireActual("react-native/Libraries/Network/FormData").default;

configure({ asyncUtilTimeout: 10_000 });

beforeEach(async () => {
	closeUserStores();
	for (const store of [useConnection, useOverlays, usePreferences, useSession]) store.setState(store.getInitialState());
	await AsyncStorage.clear();
	resetPhone();
	resetServer();
});

// The preset's 750 points would put some tabs under More. A tablet has room for them all.
require("react-native").Dimensions.set({ window: { width: 1366, height: 1024, scale: 2, fontScale: 1 } });
