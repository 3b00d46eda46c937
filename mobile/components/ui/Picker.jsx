import { Picker as NativePicker } from "@react-native-picker/picker";
import { useState } from "react";
import { useController } from "react-hook-form";
import { Platform, View } from "react-native";
import { useT } from "@/hooks/useT";
import { makeStyles, useTheme } from "@/hooks/useTheme";
import { Button } from "./Button";
import { Dialog } from "./Dialog";
import { FieldFrame, useInputStyles } from "./Field";
import { Icon } from "./Icon";
import { PickerButton } from "./PickerButton";

/** A form's choice among a few `{ value, label }` options, in the platform's own picker. Values are strings. */
export function Picker({ control, name, label, hint, options }) {
	const { field, fieldState } = useController({ control, name });
	const Chooser = Platform.OS === "ios" ? Wheel : Dropdown;
	return (
		<FieldFrame label={label} hint={hint} error={fieldState.error}>
			<Chooser label={label} options={options} value={field.value} onChange={field.onChange} />
		</FieldFrame>
	);
}

function Options({ label, options, value, onChange, ...props }) {
	return (
		<NativePicker
			accessibilityLabel={label}
			selectedValue={value}
			onValueChange={(chosen) => onChange(chosen)}
			{...props}
		>
			{options.map((option) => (
				<NativePicker.Item key={option.value} {...option} />
			))}
		</NativePicker>
	);
}

function Dropdown(props) {
	const input = useInputStyles();
	const styles = useStyles();
	const { colors } = useTheme();
	const web = Platform.OS === "web";
	return (
		<View style={input.box}>
			<Options
				{...props}
				{...(!web && { dropdownIconColor: colors.muted })}
				style={web ? styles.select : styles.spinner}
			/>
			{web && (
				<View style={styles.chevron}>
					<Icon name="chevron-down" size={18} />
				</View>
			)}
		</View>
	);
}

/** iOS draws a tall wheel, so it goes in a dialog. */
function Wheel(props) {
	const t = useT();
	const { colors } = useTheme();
	const [open, setOpen] = useState(false);
	const close = () => setOpen(false);
	return (
		<>
			<PickerButton
				label={props.label}
				text={props.options.find(({ value }) => value === props.value)?.label}
				onPress={() => setOpen(true)}
			/>
			{open && (
				<Dialog title={props.label} onClose={close} actions={<Button grow title={t("common.done")} onPress={close} />}>
					<Options {...props} itemStyle={{ color: colors.text }} />
				</Dialog>
			)}
		</>
	);
}

const useStyles = makeStyles(({ colors, radius, space, type }) => ({
	spinner: { flex: 1, color: colors.text },
	select: {
		flex: 1,
		minWidth: 0,
		alignSelf: "stretch",
		paddingLeft: space.md,
		paddingRight: space.xxxl,
		appearance: "none",
		borderWidth: 0,
		borderRadius: radius.md,
		backgroundColor: colors.card,
		color: colors.text,
		fontFamily: "System",
		fontSize: Math.max(16, type.body),
	},
	chevron: { position: "absolute", right: space.md, pointerEvents: "none" },
}));
