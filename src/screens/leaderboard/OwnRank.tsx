import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Button } from "../../components/Button";
import { useTranslator } from "../../hooks/useTranslator";
import type { LeaderboardSnapshot } from "../../store/leaderboardSlice";
import { RankRow } from "./RankRow";

/** `currentUser` is null until the learner has a display name. */
export function OwnRank({ currentUser }: Pick<LeaderboardSnapshot, "currentUser">): ReactElement {
  const navigation = useNavigation();
  const { translate } = useTranslator();
  if (currentUser)
    return (
      <RankRow
        {...currentUser}
        displayName={translate("leaderboard.you")}
        isCurrentUser
        hasAvatar={false}
      />
    );
  return (
    <Button
      variant="secondary"
      icon="edit-2"
      label={translate("leaderboard.chooseName")}
      onPress={() => navigation.navigate("DisplayName", { isSigningIn: false })}
    />
  );
}
