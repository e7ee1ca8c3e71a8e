import { z } from "zod";
import { Refusal } from "../http/refusal";
import { type Environment, readSettings } from "../settings";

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

export type Mailer = (address: string, subject: string, text: string) => Promise<void>;

/** Null when no mail server is set. */
export function openMailer(env: Environment): Mailer | null {
  const { SMTP_URL: url, MAIL_FROM: from } = readSettings(MailSettings, env);
  if (!url) return null;
  return async (address, subject, text) => {
    const { createTransport } = await import("nodemailer");
    const smtp = createTransport({
      url,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    });
    try {
      await smtp.sendMail({ from, to: { name: "", address }, subject, text });
    } catch (error) {
      // The mail server's own words can quote the message or its address.
      const { code, responseCode = "" } = error as { code?: string; responseCode?: number };
      console.error(`An e-mail was not sent: ${code} ${responseCode}`);
      throw new Refusal(
        502,
        "mail_failed",
        "The e-mail was not sent. Check the address and retry.",
      );
    }
  };
}
