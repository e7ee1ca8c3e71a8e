import { recordError } from "@react-native-firebase/crashlytics";
import { render, screen, userEvent } from "@testing-library/react-native";
import Constants from "expo-constants";
import { Text } from "react-native";
import { CrashBoundary } from "../../components/shell/CrashBoundary";
import { reportFault, startCrashReports } from "../crashReports";

jest.mock("expo-constants", () => ({ expoConfig: { extra: {} } }));
jest.mock("@react-native-firebase/crashlytics", () => ({
  getCrashlytics: () => "instance",
  recordError: jest.fn(),
}));

test("without Firebase's files nothing is sent", () => {
  startCrashReports();
  reportFault(new Error("quiet"));
  expect(recordError).not.toHaveBeenCalled();
});

test("with them, a screen that throws is reported and can be tried again", async () => {
  Constants.expoConfig.extra.hasFirebase = true;
  require("../startUp");
  jest.spyOn(console, "error").mockImplementation(() => {});
  const fault = new Error("broken screen");
  let broken = true;
  function Fragile() {
    if (broken) throw fault;
    return <Text>Mended</Text>;
  }

  render(
    <CrashBoundary>
      <Fragile />
    </CrashBoundary>,
  );
  expect(recordError.mock.calls).toEqual([["instance", fault]]);

  broken = false;
  await userEvent.press(screen.getByRole("button", { name: "Try again" }));
  expect(screen.getByText("Mended")).toBeOnTheScreen();
});
