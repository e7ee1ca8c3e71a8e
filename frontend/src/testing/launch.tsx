import { render, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import App from "../../App";

/** Starts the whole app from a deep link, and waits for its first screen. */
export async function launch(path = "/guides"): Promise<void> {
  jest.spyOn(Linking, "getInitialURL").mockResolvedValue(`gameguidereader:/${path}`);
  render(<App />);
  await screen.findAllByRole("button");
}
