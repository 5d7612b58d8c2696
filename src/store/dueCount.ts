import { shallowEqual } from "react-redux";
import type { ClockState } from "./clockSlice";
import type { RootState } from "./store";

/**
 * Returns the due count after `gradedCount` due items were graded, or null if it must be counted:
 * when it would reach 0, or when more items may have become due since the count in `state`.
 */
export function predictDueCount(
  state: RootState,
  currentClock: ClockState,
  gradedCount: number,
): number | null {
  const dueCount = state.progress.due.dueCount - gradedCount;
  return dueCount > 0 && shallowEqual(state.clock, currentClock) ? dueCount : null;
}
