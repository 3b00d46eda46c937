import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { ScheduleFields } from "@/components/maintenance/ScheduleFields";
import { ErrorState, Screen, Skeleton, Submit } from "@/components/ui";
import { useForm } from "@/hooks/useForm";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useNumbers } from "@/hooks/useNumbers";
import { useRecord } from "@/hooks/useRecords";
import { useT } from "@/hooks/useT";
import { assets } from "@/stores/assets";
import { toast } from "@/stores/overlays";
import { createSchedule, schedules, updateSchedule } from "@/stores/schedules";
import { goBack } from "@/utils/navigation";
import { scheduleFormSchema, toScheduleForm } from "@/utils/scheduleForm";

const LIST = "/schedules";

export function NewScheduleScreen({ property }) {
	const t = useT();
	const { asset_id } = useLocalSearchParams();
	const asset_name = assets.useStore((state) => state.records[asset_id]?.name);
	const schedule = { asset_id, asset_name };
	return <ScheduleForm title={t("schedules.new")} property={property} schedule={schedule} save={createSchedule} />;
}

export function EditScheduleScreen({ property }) {
	const t = useT();
	const { record, error, refresh } = useRecord(schedules, useLocalSearchParams().id);
	if (record) return <EditSchedule property={property} schedule={record} />;
	return (
		<Screen title={t("schedules.edit")} back={LIST}>
			{error ? <ErrorState error={error} onRetry={refresh} /> : <Skeleton count={2} />}
		</Screen>
	);
}

function EditSchedule({ property, schedule }) {
	const t = useT();
	const [opened] = useState(schedule);

	/** A due date that the user left alone is never sent: the scheduler may have moved it on since the form opened. */
	function save({ next_due_at, ...fields }) {
		const moved = next_due_at !== opened.next_due_at;
		return updateSchedule(schedule.id, { ...fields, ...(moved && { next_due_at }) });
	}

	return <ScheduleForm title={t("schedules.edit")} property={property} schedule={opened} save={save} />;
}

function ScheduleForm({ title, property, schedule, save }) {
	const t = useT();
	const numbers = useNumbers();
	const form = useForm({
		schema: scheduleFormSchema(numbers.language),
		defaults: toScheduleForm(schedule, numbers),
		async onSubmit(fields, attempt) {
			await save(fields, attempt);
			toast(t("schedules.saved"));
			leave(() => goBack(LIST));
		},
	});
	const leave = useLeaveGuard(form.dirty);

	return (
		<Screen title={title} subtitle={schedule.id && schedule.asset_name} back={LIST} footer={<Submit form={form} />}>
			<ScheduleFields control={form.control} property={property} schedule={schedule} />
		</Screen>
	);
}
