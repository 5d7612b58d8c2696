import { useNavigation } from "@react-navigation/native";
import type { StackNavigationProp } from "@react-navigation/stack";
import type { StackParamList } from "../../navigation/routes";
import { useAppSelector } from "../../store/hooks";

/** Removes the sign-in screens from the stack and continues with the name, Voice Check or tabs. */
export function useLeaveSignIn(): (needsDisplayName: boolean) => void {
  const navigation = useNavigation<StackNavigationProp<StackParamList>>();
  const isOnboarded = useAppSelector((state) => state.settings.isOnboarded);
  return (needsDisplayName) => {
    const nameParams = { isSigningIn: true };
    if (isOnboarded) {
      navigation.popToTop();
      if (needsDisplayName) navigation.navigate("DisplayName", nameParams);
    } else {
      const route = needsDisplayName
        ? { name: "DisplayName" as const, params: nameParams }
        : { name: "VoiceCheck" as const };
      navigation.reset({ routes: [route] });
    }
  };
}
