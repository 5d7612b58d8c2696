import { Router } from "express";
import { deleteUser, getProfile, updateProfile } from "../lib/profile/users.js";
import type { Services } from "../lib/services.js";
import { parseInput } from "../lib/validation.js";
import { parseSmallBody } from "../middlewares/jsonBody.js";
import { requireUser, type UserResponse } from "../middlewares/requireUser.js";
import { profileUpdateSchema } from "../schemas/profile.js";

export function createProfileRouter(services: Services): Router {
  const { pool, getCurrentTime } = services;
  const authorize = requireUser(services);
  const router = Router();

  router.get("/profile", authorize, async (_request, response: UserResponse) => {
    response.json(await getProfile(pool, response.locals.userId, getCurrentTime()));
  });

  router.put("/profile", authorize, parseSmallBody, async (request, response: UserResponse) => {
    const { userId } = response.locals;
    await updateProfile(pool, userId, parseInput(profileUpdateSchema, request.body));
    response.json(await getProfile(pool, userId, getCurrentTime()));
  });

  router.delete("/account", authorize, async (_request, response: UserResponse) => {
    await deleteUser(services, response.locals.userId);
    response.sendStatus(204);
  });

  return router;
}
