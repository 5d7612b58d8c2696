import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { AppText, SectionLabel } from "../components/AppText";
import { Button } from "../components/Button";
import { Screen } from "../components/Screen";
import { SettingsGroup, SettingsRow } from "../components/SettingsRow";
import { StatTiles } from "../components/StatTiles";
import { COLORS } from "../constants/colors";
import { useTranslator } from "../hooks/useTranslator";
import { useSelectorWhileFocused } from "../hooks/useSelectorWhileFocused";
import {
  selectAchievementStatuses,
  selectIsGuest,
  selectLearnedPhraseCount,
} from "../store/selectors";
import { AccountSection } from "./profile/AccountSection";
import { GeneralSettings } from "./profile/GeneralSettings";
import { PracticeSettings } from "./profile/PracticeSettings";
import { ProfileHeader } from "./profile/ProfileHeader";
import { SyncCard } from "./profile/SyncCard";

export function ProfileScreen(): ReactElement {
  const navigation = useNavigation();
  const { translate } = useTranslator();
  const isGuest = useSelectorWhileFocused(selectIsGuest);
  const { totalXp, longestStreak } = useSelectorWhileFocused((state) => state.progress.xp);
  const phraseCount = useSelectorWhileFocused(selectLearnedPhraseCount);
  const badges = useSelectorWhileFocused(selectAchievementStatuses);
  const badgeCounts = {
    count: badges.filter((badge) => badge.unlockedAt).length,
    total: badges.length,
  };
  return (
    <Screen gradientColor={COLORS.accent}>
      <ProfileHeader />
      <StatTiles
        stats={[
          { label: translate("stats.totalXp"), value: totalXp, color: COLORS.xp },
          { label: translate("stats.phrases"), value: phraseCount },
          { label: translate("stats.bestStreak"), value: longestStreak, color: COLORS.streak },
        ]}
      />
      {isGuest ? (
        <Button
          icon="upload-cloud"
          label={translate("profile.createAccount")}
          onPress={() => navigation.navigate("SignIn")}
        />
      ) : (
        <SyncCard />
      )}
      <SettingsGroup>
        <SettingsRow
          icon="chart-bar"
          label={translate("progress.title")}
          onPress={() => navigation.navigate("Progress")}
        />
        <SettingsRow
          icon="trophy"
          label={translate("achievements.title")}
          value={translate("common.countOfTotal", badgeCounts)}
          onPress={() => navigation.navigate("Achievements")}
        />
        <SettingsRow
          icon="history"
          label={translate("history.title")}
          onPress={() => navigation.navigate("History")}
        />
      </SettingsGroup>
      <GeneralSettings />
      <PracticeSettings />
      {!isGuest && <AccountSection />}
      <SectionLabel>{translate("profile.about")}</SectionLabel>
      <SettingsGroup>
        <SettingsRow
          icon="shield-lock"
          label={translate("privacy.title")}
          onPress={() => navigation.navigate("Privacy")}
        />
        <SettingsRow
          icon="heart"
          label={translate("credits.title")}
          onPress={() => navigation.navigate("Credits")}
        />
      </SettingsGroup>
      <AppText variant="caption" color={COLORS.secondaryText} isCentered>
        {translate("profile.premium")}
      </AppText>
    </Screen>
  );
}
