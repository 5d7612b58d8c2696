export const GUEST_USER_ID = "guest";

export interface Account {
  userId: string;
  email: string | null;
  displayName: string | null;
  /** The server has refused the refresh token. Learning goes on, and sync needs a new code. */
  isSessionExpired: boolean;
}

export const GUEST_ACCOUNT: Account = {
  userId: GUEST_USER_ID,
  email: null,
  displayName: null,
  isSessionExpired: false,
};

/** One side of a guest merge. */
export interface ProgressSummary {
  totalXp: number;
  lessonCount: number;
}

export function hasProgress({ totalXp, lessonCount }: ProgressSummary): boolean {
  return totalXp > 0 || lessonCount > 0;
}

export function canSync({ userId, isSessionExpired }: Account): boolean {
  return userId !== GUEST_USER_ID && !isSessionExpired;
}
