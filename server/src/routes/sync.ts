import { Router } from "express";
import type { Services } from "../lib/services.js";
import { parseRecords } from "../lib/sync/parseRecords.js";
import { pullRecords } from "../lib/sync/pull.js";
import { pushRecords } from "../lib/sync/push.js";
import { parseInput } from "../lib/validation.js";
import { parsePushBody } from "../middlewares/jsonBody.js";
import { requireUser, type UserResponse } from "../middlewares/requireUser.js";
import { pullQuerySchema, pushEnvelopeSchema } from "../schemas/sync.js";

export function createSyncRouter(services: Services): Router {
  const authorize = requireUser(services);
  const router = Router();

  router.post("/sync/push", authorize, parsePushBody, async (request, response: UserResponse) => {
    const { records, rejectedRecords } = parseRecords(parseInput(pushEnvelopeSchema, request.body));
    const totals = await pushRecords(services, response.locals.userId, records);
    response.json({ ...totals, rejectedRecords });
  });

  router.get("/sync/pull", authorize, async (request, response: UserResponse) => {
    const { since } = parseInput(pullQuerySchema, request.query);
    response.json(await pullRecords(services, response.locals.userId, since));
  });

  return router;
}
