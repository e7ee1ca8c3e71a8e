import type { ReactElement } from "react";
import { Text } from "./Text";

/** Why a field or a save was refused. */
export function ErrorText({
  error,
}: {
  error: { message?: string } | null | undefined;
}): ReactElement | null {
  if (!error?.message) return null;
  return (
    <Text role="alert" aria-live="assertive" type="caption" color="error">
      {error.message}
    </Text>
  );
}
