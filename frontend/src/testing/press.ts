import { fireEvent, screen } from "@testing-library/react-native";

/**
 * Waits for a control to be enabled, and presses it. It is looked up again at the last moment,
 * since the screen may have replaced it while the wait was ending.
 */
export async function press(name: string | RegExp, role = "button"): Promise<void> {
  const wanted = { name, disabled: false };
  await screen.findByRole(role, wanted);
  const control = screen.queryByRole(role, wanted);
  if (control) fireEvent.press(control);
  else await press(name, role);
}
