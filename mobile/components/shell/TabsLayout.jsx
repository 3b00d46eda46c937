import { Tabs } from "expo-router";
import { useLayout } from "@/hooks/useTheme";
import { TabBar } from "./TabBar";

export function TabsLayout() {
	const { wide } = useLayout();
	return (
		<Tabs
			backBehavior="history"
			tabBar={(props) => <TabBar {...props} />}
			screenOptions={{ headerShown: false, tabBarPosition: wide ? "top" : "bottom" }}
		/>
	);
}
