import { storedOnDevice } from "../../../testing/deviceLimits";
import { setSession } from "../../session/session";
import { bookForSync, dropBook, loadProgress, progress } from "../progress";

const tick = (name: string) => progress().set("found", `g~m~${name}`, true);
const seen = () => [...progress().within("found", "g~m").keys()].map((id) => id.slice(4)).sort();

async function become(userId: string | null) {
  await setSession(userId ? { token: "token", userId, role: "user" } : null);
  await loadProgress();
}

test("the guest's progress joins the first account that syncs, and accounts stay apart", async () => {
  await become(null);
  await tick("guest");
  await become("first");
  expect(seen()).toEqual(["guest"]);
  await bookForSync("first");
  await tick("first");
  expect(seen()).toEqual(["first", "guest"]);

  await become(null);
  expect(seen()).toEqual(["guest"]);

  await become("second");
  expect(seen()).toEqual([]);
  await tick("second");
  // Starting to sync later keeps what the account ticked before it paid.
  await bookForSync("second");
  expect(seen()).toEqual(["second"]);

  await become("first");
  await bookForSync("first");
  expect(seen()).toEqual(["first", "guest"]);

  await dropBook("first");
  expect(seen()).toEqual([]);
  expect(Object.keys(storedOnDevice()).filter((key) => key.includes("/first/"))).toEqual([]);
  await become("second");
  await bookForSync("second");
  expect(seen()).toEqual(["second"]);
});
