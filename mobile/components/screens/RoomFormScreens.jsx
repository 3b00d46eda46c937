import { router } from "expo-router";
import { useState } from "react";
import { roomFields, typedRangeFields } from "@rules/rooms";
import { WithRoom } from "@/components/rooms/WithRoom";
import { DangerButton, Field, Screen, Submit, Tray } from "@/components/ui";
import { useConfirmedAction } from "@/hooks/useConfirmedAction";
import { useForm } from "@/hooks/useForm";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useT } from "@/hooks/useT";
import { toast } from "@/stores/overlays";
import { addRange, addRoom, deleteRoom, updateRoom } from "@/stores/rooms";
import { goBack } from "@/utils/navigation";

const SCHEMAS = { range: typedRangeFields, single: roomFields };
const ERROR_FIELDS = { room_number_taken: "number" };
const SKIPPED_SHOWN = 8;

/** Says how many rooms a range added, and which numbers it skipped. */
function reportRange(t, { items, skipped }) {
	const added = t("rooms.added", { count: items.length });
	if (skipped.length === 0) return toast(added);
	const numbers = skipped.slice(0, SKIPPED_SHOWN).join(", ") + (skipped.length > SKIPPED_SHOWN ? "…" : "");
	toast(`${added}. ${t("rooms.skipped", { count: skipped.length, numbers })}`, "info");
}

export function NewRoomsScreen({ property }) {
	const t = useT();
	const [kind, setKind] = useState("range");
	const form = useForm({
		schema: SCHEMAS[kind],
		defaults: { range: "", number: "", floor: "1", type: "" },
		errorFields: ERROR_FIELDS,
		async onSubmit({ range, ...typed }, { key }) {
			const fields = { ...typed, ...range, property_id: property.id };
			reportRange(t, range ? await addRange(fields, key) : await addSingle(fields, key));
			leave(() => goBack("/rooms"));
		},
	});
	const leave = useLeaveGuard(form.dirty);

	return (
		<Screen title={t("rooms.add")} subtitle={property.name} back="/rooms" footer={<Submit form={form} />}>
			<Tray
				label={t("rooms.add")}
				options={Object.keys(SCHEMAS).map((value) => ({ value, label: t(`rooms.kinds.${value}`) }))}
				value={kind}
				onChange={setKind}
			/>
			<RoomFields control={form.control} isRange={kind === "range"} />
		</Screen>
	);
}

async function addSingle(fields, key) {
	await addRoom(fields, key);
	return { items: [fields], skipped: [] };
}

export function EditRoomScreen({ property }) {
	return <WithRoom property={property}>{(room) => <EditRoom room={room} />}</WithRoom>;
}

function EditRoom({ room }) {
	const t = useT();
	const form = useForm({
		schema: roomFields,
		defaults: { number: room.number, floor: String(room.floor), type: room.type ?? "" },
		errorFields: ERROR_FIELDS,
		async onSubmit(fields) {
			await updateRoom(room, fields);
			leave(() => goBack("/rooms"));
		},
	});
	const leave = useLeaveGuard(form.dirty);

	const question = { title: t("rooms.deleteTitle", room), message: t("rooms.deleteHint"), action: t("rooms.delete") };
	const removal = useConfirmedAction(question, async () => {
		await deleteRoom(room);
		toast(t("rooms.deleted", room));
		leave(() => router.dismissTo("/rooms"));
	});

	return (
		<Screen title={t("rooms.edit")} subtitle={t("rooms.one", room)} back="/rooms" footer={<Submit form={form} />}>
			<RoomFields control={form.control} />
			<DangerButton action={removal} icon="trash-outline" title={t("rooms.delete")} />
		</Screen>
	);
}

function RoomFields({ control, isRange }) {
	const t = useT();
	const code = { control, keyboardType: "numbers-and-punctuation", autoCapitalize: "characters", autoCorrect: false };
	return (
		<>
			{isRange ? (
				<Field key="range" {...code} name="range" label={t("rooms.range")} hint={t("rooms.rangeHint")} />
			) : (
				<Field key="number" {...code} name="number" label={t("rooms.number")} />
			)}
			<Field {...code} name="floor" label={t("rooms.floor")} />
			<Field control={control} name="type" label={t("rooms.type")} hint={t("rooms.typeHint")} />
		</>
	);
}
