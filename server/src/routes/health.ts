import { Router } from "express";
import type { Services } from "../lib/services.js";

export function createHealthRouter({ pool }: Services): Router {
  return Router().get("/health", async (_request, response) => {
    await pool.query("SELECT 1");
    response.json({ status: "ok" });
  });
}
