import { Card, ListRow, Section, Text } from "@/components/ui";
import { useT } from "@/hooks/useT";
import { errorText } from "@/locales";
import { formatMoment } from "@/utils/dates";

const statusName = (t, status) => t(`rooms.statuses.${status}`);

function FirstPage({ title, page, emptyText, children }) {
	const t = useT();
	return (
		<Section title={title}>
			{page.items.length > 0 ? <Card flush>{page.items.map(children)}</Card> : <Text tone="muted">{emptyText}</Text>}
			{page.next_cursor && <Text tone="muted">{t("integrations.firstShown", { shown: page.items.length })}</Text>}
		</Section>
	);
}

/** The icon, tone and words for why a change has not been sent. */
function describeWrite(t, { held, error, next_attempt_at }, zone) {
	const reason = error && errorText(t, { code: error });
	if (!next_attempt_at)
		return { icon: "alert-circle-outline", tone: "danger", subtitle: t("integrations.gaveUp", { reason }) };
	if (held) return { icon: "pause-circle-outline", subtitle: t("integrations.held") };
	if (!error) return { icon: "time-outline", subtitle: t("integrations.queued") };
	return {
		icon: "refresh",
		subtitle: t("integrations.nextTry", { reason, time: formatMoment(t, next_attempt_at, zone) }),
	};
}

export function WaitingWrites({ page, zone }) {
	const t = useT();
	return (
		<FirstPage title={t("integrations.waiting")} page={page} emptyText={t("integrations.nothingWaiting")}>
			{(write) => (
				<ListRow
					key={write.room_id}
					title={`${t("rooms.one", { number: write.room_number })} · ${statusName(t, write.status)}`}
					{...describeWrite(t, write, zone)}
				/>
			)}
		</FirstPage>
	);
}

export function Conflicts({ page, zone, system }) {
	const t = useT();
	function describe({ winner, reason, app_status, hms_status }) {
		const statuses = { system, ours: statusName(t, app_status), theirs: statusName(t, hms_status) };
		return `${t(`integrations.won.${winner}`, statuses)} ${t(`integrations.because.${reason}`)}`;
	}
	return (
		<FirstPage title={t("integrations.conflicts")} page={page} emptyText={t("integrations.noConflicts")}>
			{(conflict) => (
				<ListRow
					key={conflict.id}
					icon="git-compare-outline"
					title={`${t("rooms.one", { number: conflict.room_number })} · ${formatMoment(t, conflict.at, zone)}`}
					subtitle={describe(conflict)}
				/>
			)}
		</FirstPage>
	);
}
