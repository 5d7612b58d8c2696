import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "../components/AppText";
import { ControlIcon, type ControlIconName } from "../components/Icon";
import { COLORS } from "../constants/colors";
import { useTranslator } from "../hooks/useTranslator";
import type { Messages } from "../i18n/messages";
import { CategoriesScreen } from "../screens/CategoriesScreen";
import { HomeScreen } from "../screens/HomeScreen";
import { LeaderboardScreen } from "../screens/LeaderboardScreen";
import { ProfileScreen } from "../screens/ProfileScreen";
import type { TabParamList } from "./routes";

const Tab = createBottomTabNavigator<TabParamList>();
const TAB_BAR_HEIGHT = 58;

export function TabNavigator(): ReactElement {
  const { translate } = useTranslator();
  const insets = useSafeAreaInsets();

  function createOptions(
    name: keyof Messages["tabs"],
    icon: ControlIconName,
  ): BottomTabNavigationOptions {
    const label = translate(`tabs.${name}`);
    return {
      tabBarAccessibilityLabel: label,
      tabBarIcon: ({ color }) => <ControlIcon name={icon} size={22} color={String(color)} />,
      tabBarLabel: ({ color }) => (
        <AppText
          variant="caption"
          weight={600}
          color={String(color)}
          numberOfLines={1}
          allowFontScaling={false}
          style={styles.label}
        >
          {label}
        </AppText>
      ),
    };
  }

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: COLORS.accentText,
        tabBarInactiveTintColor: COLORS.dimText,
        tabBarLabelPosition: "below-icon",
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2 },
      }}
    >
      <Tab.Screen name="Home" component={HomeScreen} options={createOptions("home", "home")} />
      <Tab.Screen
        name="Categories"
        component={CategoriesScreen}
        options={createOptions("categories", "grid")}
      />
      <Tab.Screen
        name="Leaderboard"
        component={LeaderboardScreen}
        options={createOptions("leaderboard", "award")}
      />
      <Tab.Screen
        name="Profile"
        component={ProfileScreen}
        options={createOptions("profile", "user")}
      />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({ label: { fontSize: 11 } });
