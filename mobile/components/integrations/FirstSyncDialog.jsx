import { FlatList, StyleSheet } from "react-native";
import { Button, Dialog, ErrorNote, ListRow, Text } from "@/components/ui";
import { NO_FIELDS, useForm } from "@/hooks/useForm";
import { useT } from "@/hooks/useT";

/** Shows which rooms a mapping would change, before it is saved. */
export function FirstSyncDialog({ changes, system, onConfirm, onClose }) {
	const t = useT();
	const { submit, busy, error } = useForm({ schema: NO_FIELDS, defaults: {}, onSubmit: onConfirm });
	const actions = (
		<>
			<Button grow variant="secondary" title={t("common.cancel")} onPress={onClose} />
			<Button grow title={t("integrations.saveAndSync")} busy={busy} onPress={submit} />
		</>
	);
	return (
		<Dialog title={t("integrations.beforeSync")} scroll={false} onClose={onClose} actions={actions}>
			<Text>
				{changes.length > 0
					? t("integrations.willChange", { count: changes.length, system })
					: t("integrations.noChange")}
			</Text>
			<FlatList
				data={changes}
				keyExtractor={(change) => change.room_id}
				style={styles.list}
				renderItem={({ item: { room_number, from, to } }) => (
					<ListRow
						title={t("rooms.one", { number: room_number })}
						subtitle={`${t(`rooms.statuses.${from}`)} → ${t(`rooms.statuses.${to}`)}`}
					/>
				)}
			/>
			<ErrorNote error={error} />
		</Dialog>
	);
}

const styles = StyleSheet.create({ list: { maxHeight: 320, flexShrink: 1 } });
