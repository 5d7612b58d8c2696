import { z } from "zod";

const settingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, "must be a postgres:// URL"),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: "must be an smtp:// or smtps:// URL" }),
  MAIL_FROM: z.string().includes("@"),
  JWT_SECRET: z.string().min(32),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
});

function parseEnvironment<Settings>(schema: z.ZodType<Settings>): Settings {
  const result = schema.safeParse(process.env);
  if (result.success) return result.data;
  console.error(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  process.exit(1);
}

/** Exits the process if a setting is missing or invalid. */
export function readSettings(): z.infer<typeof settingsSchema> {
  return parseEnvironment(settingsSchema);
}

/** Exits the process if DATABASE_URL is missing or invalid. */
export function readDatabaseUrl(): string {
  return parseEnvironment(settingsSchema.pick({ DATABASE_URL: true })).DATABASE_URL;
}
