import { Router } from "express";
import { getContentDelta, getContentVersion } from "../lib/content/publishedContent.js";
import type { Services } from "../lib/services.js";
import { parseInput } from "../lib/validation.js";
import { contentQuerySchema } from "../schemas/content.js";

export function createContentRouter({ pool }: Services): Router {
  const router = Router();

  router.get("/content/version", async (_request, response) => {
    response.json(await getContentVersion(pool));
  });

  router.get("/content/phrases", async (request, response) => {
    const { since } = parseInput(contentQuerySchema, request.query);
    response.json(await getContentDelta(pool, since));
  });

  return router;
}
