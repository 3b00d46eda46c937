import { router } from "expo-router";
import { StyleSheet } from "react-native";
import { DisplaySettings } from "@/components/settings/DisplaySettings";
import { SignOutButton } from "@/components/settings/SignOutButton";
import { Badge, Card, ListRow, Row, Screen, Stack, Text } from "@/components/ui";
import { SETTINGS_MENU } from "@/constants/settingsMenu";
import { TAB_ICONS } from "@/constants/tabs";
import { useT } from "@/hooks/useT";
import { useTabs } from "@/hooks/useTabs";
import { useLayout } from "@/hooks/useTheme";
import { useAccount, useMember } from "@/stores/account";

/** One list on a phone; on a wide screen, the menu stands at the side. */
export function SettingsScreen({ property }) {
	const t = useT();
	const { split } = useLayout();
	const { overflow } = useTabs();
	return (
		<Screen title={t(overflow.length > 0 ? "tabs.more" : "tabs.settings")} width={split ? "page" : "form"}>
			{overflow.length > 0 && <OtherTabs names={overflow} />}
			{split ? (
				<Row gap="xxl" style={styles.columns}>
					<Stack gap="lg" style={styles.side}>
						<Menu property={property} />
						<SignOutButton />
					</Stack>
					<Stack grow>
						<DisplaySettings />
					</Stack>
				</Row>
			) : (
				<>
					<Menu property={property} />
					<DisplaySettings />
					<SignOutButton />
				</>
			)}
		</Screen>
	);
}

/** The tabs that the tray has no room for. */
function OtherTabs({ names }) {
	const t = useT();
	return (
		<>
			<Card flush>
				{names.map((name) => (
					<ListRow
						key={name}
						icon={`${TAB_ICONS[name]}-outline`}
						title={t(`tabs.${name}`)}
						onPress={() => router.navigate(`/${name}`)}
					/>
				))}
			</Card>
			<Text role="heading" aria-level={2} variant="heading">
				{t("tabs.settings")}
			</Text>
		</>
	);
}

function Menu({ property }) {
	const t = useT();
	const me = useAccount((state) => state.me);
	const { role } = useMember();
	return (
		<>
			<Card stripe="accent">
				<Stack gap={null}>
					<Text variant="large">{me.name}</Text>
					<Text variant="small" tone="muted">
						{me.email}
					</Text>
				</Stack>
				<Row wrap>
					<Badge tone="accent" label={t(`roles.${role}`)} />
					<Text variant="small" tone="muted">
						{property.name}
					</Text>
				</Row>
			</Card>
			<Card flush>
				{SETTINGS_MENU.filter((item) => item.roles.includes(role)).map((item) => (
					<ListRow key={item.href} icon={item.icon} title={t(item.label)} onPress={() => router.push(item.href)} />
				))}
			</Card>
		</>
	);
}

const styles = StyleSheet.create({ columns: { alignItems: "flex-start" }, side: { width: 340 } });
