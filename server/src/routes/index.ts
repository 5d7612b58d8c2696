import { Router } from "express";
import type { Services } from "../lib/services.js";
import { createAuthRouter } from "./auth.js";
import { createContentRouter } from "./content.js";
import { createHealthRouter } from "./health.js";
import { createLeaderboardRouter } from "./leaderboard.js";
import { createProfileRouter } from "./profile.js";
import { createSyncRouter } from "./sync.js";

export function createRouter(services: Services): Router {
  return Router().use(
    createSyncRouter(services),
    createLeaderboardRouter(services),
    createContentRouter(services),
    createAuthRouter(services),
    createProfileRouter(services),
    createHealthRouter(services),
  );
}
