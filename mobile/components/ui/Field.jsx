import { useState } from "react";
import { useController } from "react-hook-form";
import { TextInput, View } from "react-native";
import { useT } from "@/hooks/useT";
import { makeStyles, useTheme } from "@/hooks/useTheme";
import { fieldErrorText } from "@/locales";
import { IconButton } from "./Button";
import { Icon } from "./Icon";
import { Row, Stack } from "./Stack";
import { Text } from "./Text";

/** A control's label above it, and its error or hint below. `error` is a form's `{ type, limit }`. */
export function FieldFrame({ label, badge, hint, error, children }) {
	const t = useT();
	return (
		<Stack gap="xs">
			{label ? (
				<Row wrap>
					<Text variant="small" tone="muted" bold>
						{label}
					</Text>
					{badge}
				</Row>
			) : null}
			{children}
			{error ? (
				<Text role="alert" variant="small" tone="danger">
					{fieldErrorText(t, error)}
				</Text>
			) : null}
			{hint && !error ? (
				<Text variant="small" tone="muted">
					{hint}
				</Text>
			) : null}
		</Stack>
	);
}

/** A text box outside a form. `label` is its accessible name, and `tone` colours its border. */
export function Input({ label, icon, tone, trailing, onBlur, multiline, ...props }) {
	const styles = useInputStyles();
	const { colors, mode } = useTheme();
	const [focused, setFocused] = useState(false);
	const border = tone ?? (focused ? "accent" : "outline");

	function blur() {
		setFocused(false);
		onBlur?.();
	}

	return (
		<View
			style={[styles.box, { borderColor: colors[border] }, focused && { boxShadow: `0 0 0 1px ${colors[border]}` }]}
		>
			{icon && (
				<View style={styles.icon}>
					<Icon name={icon} size={18} />
				</View>
			)}
			<TextInput
				aria-label={label}
				aria-invalid={tone === "danger"}
				keyboardAppearance={mode}
				maxFontSizeMultiplier={1.5}
				multiline={multiline}
				placeholderTextColor={colors.muted}
				onFocus={() => setFocused(true)}
				onBlur={blur}
				style={[styles.text, multiline && styles.multiline]}
				{...props}
			/>
			{trailing}
		</View>
	);
}

export function SearchInput({ label, value, onChangeText, ...props }) {
	const t = useT();
	return (
		<Input
			role="searchbox"
			icon="search"
			label={label}
			placeholder={label}
			value={value}
			onChangeText={onChangeText}
			autoCapitalize="none"
			autoCorrect={false}
			enterKeyHint="search"
			trailing={
				value ? (
					<IconButton icon="close-circle" tone="muted" label={t("common.clear")} onPress={() => onChangeText("")} />
				) : null
			}
			{...props}
		/>
	);
}

/** A text field of a form from useForm. `secret` hides the text behind a button; other props go to the TextInput. */
export function Field({ control, name, label, badge, hint, secret, tone, ...props }) {
	const t = useT();
	const { field, fieldState, formState } = useController({ control, name });
	const [shown, setShown] = useState(false);
	const secretProps = secret && {
		secureTextEntry: !shown,
		autoCapitalize: "none",
		autoCorrect: false,
		trailing: (
			<IconButton
				icon={shown ? "eye-off-outline" : "eye-outline"}
				tone="muted"
				label={t(shown ? "common.hide" : "common.show")}
				onPress={() => setShown(!shown)}
			/>
		),
	};
	return (
		<FieldFrame label={label} badge={badge} hint={hint} error={fieldState.error}>
			<Input
				ref={field.ref}
				label={label}
				value={field.value}
				onChangeText={field.onChange}
				onBlur={field.onBlur}
				// What is typed during a save would not be part of it.
				readOnly={formState.isSubmitting}
				tone={fieldState.error ? "danger" : tone}
				{...secretProps}
				{...props}
			/>
		</FieldFrame>
	);
}

/** The look of a text box, which the pickers share. */
export const useInputStyles = makeStyles(({ colors, radius, space, type }) => ({
	box: {
		minHeight: 48,
		flexDirection: "row",
		alignItems: "center",
		backgroundColor: colors.card,
		borderColor: colors.outline,
		borderWidth: 1,
		borderRadius: radius.md,
	},
	icon: { paddingLeft: space.md },
	text: {
		flex: 1,
		minWidth: 0,
		alignSelf: "stretch",
		paddingHorizontal: space.md,
		paddingVertical: space.sm,
		color: colors.text,
		// Safari zooms the page into any field whose text is under 16 px.
		fontSize: Math.max(16, type.body),
		// The box shows the focus.
		outlineStyle: "solid",
		outlineWidth: 0,
	},
	multiline: { minHeight: 104, textAlignVertical: "top" },
}));
