import { useMutation } from "@tanstack/react-query";
import type { ComponentProps, ReactElement } from "react";
import { useOnline } from "../../data/api/connection";
import { showNotice } from "../../data/notices";
import { Button } from "../shared/Button";

interface Props extends Omit<ComponentProps<typeof Button>, "onPress" | "busy"> {
  action: () => Promise<unknown>;
}

/** A button that calls the server: busy meanwhile, disabled offline, and showing any refusal. */
export function ActionButton({ action, disabled, ...button }: Props): ReactElement {
  const online = useOnline();
  const { mutate, isPending } = useMutation({
    mutationFn: action,
    onError: ({ message }) => showNotice({ message }),
  });
  return (
    <Button {...button} busy={isPending} disabled={disabled || !online} onPress={() => mutate()} />
  );
}
