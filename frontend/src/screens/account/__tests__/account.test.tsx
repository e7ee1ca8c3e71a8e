import type { LocalIssuer } from "@ggr/backend/testing/localIssuer";
import type { LocalMail } from "@ggr/backend/testing/localMail";
import { fireEventAsync, screen, userEvent, waitFor } from "@testing-library/react-native";
import { signInAsync } from "expo-apple-authentication";
import { getItemAsync } from "expo-secure-store";
import { openAuthSessionAsync } from "expo-web-browser";
import { Platform } from "react-native";
import { GoogleOneTapSignIn } from "react-native-nitro-google-signin";
import { readDraft, writeDraft } from "../../../data/forms/drafts";
import { isFound, setFound } from "../../../data/progress/ticks";
import { storedOnDevice } from "../../../testing/deviceLimits";
import { launch } from "../../../testing/launch";
import { press } from "../../../testing/press";
import { withStandIn } from "../../../testing/standIn";

jest.mock("expo-apple-authentication", () => ({
  signInAsync: jest.fn(),
  AppleAuthenticationScope: { FULL_NAME: 0, EMAIL: 1 },
}));
jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock("react-native-nitro-google-signin", () => ({
  GoogleOneTapSignIn: {
    configure: jest.fn(),
    checkPlayServices: jest.fn(),
    presentExplicitSignIn: jest.fn(),
  },
}));

declare const loadBackend: () => Promise<typeof import("@ggr/backend/testing/index")>;

const env = {};
const backend = withStandIn({ env });
let issuer: LocalIssuer;
let mail: LocalMail;

beforeAll(async () => {
  const tools = await loadBackend();
  [issuer, mail] = [await tools.startLocalIssuer(), await tools.startLocalMail()];
  Object.assign(env, issuer.env, mail.env);
});
afterAll(() => Promise.all([issuer.close(), mail.close()]));

const type = async (label: string, text: string) =>
  fireEventAsync.changeText(await screen.findByLabelText(label), text);

/** Each phone's own provider answers through its library, and the other through the browser. */
beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(signInAsync).mockImplementation(
    async (options) =>
      ({
        identityToken: await issuer.token("apple", { aud: "apple-app", nonce: options?.nonce }),
        authorizationCode: "code",
        fullName: { givenName: "Ash" },
      }) as never,
  );
  jest.mocked(GoogleOneTapSignIn.presentExplicitSignIn).mockImplementation(async () => {
    const [{ nonce, webClientId: aud }] = jest.mocked(GoogleOneTapSignIn.configure).mock.lastCall!;
    return { data: { idToken: await issuer.token("google", { aud, nonce }) } } as never;
  });
  jest.mocked(openAuthSessionAsync).mockImplementation(async (address) => {
    const { client_id: aud, nonce, state } = Object.fromEntries(new URL(address).searchParams);
    const idToken = await issuer.token(aud === "apple-web" ? "apple" : "google", { aud, nonce });
    const user = JSON.stringify({ name: { firstName: "Ash" } });
    const { headers } = await backend.server.app.inject({
      method: "POST",
      url: "/api/auth/return",
      headers: { "content-type": "application/x-www-form-urlencoded" },
      payload: String(new URLSearchParams({ state, id_token: idToken, code: "code", user })),
    });
    return { type: "success", url: String(headers.location) } as never;
  });
});

test("a session lives in the keychain alone, and signing in and out loses no tick", async () => {
  await launch("/settings");
  setFound("game~map~chest", true);
  await press(/^Sign in/);
  await type("E-mail", "not an address");
  await press("Send code");
  await screen.findByText(/Enter an e-mail address/);
  await type("E-mail", "player@example.com");
  await press("Send code");
  const field = await screen.findByLabelText("Code");
  mail.refusing.add("player@example.com");
  await press("Send a new code");
  await screen.findByText(/The e-mail was not sent/);
  await fireEventAsync.changeText(field, mail.code() === "000000" ? "111111" : "000000");
  await screen.findByText(/That code is not right/);
  await fireEventAsync.changeText(field, mail.code());
  await press("Add to my account");
  await press("Account & Security");
  await screen.findByText(/your only way to sign in/);

  const session = JSON.parse((await getItemAsync("session.v1"))!);
  expect(JSON.stringify(storedOnDevice())).not.toContain(session.token);
  expect(isFound("game~map~chest")).toBe(true);

  await writeDraft(session.userId, "comment", { text: "Unsent" });
  backend.switches.networkError = true;
  await press("Sign out");
  await screen.findByText("Offline");
  expect(await readDraft(session.userId, "comment")).toBeNull();
  backend.switches.networkError = false;
  await waitFor(async () =>
    expect((await backend.server.call("GET /api/me", {}, session)).status).toBe(401),
  );
  expect(await getItemAsync("session.v1")).toBeNull();
  expect(isFound("game~map~chest")).toBe(true);
});

test("Apple signs in, Google is linked and removed, and deletion revokes Apple's token", async () => {
  const onIphone = Platform.OS === "ios";
  if (onIphone) jest.mocked(signInAsync).mockRejectedValueOnce({ code: "ERR_REQUEST_CANCELED" });
  else jest.mocked(openAuthSessionAsync).mockResolvedValueOnce({ type: "dismiss" } as never);
  await launch("/account");
  await press("Sign in");
  await press("Sign in with Apple");
  await waitFor(() => expect(onIphone ? signInAsync : openAuthSessionAsync).toHaveBeenCalled());
  await userEvent.press(
    await screen.findByRole("button", { name: "Sign in with Apple", busy: false }),
  );
  expect(screen.queryByText(/didn't finish/)).toBeNull();

  await press("Ash");
  await type("Display name", "Ember");
  await press("Save");
  await screen.findByRole("button", { name: "Ember" });

  await press("Link Google");
  await press("Remove Google");
  await screen.findByText(/your only way to sign in/);
  expect(GoogleOneTapSignIn.presentExplicitSignIn).toHaveBeenCalledTimes(onIphone ? 0 : 1);

  await press("Delete account");
  await type("Type DELETE to confirm", "DELETE");
  await press("Delete my account");
  await screen.findByText("Your account is deleted.");
  expect(issuer.revoked).toEqual(["refresh-code"]);
  expect(await getItemAsync("session.v1")).toBeNull();
});

test("a member follows another, and finds them on their own profile", async () => {
  const other = await backend.server.addMember();
  const member = await backend.signIn();
  await launch(`/profile/${other.id}`);
  await press("Follow");
  await screen.findByText("1 follower");
  screen.unmount();
  await launch("/profile");
  await press("Edit profile");
  await type("Setup", "A desk");
  await press("Close");
  await backend.server.call("PATCH /api/me", { body: { bio: "From the tablet" } }, member);
  await press("Edit profile");
  await screen.findByDisplayValue("From the tablet");
  expect(screen.getByLabelText("Setup")).toHaveDisplayValue("");
  await press("Restore what you left unsaved");
  await type("Display name", "Ember");
  await press("Save");
  await screen.findByText("A desk");
  await press(`Player ${other.id.slice(0, 4)}`);
  await press("Unfollow");
  await screen.findByRole("button", { name: "Follow" });
  const profile = await backend.server.call("GET /api/profiles/:id", { params: member });
  expect(profile.body).toMatchObject({
    displayName: "Ember",
    bio: "From the tablet",
    setup: "A desk",
    following: [],
  });

  screen.unmount();
  await launch("/account");
  await press("Sign out everywhere");
  await waitFor(async () => expect(await getItemAsync("session.v1")).toBeNull());
  expect((await backend.server.call("GET /api/me", {}, member)).status).toBe(401);
});
