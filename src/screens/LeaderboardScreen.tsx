import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../components/Button";
import { LargeHeader } from "../components/Header";
import { PillGroup } from "../components/PillGroup";
import { PlaceholderRows } from "../components/PlaceholderRows";
import { Screen } from "../components/Screen";
import { StateMessage } from "../components/StateMessage";
import { COLORS } from "../constants/colors";
import { useTranslator } from "../hooks/useTranslator";
import { useAppDispatch, useAppSelector } from "../store/hooks";
import { LEADERBOARD_PERIODS, type LeaderboardPeriod } from "../store/leaderboardSlice";
import { refreshLeaderboard } from "../store/leaderboardThunks";
import { selectIsGuest } from "../store/selectors";
import { OwnRank } from "./leaderboard/OwnRank";
import { RankingList } from "./leaderboard/RankingList";

export function LeaderboardScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { translate } = useTranslator();
  const isGuest = useAppSelector(selectIsGuest);
  const isSessionExpired = useAppSelector((state) => state.account.isSessionExpired);
  const [period, setPeriod] = useState<LeaderboardPeriod>("weekly");
  const { status, snapshot } = useAppSelector((state) => state.leaderboard[period]);
  const needsSignIn = isGuest || isSessionExpired;
  const hasRanking = !needsSignIn && snapshot !== null && snapshot.entries.length > 0;
  const refreshRanking = (): Promise<void> => dispatch(refreshLeaderboard(period));

  useFocusEffect(
    useCallback(() => {
      if (!needsSignIn) void dispatch(refreshLeaderboard(period));
    }, [dispatch, needsSignIn, period]),
  );

  function renderContent(): ReactElement {
    if (needsSignIn) {
      return (
        <StateMessage
          icon="podium"
          color={COLORS.xp}
          title={translate(isGuest ? "leaderboard.guestTitle" : "sync.expiredTitle")}
          message={translate(isGuest ? "leaderboard.guestMessage" : "sync.progressSafe")}
        >
          <Button
            label={translate(isGuest ? "welcome.signIn" : "signIn.title")}
            onPress={() => navigation.navigate("SignIn")}
          />
        </StateMessage>
      );
    }
    if (hasRanking)
      return (
        <RankingList
          period={period}
          snapshot={snapshot}
          isStale={status === "failed"}
          onRefresh={refreshRanking}
        />
      );
    if (status === "failed") {
      return (
        <StateMessage
          icon="cloud-off-outline"
          color={COLORS.information}
          title={translate("leaderboard.offlineTitle")}
          message={translate("leaderboard.offlineMessage")}
        >
          <Button
            variant="secondary"
            icon="refresh-cw"
            label={translate("common.retry")}
            onPress={refreshRanking}
          />
        </StateMessage>
      );
    }
    if (status !== "ready") return <PlaceholderRows />;
    return (
      <StateMessage
        icon="crown-outline"
        color={COLORS.xp}
        title={translate("leaderboard.emptyTitle")}
        message={translate("leaderboard.emptyMessage")}
      >
        <Button
          label={translate("history.chooseLesson")}
          onPress={() => navigation.navigate("Tabs", { screen: "Categories" })}
        />
      </StateMessage>
    );
  }

  const options = LEADERBOARD_PERIODS.map((value) => ({
    value,
    label: translate(`leaderboard.period.${value}`),
  }));
  return (
    <Screen
      gradientColor={COLORS.accent}
      isScrollable={!hasRanking}
      header={
        <View style={styles.header}>
          <LargeHeader title={translate("tabs.leaderboard")} />
          {!needsSignIn && (
            <PillGroup options={options} selectedValue={period} onSelect={setPeriod} />
          )}
        </View>
      }
      footer={
        !needsSignIn &&
        snapshot &&
        (hasRanking || !snapshot.currentUser) && <OwnRank currentUser={snapshot.currentUser} />
      }
    >
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: 8 } });
