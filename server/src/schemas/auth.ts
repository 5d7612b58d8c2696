import { z } from "zod";
import { languageSchema } from "./common.js";
import { profileSchema } from "./profile.js";

const emailSchema = z
  .string()
  .normalize("NFKC")
  .trim()
  .toLowerCase()
  .max(254, { abort: true })
  .check(z.email({ pattern: z.regexes.html5Email }))
  .refine((email) => /@.+\./.test(email), { error: "must have a domain with a dot" })
  .meta({ description: "Case, surrounding spaces and full-width forms are ignored." });

const codeSchema = z
  .string()
  .normalize("NFKC")
  .overwrite((code) => code.replace(/[\s-]/g, ""))
  .refine((code) => /^\d{6}$/.test(code), { error: "must be six digits" })
  .meta({ description: "Six digits. Spaces, hyphens and full-width digits are accepted." });

export const codeRequestSchema = z
  .object({ email: emailSchema, uiLanguage: languageSchema.optional() })
  .meta({ id: "CodeRequest" });

export const codeVerificationSchema = z
  .object({ email: emailSchema, code: codeSchema })
  .meta({ id: "CodeVerification" });

export const refreshRequestSchema = z
  .object({ refreshToken: z.string().max(512) })
  .meta({ id: "RefreshRequest" });

export const tokenPairSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string() })
  .meta({ id: "TokenPair" });

export const signInResponseSchema = z
  .object({ ...tokenPairSchema.shape, user: profileSchema })
  .meta({ id: "SignInResponse" });

export type TokenPair = z.infer<typeof tokenPairSchema>;
