import { createTransport } from "nodemailer";
import type { Language } from "../../schemas/common.js";
import { buildCodeMessage } from "./codeMessage.js";

export interface Mailer {
  sendCode(email: string, code: string, language: Language): Promise<void>;
}

/** Below the app's 10 s request timeout, so that the learner sees the mail error. */
const SMTP_TIMEOUT_MS = 7000;

export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendCode(email, code, language) {
      await transport.sendMail({
        from,
        to: { name: "", address: email },
        headers: { "Content-Language": language },
        ...buildCodeMessage(code, language),
      });
    },
  };
}
