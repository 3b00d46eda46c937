import { useState } from "react";
import { StyleSheet } from "react-native";
import { Button, Card, ErrorNote, Row, Section, Stack, Text } from "@/components/ui";
import { useNumbers } from "@/hooks/useNumbers";
import { useRecordList } from "@/hooks/useRecords";
import { useT } from "@/hooks/useT";
import { useOnline } from "@/stores/connection";
import { readings, readingsOf } from "@/stores/readings";
import { ReadingDialog } from "./ReadingDialog";
import { ReadingRow } from "./ReadingRow";

/** An asset's hour meter and the log of its readings. */
export function AssetMeter({ asset }) {
	const t = useT();
	const numbers = useNumbers();
	const online = useOnline();
	const [adding, setAdding] = useState(false);
	const log = useRecordList(readings, readingsOf(asset));
	const latest = log.items.find((reading) => !reading.voided_at);

	return (
		<Section title={t("meter.title")}>
			<Card>
				<Row wrap gap="md" style={styles.meter}>
					{asset.hour_meter_at ? (
						<Text variant="figure">{t("meter.hours", { hours: numbers.format(asset.hour_meter) })}</Text>
					) : (
						<Text tone="muted">{t("meter.none")}</Text>
					)}
					<Button icon="speedometer-outline" title={t("meter.add")} onPress={() => setAdding(true)} />
				</Row>
			</Card>
			{online && <ErrorNote error={log.error} onRetry={log.refresh} />}
			{log.items.length > 0 && (
				<Stack gap="xs">
					<Card flush>
						{log.items.map((reading) => (
							<ReadingRow key={reading.id} reading={reading} latest={reading === latest} />
						))}
					</Card>
					{log.hasMore && <Button variant="quiet" title={t("meter.earlier")} onPress={log.loadMore} />}
				</Stack>
			)}
			{adding && <ReadingDialog asset={asset} onClose={() => setAdding(false)} />}
		</Section>
	);
}

const styles = StyleSheet.create({ meter: { justifyContent: "space-between" } });
