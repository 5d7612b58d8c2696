import { createHmac, timingSafeEqual } from "node:crypto";

type Purpose = "email" | "ip" | "code" | "refresh-signature" | "refresh-successor";

/** `purpose` separates the uses of `secret`, so that no hash is valid in another role. */
export function computeKeyedHash(secret: string, purpose: Purpose, value: string): string {
  return createHmac("sha256", secret).update(`${purpose}:${value}`).digest("base64url");
}

export function isSameHash(first: string, second: string): boolean {
  const [firstBytes, secondBytes] = [Buffer.from(first), Buffer.from(second)];
  return firstBytes.length === secondBytes.length && timingSafeEqual(firstBytes, secondBytes);
}
