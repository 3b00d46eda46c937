/** Ties the queue's core to the app. Every move, new order, new asset and photo is sent from here, online or not. */
import AsyncStorage from "@react-native-async-storage/async-storage";
import { AppState } from "react-native";
import { openQueue } from "@/queue";
import { moveChange, photoChange, photosOf, recordChange } from "@/queue/changes";
import { onStorageChange } from "@/services/device";
import { ApiError } from "@/services/http";
import { dropPhoto } from "@/services/photoFiles";
import { sendChange } from "@/services/queue";
import { newId } from "@/utils/newId";
import { assets } from "./assets";
import { useConnection } from "./connection";
import { orders } from "./orders";
import { useQueue } from "./queue";
import { catchUp, putRoom } from "./rooms";
import { ownerOf } from "./session";

/** How long a form waits for the server's answer before it closes on a pending record. */
const ANSWER_WAIT_MS = 3000;

const RECORD_STORES = { order: orders, asset: assets };

let queue;

function showPhoto({ shown, photo }, photoId) {
	const store = RECORD_STORES[shown.kind];
	const record = store.useStore.getState().records[shown.id];
	if (record) store.put({ ...record, photo_ids: [...new Set([...record.photo_ids, photoId])] });
	dropPhoto(photo);
}

function onSaved(change, record) {
	if (change.kind === "move") return putRoom(record);
	if (change.kind === "photo") return showPhoto(change, record.id);
	RECORD_STORES[change.kind].put(record);
	useQueue.setState(({ saved }) => ({ saved: { ...saved, [change.id]: { kind: change.kind, id: record.id } } }));
}

/** Opens this session's queue and keeps sending it, until the returned function is called. */
export function startQueue(session) {
	const opened = openQueue({
		storage: AsyncStorage,
		owner: ownerOf(session),
		send: (change) => sendChange(session, change),
		onChanges: (changes) => useQueue.setState({ changes }),
		onSaved,
		onRefused: ({ kind, shown }) => kind === "move" && catchUp(shown.property_id),
	});
	queue = opened;
	opened.flush();

	const appState = AppState.addEventListener("change", (state) => state === "active" && opened.flush());
	const stops = [
		useConnection.subscribe(({ online }) => online && opened.flush()),
		onStorageChange((key) => opened.holds(key) && opened.flush()),
		() => appState.remove(),
	];
	return () => {
		stops.forEach((stop) => stop());
		opened.close();
		useQueue.setState(useQueue.getInitialState());
	};
}

function failToStore() {
	throw new ApiError("storage_failed");
}

const add = (change, options) =>
	queue.add(change, { ...options, waitMs: useConnection.getState().online ? ANSWER_WAIT_MS : 0 }).catch(failToStore);

/** Resolves once the move is stored and shows, to the queue's `{ outcome }`. A refusal stays in the queue. */
export const moveRoom = (room, move) => add(moveChange(newId(), room, move));

/**
 * Creates an order or an asset with its kept photos, which are the queue's from `onStored` on. Gives the saved record,
 * or `{ id, pending: true }` if the answer is slow. A prompt refusal is thrown, and the photos are the caller's again.
 *
 * With the `id` of a refused change it takes that one's place, and stays in the queue if it is refused too.
 */
export async function createRecord(kind, body, { id = newId(), photos = [], shown, onStored } = {}) {
	const refused = useQueue.getState().changes.find((change) => change.id === id && change.error);
	const { outcome } = await add(recordChange(id, kind, body, { photos, shown }), { takeBack: !refused });
	onStored?.();
	refused?.photos.filter((old) => !photos.some((photo) => photo.id === old.id)).forEach(dropPhoto);
	const { record, error } = await outcome;
	if (error) throw new ApiError(error.code, error);
	return record ?? { id, pending: true };
}

export const attachPhoto = (photo, kind, record) => add(photoChange(photo, kind, record));

/** Forgets a change, and deletes its photos from the device. */
export async function dismiss(change) {
	await queue.dismiss(change).catch(failToStore);
	await Promise.all(photosOf(change).map(dropPhoto));
}
