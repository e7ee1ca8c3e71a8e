import { OperatorError } from "../settings";
import { withContext } from "./withContext";

export function staff(address: string, { remove = false }: { remove?: boolean }): Promise<void> {
  const email = address.trim().toLowerCase();
  return withContext(async ({ db }) => {
    const { numUpdatedRows } = await db
      .updateTable("users")
      .set({ role: remove ? "user" : "staff" })
      .where("email", "=", email)
      .executeTakeFirstOrThrow();
    if (!numUpdatedRows) {
      throw new OperatorError(`No account has the address ${email}. Sign in with it once first.`);
    }
    console.log(`${email} is ${remove ? "no longer" : "now"} a reviewer.`);
  });
}
