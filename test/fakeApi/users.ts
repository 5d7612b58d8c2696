import { randomUUID } from "node:crypto";
import { z } from "zod";
import type { Leaderboard, Profile } from "../../src/api/types";
import { LANGUAGES, type Language } from "../../src/domain/content";
import { getMonday, shiftDate } from "../../src/domain/dates";
import { getDisplayNameProblem, normalizeDisplayName } from "../../src/domain/displayName";
import { capDailyXp, DAILY_GOALS, type XpEvent } from "../../src/domain/xp";
import { createRecordStore } from "./records";
import { parseInput, Refusal } from "./refusal";

/** A sample of the server's blocklist. */
const BLOCKED_NAME = /\bfuck|仆街/i;

const profileUpdateSchema = z
  .object({
    displayName: z.string(),
    uiLanguage: z.enum(LANGUAGES),
    dailyGoal: z.literal(DAILY_GOALS),
    speechRate: z.number().min(0.5).max(1),
  })
  .partial();

export function createUser(email: string, uiLanguage: Language, now: Date) {
  return {
    id: randomUUID() as string,
    email,
    displayName: null as string | null,
    uiLanguage,
    dailyGoal: 20,
    speechRate: 0.9,
    createdAt: now.toISOString(),
    records: createRecordStore(),
  };
}

export type FakeUser = ReturnType<typeof createUser>;

function sumCappedXp(events: XpEvent[]) {
  const sumsByDate = new Map<string, { reviewXp: number; otherXp: number }>();
  for (const { localDate, reason, amount } of events) {
    const sums = sumsByDate.get(localDate) ?? { reviewXp: 0, otherXp: 0 };
    sums[reason === "review" ? "reviewXp" : "otherXp"] += amount;
    sumsByDate.set(localDate, sums);
  }
  return [...sumsByDate.values()].reduce(
    (xp, day) => xp + capDailyXp(day.reviewXp, day.otherXp),
    0,
  );
}

export function getProfile({ records, ...fields }: FakeUser, now: Date): Profile {
  const weekStart = getMonday(now.toISOString().slice(0, 10));
  const events = records.listRecords("xpEvents") as XpEvent[];
  const sumXpBefore = (date: string) =>
    sumCappedXp(events.filter((event) => event.createdAt < date));
  return {
    ...fields,
    totalXp: sumCappedXp(events),
    weeklyXp: sumXpBefore(shiftDate(weekStart, 7)) - sumXpBefore(weekStart),
    weekStart,
    lessonCount: records.listRecords("lessonProgress").length,
  };
}

function foldName(name: string) {
  return name.normalize("NFKC").toUpperCase().toLowerCase();
}

export function updateProfile(user: FakeUser, users: FakeUser[], body: unknown) {
  const changes = parseInput(profileUpdateSchema, body);
  if (changes.displayName !== undefined) {
    const name = normalizeDisplayName(changes.displayName);
    if (getDisplayNameProblem(name)) throw new Refusal(422, "display_name_invalid");
    if (BLOCKED_NAME.test(name)) throw new Refusal(422, "display_name_blocked");
    if (
      users.some((other) => other !== user && foldName(other.displayName ?? "") === foldName(name))
    ) {
      throw new Refusal(409, "display_name_taken");
    }
    changes.displayName = name;
  }
  Object.assign(user, changes);
}

export function getLeaderboard(
  caller: FakeUser,
  users: FakeUser[],
  period: string | null,
  now: Date,
): Leaderboard {
  const field = parseInput(z.enum(["weekly", "all"]), period) === "all" ? "totalXp" : "weeklyXp";
  const scores = users
    .filter((user) => user.displayName !== null)
    .map((user) => ({
      displayName: user.displayName!,
      xp: getProfile(user, now)[field],
      isCurrentUser: user === caller,
    }))
    .sort((first, second) => second.xp - first.xp);
  const entries = scores.map((score) => ({
    rank: scores.findIndex(({ xp }) => xp === score.xp) + 1,
    ...score,
  }));
  const ownEntry = entries.find((entry) => entry.isCurrentUser);
  return {
    entries: entries.filter(({ xp }) => xp > 0).slice(0, 100),
    currentUser: ownEntry ? { rank: ownEntry.rank, xp: ownEntry.xp } : null,
    weekEndsAt: `${shiftDate(getProfile(caller, now).weekStart, 7)}T00:00:00.000Z`,
  };
}
