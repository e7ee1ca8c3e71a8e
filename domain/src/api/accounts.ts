import { z } from "zod";
import { CodeInput, DeletionInput, EmailInput, NamedProfileInput } from "../accounts/inputs";
import type { Endpoints } from "./endpoint";

const HOUR = 3600;
const GUESS_LIMIT = { max: 240, perSeconds: HOUR };

export const Role = z.enum(["user", "staff"]);
export const ProviderName = z.enum(["apple", "google"]);
export type ProviderName = z.infer<typeof ProviderName>;

export const NewSession = z.object({ token: z.string(), userId: z.string(), role: Role });
export type NewSession = z.infer<typeof NewSession>;

export const OfferedProvider = z.object({
  name: ProviderName,
  /** Whether tokens from the provider's own library on an iPhone are accepted. */
  iosLibrary: z.boolean(),
  /** Null when the provider cannot be used through a browser. */
  web: z.object({ clientId: z.string(), authorizeUrl: z.string() }).nullable(),
});
export type OfferedProvider = z.infer<typeof OfferedProvider>;

export const SignInMethods = z.object({ email: z.boolean(), providers: z.array(OfferedProvider) });
export type SignInMethods = z.infer<typeof SignInMethods>;

export const ProviderProof = z.object({
  provider: ProviderName,
  idToken: z.string().max(8000),
  /** The token's nonce is its SHA-256 in hex, so that a token alone opens nothing. */
  secret: z.string().min(16).max(200),
  /** Apple gives the name once, outside the token. */
  name: z.string().max(400).optional(),
  /** Apple's, traded for the token that deletion revokes. */
  authorizationCode: z.string().max(2000).optional(),
  redirectUri: z.string().max(2000).optional(),
});
export type ProviderProof = z.infer<typeof ProviderProof>;

export const Account = z.object({
  id: z.string(),
  displayName: z.string(),
  role: Role,
  /** Null when e-mail codes do not open this account. */
  email: z.string().nullable(),
  providers: z.array(z.object({ name: ProviderName, email: z.string().nullable() })),
});
export type Account = z.infer<typeof Account>;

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
    rateLimit: GUESS_LIMIT,
  },
  "POST /api/auth/provider": {
    summary: "Trades an Apple or Google ID token for a session, making the account if it is new",
    access: "public",
    body: ProviderProof,
    response: NewSession,
    rateLimit: GUESS_LIMIT,
  },
  "POST /api/auth/return": {
    summary: "Takes the form that a provider's page posts, and redirects to the app with it",
    access: "public",
    body: z.record(z.string(), z.string()),
    bodyBytes: 12_000,
  },
  "DELETE /api/auth/session": { summary: "Ends the caller's session", access: "member" },
  "DELETE /api/auth/sessions": {
    summary: "Ends the caller's sessions on every device",
    access: "member",
  },
  "GET /api/me": { summary: "The caller's account", access: "member", response: Account },
  "PATCH /api/me": {
    summary: "Changes the caller's display name or profile",
    access: "member",
    body: NamedProfileInput.partial(),
  },
  "DELETE /api/me": {
    summary: "Deletes the caller's account and ends its sessions",
    access: "member",
    body: DeletionInput,
  },
  "PUT /api/me/email": {
    summary: "Sets the account's address to one that a code proves, and ends its other sessions",
    access: "member",
    body: CodeInput,
    rateLimit: GUESS_LIMIT,
  },
  "POST /api/me/methods": {
    summary: "Links an Apple or Google account",
    access: "member",
    body: ProviderProof,
    rateLimit: GUESS_LIMIT,
  },
  "DELETE /api/me/methods/:name": {
    summary: "Removes `email`, `apple` or `google`; 409 for the last way to sign in",
    access: "member",
  },
  "GET /api/info/:name": {
    summary: "The `about`, `team`, `privacy` or `terms` page",
    access: "public",
    response: z.object({ title: z.string(), html: z.string() }),
  },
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
