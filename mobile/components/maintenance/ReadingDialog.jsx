import { useState } from "react";
import { useController } from "react-hook-form";
import { impossibleJump, meterHours, readingSchema } from "@rules/maintenance";
import { typedNumber } from "@rules/numbers";
import { Checkbox, DialogActions, Field, FormDialog, Note } from "@/components/ui";
import { useForm } from "@/hooks/useForm";
import { useNumbers } from "@/hooks/useNumbers";
import { useT } from "@/hooks/useT";
import { toast } from "@/stores/overlays";
import { addReading } from "@/stores/readings";

export function ReadingDialog({ asset, onClose }) {
	const t = useT();
	const numbers = useNumbers();
	// The jump that the user is being asked about. It is asked here because iOS shows one dialog at a time.
	const [jump, setJump] = useState(null);

	const form = useForm({
		schema: readingSchema.extend({ hours: typedNumber(numbers.language, meterHours) }),
		defaults: { hours: "", meter_replaced: false },
		async onSubmit(reading, { key, intent }) {
			const doubt = intent === "confirmed" ? null : impossibleJump(asset, reading);
			setJump(doubt);
			if (doubt) return;
			// Each value has its own key, so a correction after a lost reply is not taken for a repeat.
			await addReading(asset.id, reading, `${key}:${reading.hours}:${reading.meter_replaced}`);
			toast(t("meter.saved"));
			onClose();
		},
	});
	const { control, submit, busy } = form;
	const { field: replaced } = useController({ control, name: "meter_replaced" });
	const hasMeter = Boolean(asset.hour_meter_at);

	const askAboutJump = jump && {
		actions: (
			<DialogActions
				title={t("meter.saveAnyway")}
				busy={busy}
				onPress={() => submit("confirmed")}
				cancel={t("meter.correct")}
				onCancel={() => setJump(null)}
			/>
		),
	};

	return (
		<FormDialog form={form} title={t("meter.add")} action={t("common.save")} onClose={onClose} {...askAboutJump}>
			<Field
				control={control}
				name="hours"
				label={t("meter.field")}
				hint={hasMeter && t("meter.last", { hours: numbers.format(asset.hour_meter) })}
				inputMode="decimal"
				autoFocus
				readOnly={busy || Boolean(jump)}
				onSubmitEditing={submit}
			/>
			{hasMeter && (
				<Checkbox
					label={t("meter.replaced")}
					value={replaced.value}
					onChange={replaced.onChange}
					disabled={Boolean(jump)}
				/>
			)}
			{jump && (
				<Note
					tone="warning"
					title={t("meter.jumpTitle")}
					message={t("meter.jump", { run: numbers.format(jump.run), passed: numbers.format(Math.floor(jump.passed)) })}
				/>
			)}
		</FormDialog>
	);
}
