import { Badge, Button, ListRow } from "@/components/ui";
import { MANAGER_ROLES } from "@/constants/roles";
import { useNumbers } from "@/hooks/useNumbers";
import { useT } from "@/hooks/useT";
import { errorText } from "@/locales";
import { useProperty, useRole } from "@/stores/account";
import { confirm, toast } from "@/stores/overlays";
import { voidReading } from "@/stores/readings";
import { formatMoment } from "@/utils/dates";

/** One line of a meter's log. A manager can void the `latest`. */
export function ReadingRow({ reading, latest }) {
	const t = useT();
	const hours = useNumbers().format(reading.hours);
	const { time_zone } = useProperty();
	const manages = MANAGER_ROLES.includes(useRole());

	async function askToVoid() {
		const question = {
			title: t("meter.voidTitle", { hours }),
			message: t("meter.voidMessage"),
			action: t("meter.voidReading"),
			cancel: t("meter.keep"),
			danger: true,
		};
		if (await confirm(question)) await voidReading(reading).catch((error) => toast(errorText(t, error), "danger"));
	}

	const details = [
		formatMoment(t, reading.at, time_zone),
		reading.read_by_name ?? t("formerStaff"),
		reading.meter_replaced && t("meter.replaced"),
	];
	const voidButton = latest && manages && <Button variant="quiet" title={t("meter.void")} onPress={askToVoid} />;
	return (
		<ListRow
			title={t("meter.hours", { hours })}
			subtitle={details.filter(Boolean).join(" · ")}
			tone={reading.voided_at ? "muted" : undefined}
			trailing={reading.voided_at ? <Badge label={t("meter.voided")} /> : voidButton}
		/>
	);
}
