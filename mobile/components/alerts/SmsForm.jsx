import { useController } from "react-hook-form";
import { smsSchema } from "@rules/alerts";
import { Card, Checkbox, Field, Submit, Text } from "@/components/ui";
import { useForm } from "@/hooks/useForm";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useT } from "@/hooks/useT";
import { changeNotifications } from "@/stores/account";
import { toast } from "@/stores/overlays";
import { formatMoment } from "@/utils/dates";

export function SmsForm({ member, timeZone }) {
	const t = useT();
	const form = useForm({
		schema: smsSchema,
		defaults: { phone: member.phone ?? "", sms_consent: member.sms_consent },
		async onSubmit(fields) {
			await changeNotifications(fields);
			form.reset({ ...fields, phone: fields.phone ?? "" });
			toast(t(fields.sms_consent ? "notifications.smsOn" : "notifications.smsOff"));
		},
	});
	const { field: consent } = useController({ control: form.control, name: "sms_consent" });
	useLeaveGuard(form.dirty);

	/** Consent is to one number, so another needs the box ticked again. */
	function typeNumber(phone) {
		form.setValue("phone", phone, { shouldDirty: true, shouldValidate: true });
		consent.onChange(false);
	}

	return (
		<Card>
			<Field
				control={form.control}
				name="phone"
				label={t("notifications.phone")}
				hint={t("notifications.phoneHint")}
				inputMode="tel"
				autoComplete="tel"
				onChangeText={typeNumber}
			/>
			<Checkbox label={t("notifications.consent")} value={consent.value} onChange={consent.onChange} />
			{member.sms_consent && (
				<Text variant="small" tone="muted">
					{t("notifications.consented", {
						phone: member.phone,
						moment: formatMoment(t, member.sms_consent_at, timeZone),
					})}
				</Text>
			)}
			<Submit form={form} />
		</Card>
	);
}
