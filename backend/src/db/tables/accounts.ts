import type { ProfileInput } from "@ggr/domain/accounts/inputs";
import type { Generated } from "kysely";
import type { Json } from "../json";

export interface AccountTables {
  users: {
    id: string;
    /** Only an address that its owner has proved, since a code sent there opens the account. */
    email: string | null;
    displayName: string;
    role: "user" | "staff";
    bio: Generated<string>;
    platforms: Generated<Json<ProfileInput["platforms"]>>;
    setup: Generated<string>;
    createdAt: string;
  };
  /** `usedAt` is right to within a day. */
  sessions: { tokenHash: string; userId: string; createdAt: string; usedAt: number };
  emailCodes: { emailHash: string; salt: string; codeHash: string; tries: number; endsAt: number };
  identities: {
    provider: "apple" | "google";
    subject: string;
    userId: string;
    /** Shown to the member. It opens no account, and only points its owner to this one. */
    email: string | null;
    clientId: string;
    /** Apple's, kept only to revoke it. */
    refreshToken: string | null;
  };
  /** Of ID tokens that were accepted and have not yet expired. */
  usedNonces: { nonce: string; endsAt: number };
  uploads: {
    id: string;
    /** Null once discarded; the row stays until its file is gone. */
    userId: string | null;
    /** Who may see it besides its owner. A `draft` is not attached to anything yet. */
    audience: "draft" | "owner" | "staff" | "everyone";
    createdAt: string;
  };
}
