import { useMutation } from "@tanstack/react-query";
import { type ComponentProps, type ReactElement, useId } from "react";
import { useOnline } from "../../data/api/connection";
import { showNotice } from "../../data/notices";
import { Button } from "../shared/Button";

interface Props extends Omit<ComponentProps<typeof Button>, "onPress" | "busy"> {
  action: () => Promise<unknown>;
}

/** A button that calls the server: busy meanwhile, disabled offline, and showing any refusal. */
export function ActionButton({ action, disabled, ...button }: Props): ReactElement {
  const subject = useId();
  const online = useOnline();
  const { mutate, isPending } = useMutation({
    // Started in the tap itself, since only then may it open a window in a browser.
    mutationFn: (running: Promise<unknown>) => running,
    onError: ({ message }) => showNotice({ message }),
  });
  return (
    <Button
      subject={subject}
      {...button}
      busy={isPending}
      disabled={disabled || !online}
      onPress={() => mutate(action())}
    />
  );
}
