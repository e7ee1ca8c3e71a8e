import { z } from "zod";
import { CodeInput, EmailInput } from "../accounts/inputs";
import type { Endpoints } from "./endpoint";

const HOUR = 3600;
const Role = z.enum(["user", "staff"]);

export const NewSession = z.object({ token: z.string(), userId: z.string(), role: Role });
export type NewSession = z.infer<typeof NewSession>;

export const SignInMethods = z.object({ email: z.boolean() });
export type SignInMethods = z.infer<typeof SignInMethods>;

export const accountEndpoints = {
  "GET /api/auth/methods": {
    summary: "The ways to sign in that this server is set up for",
    access: "public",
    response: SignInMethods,
  },
  "POST /api/auth/email/code": {
    summary: "Sends a code to an e-mail address, whether or not it has an account",
    access: "public",
    body: EmailInput,
    rateLimit: { max: 120, perSeconds: HOUR },
  },
  "POST /api/auth/email/verify": {
    summary: "Trades the code for a session, making the account if it is new",
    access: "public",
    body: CodeInput,
    response: NewSession,
    rateLimit: { max: 240, perSeconds: HOUR },
  },
  "DELETE /api/auth/session": { summary: "Ends the caller's session", access: "member" },
  "POST /api/uploads": {
    summary: "Stores one picture, sent as multipart, for its owner's eyes only",
    access: "member",
    response: z.object({ url: z.string() }),
    rateLimit: { max: 120, perSeconds: HOUR },
  },
  "GET /api/uploads/:id": {
    summary: "An uploaded picture as WebP; 404 to anyone who may not see it",
    access: "viewer",
  },
} as const satisfies Endpoints;
