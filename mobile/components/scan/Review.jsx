import { ScrollView, View } from "react-native";
import { AssetFields } from "@/components/assets/AssetFields";
import { Button, ErrorNote, IconButton, Row, Screen, ZoomablePhoto } from "@/components/ui";
import { useDraftForm } from "@/hooks/useDraftForm";
import { useKeyboardOpen } from "@/hooks/useKeyboardOpen";
import { useT } from "@/hooks/useT";
import { makeStyles, useLayout } from "@/hooks/useTheme";
import { confirm } from "@/stores/overlays";
import { discardDraft, editDraft } from "@/stores/scanDrafts";
import { LabelField, ReviewContext } from "./LabelField";
import { ReadingOutcome } from "./ReadingOutcome";

/** The asset form after a scan. The photo stays in view: beside it on a wide screen, above it on a phone. */
export function Review({ propertyId, draft, onRetake }) {
	const t = useT();
	const styles = useStyles();
	const { split } = useLayout();
	const cramped = useKeyboardOpen() && !split;
	const { control, submit, busy, error } = useDraftForm(propertyId, draft);

	async function discard() {
		const question = {
			title: t("scan.discardTitle"),
			message: t("scan.discardMessage"),
			action: t("common.discard"),
			cancel: t("common.keepEditing"),
			danger: true,
		};
		if (await confirm(question)) await discardDraft(propertyId);
	}

	const actions = (
		<>
			<IconButton
				icon="camera-outline"
				label={t("scan.retake")}
				disabled={busy}
				onPress={onRetake}
				style={styles.action}
			/>
			<IconButton
				icon="trash-outline"
				label={t("scan.discard")}
				disabled={busy}
				onPress={discard}
				style={styles.action}
			/>
		</>
	);
	const footer = (
		<>
			<ErrorNote error={error} title={t("scan.saveFailed")} />
			<Row style={split && styles.wideButtons}>
				<Button grow variant="secondary" title={t("scan.saveAndNext")} disabled={busy} onPress={() => submit("next")} />
				<Button grow title={t("common.save")} busy={busy} onPress={submit} style={styles.save} />
			</Row>
		</>
	);

	return (
		<Screen
			title={!cramped && t("assets.new")}
			actions={actions}
			footer={footer}
			width={split ? "page" : "form"}
			scroll={false}
		>
			<View style={split ? styles.beside : styles.above}>
				<ZoomablePhoto
					photo={draft.photo}
					label={t("scan.photo")}
					fit={split ? "contain" : "cover"}
					style={split ? styles.widePhoto : styles.strip}
				/>
				<ScrollView
					keyboardShouldPersistTaps="handled"
					style={styles.form}
					contentContainerStyle={[styles.fields, busy && styles.locked]}
				>
					<ReadingOutcome propertyId={propertyId} draft={draft} onRetake={onRetake} />
					<ReviewContext value={{ draft, choose: (field, value) => editDraft(propertyId, { [field]: value }, field) }}>
						{/* Once it is on its way, the asset with this serial number may be this very one. */}
						<AssetFields control={control} propertyId={draft.queued ? null : propertyId} LabelField={LabelField} />
					</ReviewContext>
				</ScrollView>
			</View>
		</Screen>
	);
}

const useStyles = makeStyles(({ colors, space }) => ({
	action: { backgroundColor: colors.raised },
	above: { flex: 1, gap: space.sm },
	beside: { flex: 1, flexDirection: "row", gap: space.xxl },
	strip: { height: "24%", minHeight: 72 },
	widePhoto: { flex: 1, marginBottom: space.lg },
	form: { flex: 1, marginHorizontal: -space.xs },
	fields: { gap: space.lg, paddingHorizontal: space.xs, paddingBottom: space.xxl },
	locked: { pointerEvents: "none" },
	wideButtons: { width: "49%", alignSelf: "flex-end" },
	save: { flexShrink: 0 },
}));
