import { Card, FieldFrame, Tray } from "@/components/ui";
import { LANGUAGE_OPTIONS } from "@/constants/languages";
import { TEXT_SCALES } from "@/constants/tokens";
import { useT } from "@/hooks/useT";
import { chooseLanguage } from "@/stores/account";
import { usePreferences } from "@/stores/preferences";

export function DisplaySettings() {
	const t = useT();
	const { language, mode, textSize } = usePreferences();
	const modes = [
		{ value: "dark", label: t("settings.dark"), icon: "moon-outline" },
		{ value: "light", label: t("settings.light"), icon: "sunny-outline" },
	];
	const sizes = Object.keys(TEXT_SCALES).map((size) => ({ value: size, label: t(`settings.sizes.${size}`) }));
	return (
		<Card>
			<Choice label={t("settings.language")} options={LANGUAGE_OPTIONS} value={language} onChange={chooseLanguage} />
			<Choice
				label={t("settings.theme")}
				options={modes}
				value={mode}
				onChange={(chosen) => usePreferences.setState({ mode: chosen })}
			/>
			<Choice
				label={t("settings.textSize")}
				options={sizes}
				value={textSize}
				onChange={(chosen) => usePreferences.setState({ textSize: chosen })}
			/>
		</Card>
	);
}

function Choice(props) {
	return (
		<FieldFrame label={props.label}>
			<Tray {...props} />
		</FieldFrame>
	);
}
