import type { components } from "./generated/schema";

type Schemas = components["schemas"];

export type ServerErrorCode = Schemas["ErrorCode"];
export type TokenPair = Schemas["TokenPair"];
export type SignInResponse = Schemas["SignInResponse"];
export type Profile = Schemas["Profile"];
export type ProfileUpdate = Schemas["ProfileUpdate"];
export type PushRequest = Schemas["PushRequest"];
export type PushResponse = Schemas["PushResponse"];
export type PullResponse = Schemas["PullResponse"];
export type Leaderboard = Schemas["Leaderboard"];
export type LeaderboardEntry = Schemas["LeaderboardEntry"];
export type LeaderboardPeriod = Schemas["LeaderboardPeriod"];
export type ContentVersion = Schemas["ContentVersion"];
export type ContentDelta = Schemas["ContentDelta"];
