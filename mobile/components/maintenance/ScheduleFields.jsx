import { useController, useWatch } from "react-hook-form";
import { TRIGGERS } from "@rules/maintenance";
import { AssetPicker } from "@/components/orders/AssetPicker";
import { AssigneePicker } from "@/components/orders/AssigneePicker";
import { Checkbox, Field, Picker } from "@/components/ui";
import { DateField } from "@/components/ui/DateField";
import { useT } from "@/hooks/useT";

/** A saved schedule stays with its asset, and can be paused. */
export function ScheduleFields({ control, property, schedule }) {
	const t = useT();
	const trigger = useWatch({ control, name: "trigger" });
	const { field: active } = useController({ control, name: "active" });
	const triggers = TRIGGERS.map((value) => ({ value, label: t(`schedules.triggers.${value}`) }));
	const field = (name, label) => ({ control, name, label: t(label) });

	return (
		<>
			{!schedule.id && (
				<AssetPicker {...field("asset_id", "assets.one")} propertyId={property.id} initialName={schedule.asset_name} />
			)}
			<Field {...field("title", "schedules.task")} />
			<Picker {...field("trigger", "schedules.trigger")} options={triggers} />
			{trigger === "calendar" ? (
				<>
					<Field {...field("interval_days", "schedules.intervalDays")} inputMode="numeric" />
					<DateField {...field("next_due_at", "schedules.nextDue")} timeZone={property.time_zone} />
				</>
			) : (
				<Field
					{...field("interval_hours", "schedules.intervalHours")}
					hint={t("schedules.hoursHint")}
					inputMode="decimal"
				/>
			)}
			<AssigneePicker {...field("default_assignee", "schedules.assignee")} propertyId={property.id} />
			{schedule.id && <Checkbox label={t("schedules.activeField")} value={active.value} onChange={active.onChange} />}
		</>
	);
}
