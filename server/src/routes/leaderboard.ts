import { Router } from "express";
import { getLeaderboard } from "../lib/leaderboard.js";
import type { Services } from "../lib/services.js";
import { parseInput } from "../lib/validation.js";
import { requireUser, type UserResponse } from "../middlewares/requireUser.js";
import { leaderboardQuerySchema } from "../schemas/leaderboard.js";

export function createLeaderboardRouter(services: Services): Router {
  const { pool, getCurrentTime } = services;
  const router = Router();

  router.get("/leaderboard", requireUser(services), async (request, response: UserResponse) => {
    const { period } = parseInput(leaderboardQuerySchema, request.query);
    response.json(await getLeaderboard(pool, response.locals.userId, period, getCurrentTime()));
  });

  return router;
}
