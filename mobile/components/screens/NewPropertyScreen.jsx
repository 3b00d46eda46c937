import { getCalendars } from "expo-localization";
import { useCallback, useMemo, useState } from "react";
import { propertySchema } from "@rules/accounts";
import { Button, ErrorNote, Field, Picker, Screen, SearchPicker } from "@/components/ui";
import { LANGUAGE_OPTIONS } from "@/constants/languages";
import { useForm } from "@/hooks/useForm";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useRefresh } from "@/hooks/useRefresh";
import { useT } from "@/hooks/useT";
import { accountService } from "@/services/account";
import { createProperty, useAccount } from "@/stores/account";
import { usePreferences } from "@/stores/preferences";
import { goHome } from "@/utils/navigation";

const deviceZone = () => getCalendars()[0]?.timeZone ?? "UTC";

export function NewPropertyScreen() {
	const t = useT();
	const members = useAccount((state) => state.me?.members) ?? [];
	const organisations = members
		.filter(({ role }) => role === "admin")
		.map((member) => ({ value: member.org_id, label: member.organisation_name }));
	const zones = useTimeZones();

	const { control, submit, busy, dirty, error } = useForm({
		schema: propertySchema,
		defaults: {
			name: "",
			time_zone: deviceZone(),
			default_language: usePreferences.getState().language,
			org_id: organisations[0]?.value,
		},
		async onSubmit(fields, { key }) {
			await createProperty(fields, key);
			leave(goHome);
		},
	});
	const leave = useLeaveGuard(dirty);

	const footer = (
		<>
			<ErrorNote error={error} />
			<Button title={t("properties.create")} busy={busy} onPress={submit} />
		</>
	);
	return (
		<Screen title={t("properties.new")} back="/properties" footer={footer}>
			{organisations.length > 1 && (
				<Picker control={control} name="org_id" label={t("auth.organisation")} options={organisations} />
			)}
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
		</Screen>
	);
}

/** The server's time zones, with the device's own first. Hermes cannot list them itself. */
function useTimeZones() {
	const [names, setNames] = useState([]);
	const { error, refresh } = useRefresh(useCallback(async () => setNames(await accountService.timeZones()), []));
	const options = useMemo(
		() => [...new Set([deviceZone(), ...names])].map((name) => ({ value: name, label: name.replaceAll("_", " ") })),
		[names],
	);
	return { options, error, refresh };
}
