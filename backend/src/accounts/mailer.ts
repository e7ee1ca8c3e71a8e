import { z } from "zod";
import type { Context } from "../context";
import { Refusal } from "../http/refusal";
import { readSettings } from "../settings";

/** Under the app's own timeout, so that the player hears why no code came. */
const SMTP_TIMEOUT_MS = 8000;

const MailSettings = z
  .object({
    SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
    MAIL_FROM: z.string().optional(),
  })
  .refine(({ SMTP_URL, MAIL_FROM }) => !SMTP_URL || MAIL_FROM, {
    path: ["MAIL_FROM"],
    error: "Needed with SMTP_URL",
  });

export type SendCode = (email: string, code: string, minutes: number) => Promise<void>;

/** Null when the server has no way to send a code. */
export function codeSender({ env, demo }: Context): SendCode | null {
  const { SMTP_URL: url, MAIL_FROM: from } = readSettings(MailSettings, env);
  if (!url && !demo) return null;
  return async (email, code, minutes) => {
    if (demo) console.log(`Sign-in code for ${email}: ${code}`);
    if (!url) return;
    const { createTransport } = await import("nodemailer");
    const smtp = createTransport({
      url,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    });
    try {
      await smtp.sendMail({
        from,
        to: { name: "", address: email },
        subject: "Your Game Guide Reader code",
        text:
          `Your code is ${code}\n\nIt works once, for ${minutes} minutes. ` +
          "If you did not ask for it, you can ignore this message.\n",
      });
    } catch (error) {
      // The mail server's own words can quote the message or its address.
      const { code: kind, responseCode = "" } = error as { code?: string; responseCode?: number };
      console.error(`A sign-in e-mail was not sent: ${kind} ${responseCode}`);
      throw new Refusal(502, "mail_failed", "The code was not sent. Check the address and retry.");
    }
  };
}
