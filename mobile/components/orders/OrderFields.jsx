import { Field } from "@/components/ui";
import { DateField } from "@/components/ui/DateField";
import { useOrderProperty } from "@/hooks/useOrderProperty";
import { useT } from "@/hooks/useT";
import { AssetPicker } from "./AssetPicker";
import { AssigneePicker } from "./AssigneePicker";
import { PriorityPicker } from "./PriorityPicker";
import { RoomPicker } from "./RoomPicker";

/** The form's fields. A title, a photo and a room come first, since most reports need no more. */
export function OrderFields({ control, order, photos }) {
	const t = useT();
	const { timeZone } = useOrderProperty(order);
	const field = (name, label = name) => ({ control, name, label: t(`orders.fields.${label}`) });
	const propertyId = order.property_id;
	return (
		<>
			<Field {...field("title")} placeholder={t("orders.titleExample")} autoFocus={!order.id} />
			{photos}
			<RoomPicker {...field("room_id", "room")} propertyId={propertyId} chosenLabel={order.room_number} />
			<Field {...field("area")} placeholder={t("orders.areaExample")} />
			<PriorityPicker control={control} />
			<Field {...field("description")} multiline />
			<AssetPicker {...field("asset_id", "asset")} propertyId={propertyId} initialName={order.asset_name} optional />
			<AssigneePicker {...field("assignee_id", "assignee")} propertyId={propertyId} chosenLabel={order.assignee_name} />
			<DateField {...field("due_at", "due")} timeZone={timeZone} defaultTime="17:00" optional />
		</>
	);
}
