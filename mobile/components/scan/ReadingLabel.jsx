import { ActivityIndicator, StyleSheet } from "react-native";
import { Button, Photo, Row, Screen, Text } from "@/components/ui";
import { SPACE } from "@/constants/tokens";
import { useT } from "@/hooks/useT";
import { useTheme } from "@/hooks/useTheme";
import { discardDraft, openForm } from "@/stores/scanDrafts";

/** The wait for a first reading. The user can give up on the photo, or start on the form meanwhile. */
export function ReadingLabel({ propertyId, photo }) {
	const t = useT();
	const footer = (
		<Row>
			<Button grow variant="secondary" title={t("common.cancel")} onPress={() => discardDraft(propertyId)} />
			<Button grow variant="secondary" title={t("scan.typeInstead")} onPress={() => openForm(propertyId)} />
		</Row>
	);
	return (
		<Screen title={t("scan.title")} scroll={false} footer={footer}>
			<Photo photo={photo} label={t("scan.photo")} fit="contain" style={styles.photo} />
			<ReadingProgress style={styles.progress} />
		</Screen>
	);
}

export function ReadingProgress({ style }) {
	const t = useT();
	const { colors } = useTheme();
	return (
		<Row gap="md" role="status" aria-live="polite" style={style}>
			<ActivityIndicator color={colors.accent} aria-hidden />
			<Text variant="large">{t("scan.reading")}</Text>
		</Row>
	);
}

const styles = StyleSheet.create({
	photo: { flex: 1 },
	progress: { justifyContent: "center", paddingTop: SPACE.sm, paddingBottom: SPACE.xl },
});
