export const SIGN_IN_CODE_LENGTH = 6;

/** Ignores case, surrounding spaces and full-width forms, as the server does. */
export function normalizeEmail(email: string): string {
  return email.normalize("NFKC").trim().toLowerCase();
}

/** Removes spaces and hyphens, and converts full-width digits. */
export function normalizeCode(code: string): string {
  return code.normalize("NFKC").replace(/[\s-]/g, "");
}
