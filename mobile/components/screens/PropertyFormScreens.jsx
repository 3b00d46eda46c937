import { getCalendars } from "expo-localization";
import { useCallback, useMemo, useState } from "react";
import { propertySchema } from "@rules/accounts";
import { ErrorNote, Field, Picker, Screen, SearchPicker, Submit } from "@/components/ui";
import { LANGUAGE_OPTIONS } from "@/constants/languages";
import { useForm } from "@/hooks/useForm";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useRefresh } from "@/hooks/useRefresh";
import { useT } from "@/hooks/useT";
import { accountService } from "@/services/account";
import { createProperty, updateProperty, useAccount } from "@/stores/account";
import { usePreferences } from "@/stores/preferences";
import { goBack, goHome } from "@/utils/navigation";

const deviceZone = () => getCalendars()[0]?.timeZone ?? "UTC";

export function NewPropertyScreen() {
	const t = useT();
	const members = useAccount((state) => state.me?.members) ?? [];
	const organisations = members
		.filter(({ role }) => role === "admin")
		.map((member) => ({ value: member.org_id, label: member.organisation_name }));

	const form = useForm({
		schema: propertySchema,
		defaults: {
			name: "",
			time_zone: deviceZone(),
			default_language: usePreferences.getState().language,
			org_id: organisations.at(-1)?.value,
		},
		async onSubmit(fields, attempt) {
			await createProperty(fields, attempt);
			leave(goHome);
		},
	});
	const leave = useLeaveGuard(form.dirty);

	return (
		<Screen
			title={t("properties.new")}
			back="/properties"
			footer={<Submit form={form} title={t("properties.create")} />}
		>
			{organisations.length > 1 && (
				<Picker control={form.control} name="org_id" label={t("auth.organisation")} options={organisations} />
			)}
			<PropertyFields control={form.control} />
		</Screen>
	);
}

export function EditPropertyScreen({ property: { id, name, time_zone, default_language } }) {
	const t = useT();
	const form = useForm({
		schema: propertySchema,
		defaults: { name, time_zone, default_language },
		async onSubmit(fields) {
			await updateProperty(id, fields);
			leave(() => goBack("/settings"));
		},
	});
	const leave = useLeaveGuard(form.dirty);

	return (
		<Screen title={t("properties.edit")} back="/settings" footer={<Submit form={form} />}>
			<PropertyFields control={form.control} zone={time_zone} />
		</Screen>
	);
}

function PropertyFields({ control, zone = deviceZone() }) {
	const t = useT();
	const zones = useTimeZones(zone);
	return (
		<>
			<Field control={control} name="name" label={t("properties.name")} autoCapitalize="words" />
			<SearchPicker
				control={control}
				name="time_zone"
				label={t("properties.timeZone")}
				hint={t("properties.timeZoneHint")}
				options={zones.options}
			/>
			<ErrorNote error={zones.error} onRetry={zones.refresh} />
			<Picker
				control={control}
				name="default_language"
				label={t("settings.language")}
				hint={t("properties.languageHint")}
				options={LANGUAGE_OPTIONS}
			/>
		</>
	);
}

/** The server's time zones, with this one first. Hermes cannot list them itself. */
function useTimeZones(first) {
	const [names, setNames] = useState([]);
	const { error, refresh } = useRefresh(useCallback(async () => setNames(await accountService.timeZones()), []));
	const options = useMemo(
		() => [...new Set([first, ...names])].map((name) => ({ value: name, label: name.replaceAll("_", " ") })),
		[first, names],
	);
	return { options, error, refresh };
}
