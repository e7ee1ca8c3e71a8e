export interface AccountTables {
  users: {
    id: string;
    email: string | null;
    displayName: string;
    role: "user" | "staff";
    createdAt: string;
  };
  sessions: { tokenHash: string; userId: string; createdAt: string };
}
