import { beforeEach, expect, jest, test } from "@jest/globals";
import DateTimePicker from "@react-native-community/datetimepicker";
import * as ImagePicker from "expo-image-picker";
import { act } from "expo-router/testing-library";
import { Platform } from "react-native";
import { launch, screen, signIn, tap, type } from "@/testing/app";
import { callsTo, PROPERTY, refusal, server } from "@/testing/server";

jest.mock("expo-image-picker", () => ({
	requestCameraPermissionsAsync: async () => ({ granted: false }),
	launchImageLibraryAsync: require("@jest/globals").jest.fn(async () => ({ assets: null })),
}));

beforeEach(async () => {
	server.routes["GET /properties"] = () => ({ items: [{ ...PROPERTY, time_zone: "Europe/Paris" }] });
	server.routes["GET /colleagues"] = () => ({ items: [] });
	server.routes["POST /work-orders"] = () => refusal(403, "not_allowed");
	await signIn();
	await launch("/orders/new");
});

test("a day from the phone's own picker is sent on the property's clock, and a refusal is shown", async () => {
	await type("Title", "Repaint");
	await tap("Due date: None");
	const { onChange } = screen.UNSAFE_getByType(DateTimePicker).props;
	await act(async () => onChange({ type: "set" }, new Date("2031-07-01T23:30:00Z")));
	if (Platform.OS === "ios") await tap("Done");
	await tap("Save");

	expect(callsTo("POST /work-orders")[0].body).toMatchObject({ title: "Repaint", due_at: "2031-07-01T15:00:00.000Z" });
	expect(screen.getByText("Not allowed")).toBeOnTheScreen();
});

test("a refused camera falls back to the library", async () => {
	await tap("Take photo");
	expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledTimes(1);
});
