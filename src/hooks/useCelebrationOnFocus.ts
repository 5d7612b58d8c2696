import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import { useStore } from "react-redux";
import { clearUncelebratedIds } from "../store/progressSlice";
import type { RootState } from "../store/store";

/** Opens Celebration when the learner returns to this screen with new badges. */
export function useCelebrationOnFocus(): void {
  const navigation = useNavigation();
  const store = useStore<RootState>();
  useFocusEffect(
    useCallback(() => {
      const achievementIds = store.getState().progress.uncelebratedIds;
      if (achievementIds.length === 0) return;
      store.dispatch(clearUncelebratedIds());
      navigation.navigate("Celebration", { achievementIds });
    }, [navigation, store]),
  );
}
