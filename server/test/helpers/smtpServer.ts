import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { simpleParser, type ParsedMail } from "mailparser";
import { SMTPServer } from "smtp-server";

export const REFUSED_DOMAIN = "refused.example.com";

/** Starts an SMTP server on loopback that keeps its messages and refuses REFUSED_DOMAIN. */
export async function startSmtpServer() {
  const messages = new Map<string, ParsedMail>();
  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, callback) {
      callback(address.endsWith(REFUSED_DOMAIN) ? new Error(`No mailbox ${address}`) : null);
    },
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then((message) => {
        for (const { address } of envelope.rcptTo) messages.set(address, message);
        callback();
      }, callback);
    },
  });
  await once(smtp.listen(0, "127.0.0.1"), "listening");
  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    messages,
    readCode: (email: string) => /\d{6}/.exec(messages.get(email)!.text!)![0],
    stop: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
