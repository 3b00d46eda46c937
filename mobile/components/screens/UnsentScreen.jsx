import { Redirect, router, useLocalSearchParams } from "expo-router";
import { StyleSheet } from "react-native";
import { FactList } from "@/components/assets/FactList";
import { PendingBadge } from "@/components/queue/PendingBadge";
import { Refusal } from "@/components/queue/Refusal";
import { Button, EmptyState, Note, Row, Screen, Text, ZoomablePhoto } from "@/components/ui";
import { useOrderProperty } from "@/hooks/useOrderProperty";
import { useT } from "@/hooks/useT";
import { photosOf } from "@/queue/changes";
import { useQueue } from "@/stores/queue";
import { factsOf, titleOf } from "@/utils/changeText";
import { goBack, recordPath } from "@/utils/navigation";

/** A change that the server does not have, with all that was typed. A new record's own screen takes over once saved. */
export function UnsentScreen() {
	const t = useT();
	const { id } = useLocalSearchParams();
	const change = useQueue(({ changes }) => changes.find((other) => other.id === id));
	const saved = useQueue((state) => state.saved[id]);

	if (saved) return <Redirect href={recordPath(saved.kind, saved)} />;
	const resend = change?.kind === "order" && change.error && (
		<Button icon="create-outline" title={t("offline.resend")} onPress={() => router.replace(`/unsent/${id}/edit`)} />
	);
	return (
		<Screen title={t("offline.unsent")} back="/" footer={resend}>
			{change ? <Unsent change={change} /> : <EmptyState icon="cloud-done-outline" title={t("offline.gone")} />}
		</Screen>
	);
}

function Unsent({ change }) {
	const t = useT();
	const { timeZone } = useOrderProperty(change.body);
	const facts = factsOf(t, change, timeZone);
	return (
		<>
			<Text role="heading" aria-level={2} variant="heading" selectable>
				{titleOf(t, change)}
			</Text>
			{change.error ? (
				<Refusal change={change} onDismissed={() => goBack()} />
			) : (
				<>
					<PendingBadge />
					<Note message={t("offline.waiting")} />
				</>
			)}
			{facts.length > 0 && <FactList facts={facts} />}
			<Row wrap>
				{photosOf(change).map((photo, index) => (
					<ZoomablePhoto
						key={photo.id}
						photo={photo}
						label={t("orders.photos.one", { number: index + 1 })}
						style={styles.photo}
					/>
				))}
			</Row>
		</>
	);
}

const styles = StyleSheet.create({ photo: { width: 104, height: 104 } });
