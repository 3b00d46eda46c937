import { FlatList, StyleSheet } from "react-native";
import { FormDialog, ListRow, Text } from "@/components/ui";
import { NO_FIELDS, useForm } from "@/hooks/useForm";
import { useT } from "@/hooks/useT";

/** Shows which rooms a mapping would change, before it is saved. */
export function FirstSyncDialog({ changes, system, onConfirm, onClose }) {
	const t = useT();
	const form = useForm({ schema: NO_FIELDS, defaults: {}, onSubmit: onConfirm });
	return (
		<FormDialog
			form={form}
			title={t("integrations.beforeSync")}
			action={t("integrations.saveAndSync")}
			scroll={false}
			onClose={onClose}
		>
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
		</FormDialog>
	);
}

const styles = StyleSheet.create({ list: { maxHeight: 320, flexShrink: 1 } });
