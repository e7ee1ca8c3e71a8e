import { z } from "zod";

/** Spaces, controls and lone marks, and the Hangul fillers and Braille blank, which draw nothing. */
const UNSEEN = "\\p{Z}\\p{Cc}\\p{Cf}\\p{M}\\u115f\\u1160\\u3164\\uffa0\\u2800";
const SOMETHING_SEEN = new RegExp(`[^${UNSEEN}]`, "u");
const ALL_UNSEEN = new RegExp(`[${UNSEEN}]`, "gu");

/** What a player types: trimmed, and refused in words that a form can show beside the field. */
export function typedText(limit: number, whenEmpty?: string): z.ZodString {
  const text = z.string().trim().max(limit, `Use at most ${limit} characters.`);
  return whenEmpty ? text.regex(SOMETHING_SEEN, whenEmpty) : text;
}

export const CODE_LENGTH = 6;
export const PROFILE_LIMITS = { displayName: 40, bio: 500, setup: 500 };
export const PLATFORMS = ["ps", "xbox", "pc", "nintendo", "mobile"] as const;

export const EmailInput = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .max(254, { error: "That e-mail address is too long.", abort: true })
    .regex(z.regexes.html5Email, "Enter an e-mail address, such as you@example.com."),
});
export type EmailInput = z.infer<typeof EmailInput>;

export const CodeInput = EmailInput.extend({
  code: z.string().trim().length(CODE_LENGTH, `Enter the ${CODE_LENGTH}-digit code.`),
});
export type CodeInput = z.infer<typeof CodeInput>;

export const NameInput = z.object({
  displayName: typedText(PROFILE_LIMITS.displayName, "Enter a display name.")
    .regex(/^\P{Cc}*$/u, "Keep the name to one line.")
    .refine(
      (name) => name.replace(ALL_UNSEEN, "").toLowerCase() !== "deleteduser",
      "Choose another name.",
    ),
});
export type NameInput = z.infer<typeof NameInput>;

export const ProfileInput = z.object({
  bio: typedText(PROFILE_LIMITS.bio),
  platforms: z.array(z.enum(PLATFORMS)).max(PLATFORMS.length),
  setup: typedText(PROFILE_LIMITS.setup),
});
export type ProfileInput = z.infer<typeof ProfileInput>;

export const NamedProfileInput = NameInput.extend(ProfileInput.shape);
export type NamedProfileInput = z.infer<typeof NamedProfileInput>;

export const DeletionInput = z.object({
  confirm: z
    .string()
    .trim()
    .regex(/^DELETE$/, "Type DELETE in capitals to confirm."),
});
export type DeletionInput = z.infer<typeof DeletionInput>;
