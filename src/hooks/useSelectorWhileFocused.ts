import { useIsFocused } from "@react-navigation/native";
import { useAppSelector } from "../store/hooks";
import type { RootState } from "../store/store";

/**
 * Keeps its last value while another screen covers this one. A review then renders nothing
 * behind it, and numbers count up when the learner is back to see them.
 */
export function useSelectorWhileFocused<Value>(selector: (state: RootState) => Value): Value {
  const isFocused = useIsFocused();
  return useAppSelector(selector, (previous, next) => !isFocused || previous === next);
}
