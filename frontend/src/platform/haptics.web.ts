export function feelTick(found: boolean): void {
  // Absent in Safari and on most desktops.
  if ("vibrate" in navigator) navigator.vibrate(found ? 20 : 8);
}
