import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";

export interface LocalMail {
  env: Record<string, string>;
  inbox: { to: string[]; text: string }[];
  /** Addresses that it refuses for now. */
  refusing: Set<string>;
  /** From the newest message. */
  code(): string;
  close(): Promise<void>;
}

/** A real SMTP server on the loopback address. It refuses mail for `bounce@…`. */
export async function startLocalMail(): Promise<LocalMail> {
  const inbox: LocalMail["inbox"] = [];
  const refusing = new Set<string>();
  const smtp = new SMTPServer({
    disabledCommands: ["STARTTLS", "AUTH"],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _, done) =>
      done(address.startsWith("bounce@") || refusing.has(address) ? new Error("Unknown") : null),
    async onData(message, { envelope }, done) {
      inbox.push({ to: envelope.rcptTo.map(({ address }) => address), text: await text(message) });
      done();
    },
  });
  await new Promise<void>((resolve) => smtp.listen(0, "127.0.0.1", resolve));
  const { port } = smtp.server.address() as AddressInfo;
  return {
    env: { SMTP_URL: `smtp://127.0.0.1:${port}`, MAIL_FROM: "guides@example.com" },
    inbox,
    refusing,
    code: () => /code is (\d+)/.exec(inbox.at(-1)!.text)![1]!,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
