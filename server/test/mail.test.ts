import { once } from "node:events";
import { createServer, type AddressInfo } from "node:net";
import { afterAll, expect, onTestFinished, test } from "vitest";
import { createSmtpMailer } from "../src/lib/auth/mailer.js";
import { DEFAULT_RATE_LIMITS } from "../src/lib/auth/rateLimiter.js";
import { REFUSED_DOMAIN, startSmtpServer } from "./helpers/smtpServer.js";
import { useTestServer } from "./helpers/testServer.js";

const SENDER = "Hou Lek <codes@example.com>";
const smtp = await startSmtpServer();
const mailer = createSmtpMailer(smtp.url, SENDER);
const server = await useTestServer({ mailer, rateLimits: DEFAULT_RATE_LIMITS });
afterAll(smtp.stop);

const postCodeRequest = (email: string) => server.api.post("/auth/code/request").send({ email });

function useMailServer(url: string) {
  server.services.mailer = createSmtpMailer(url, SENDER);
  onTestFinished(() => void (server.services.mailer = mailer));
}

test("the code that arrives by SMTP signs in", async () => {
  const email = "o'neil+tag@example.com";
  await server.requestCode(email);
  expect(smtp.messages.get(email)!.from!.value).toEqual([
    { name: "Hou Lek", address: "codes@example.com" },
  ]);
  await server.verifyCode(email, smtp.readCode(email)).expect(200);
});

test.each([
  ["en", "sign-in code"],
  ["zh-Hant", "登入驗證碼"],
  ["zh-Hans", "登录验证码"],
  ["ja", "ログインコード"],
  ["ko", "로그인 코드"],
  ["es", "código de acceso"],
  ["pt", "código de acesso"],
])("the message is written in %s", async (language, subject) => {
  await server.requestCode("ada@example.com", language);
  expect(smtp.messages.get("ada@example.com")!.subject).toContain(subject);
});

test("a refused message is a mail_failed error, logged without the address", async () => {
  const { body } = await postCodeRequest(`ada@${REFUSED_DOMAIN}`).expect(502);
  expect(body.code).toBe("mail_failed");
  expect(server.logLines.join("")).toContain('"responseCode":550');
  expect(server.logLines.join("")).not.toContain(REFUSED_DOMAIN);
});

test("failed messages do not use up the address's limit", async () => {
  for (let count = 1; count <= 5; count++) await postCodeRequest(`ada@${REFUSED_DOMAIN}`);
  expect((await postCodeRequest(`ada@${REFUSED_DOMAIN}`)).body.code).toBe("mail_failed");
});

test("a resend to an SMTP server that never answers fails and keeps the previous code", async () => {
  await server.requestCode("ada@example.com");
  const silentServer = createServer().listen(0, "127.0.0.1");
  await once(silentServer, "listening");
  onTestFinished(() => void silentServer.close());
  useMailServer(`smtp://127.0.0.1:${(silentServer.address() as AddressInfo).port}`);

  const { body } = await postCodeRequest("ada@example.com").timeout(25_000);
  expect(body.code).toBe("mail_failed");
  await server.verifyCode("ada@example.com", smtp.readCode("ada@example.com")).expect(200);
});
