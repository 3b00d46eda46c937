import { createContext, use, useEffect, useState } from "react";
import { KeyboardAvoidingView, Modal, Platform, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { WIDTHS } from "@/constants/tokens";
import { makeStyles } from "@/hooks/useTheme";
import { Row } from "./Stack";
import { Text } from "./Text";

// A browser's dialog gives the focus to its first element that has any tab index, even -1.
const UNFOCUSABLE = Platform.OS === "web" ? null : -1;

/** Lets a dialog tell the one that it opened from, if any, that it is covered. */
const CoverContext = createContext(() => {});

/** A card over the screen, open while it is rendered. Turn `scroll` off when the content is a list of its own. */
export function Dialog({ title, onClose, actions, scroll = true, children }) {
	const styles = useStyles();
	const { top, bottom } = useSafeAreaInsets();
	const [covered, setCovered] = useState(false);
	const coverParent = use(CoverContext);

	useEffect(() => {
		coverParent(true);
		return () => coverParent(false);
	}, [coverParent]);

	return (
		<Modal
			transparent
			statusBarTranslucent
			navigationBarTranslucent
			aria-label={title}
			aria-hidden={covered}
			onRequestClose={onClose}
		>
			<KeyboardAvoidingView behavior="padding" style={styles.scrim}>
				<View style={[styles.centre, { marginTop: top, marginBottom: bottom }]}>
					<Pressable aria-hidden tabIndex={UNFOCUSABLE} onPress={onClose} style={StyleSheet.absoluteFill} />
					<View style={styles.card}>
						<Text role="heading" aria-level={2} variant="heading" style={styles.title}>
							{title}
						</Text>
						<CoverContext value={setCovered}>
							{scroll ? (
								<ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
									{children}
								</ScrollView>
							) : (
								children
							)}
						</CoverContext>
						<Row wrap>{actions}</Row>
					</View>
				</View>
			</KeyboardAvoidingView>
		</Modal>
	);
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
	scrim: { flex: 1, backgroundColor: colors.scrim },
	centre: { flex: 1, alignItems: "center", justifyContent: "center", padding: space.lg },
	card: {
		width: "100%",
		maxWidth: WIDTHS.narrow,
		maxHeight: "100%",
		gap: space.lg,
		padding: space.xl,
		backgroundColor: colors.card,
		borderColor: colors.border,
		borderWidth: 1,
		borderRadius: radius.xl,
	},
	title: { flexShrink: 0 },
	content: { gap: space.md },
}));
