import type { OfferedProvider, ProviderProof } from "@ggr/domain/api/accounts";
import { type ReactElement, useEffect } from "react";
import { askProvider, prepareToAsk } from "../../data/account/providers";
import { ActionButton } from "../forms/ActionButton";

interface Props {
  offer: OfferedProvider;
  label: string;
  onProof: (proof: ProviderProof) => Promise<void>;
}

export function ProviderButton({ offer, label, onProof }: Props): ReactElement {
  useEffect(prepareToAsk, []);
  const action = async (): Promise<void> => {
    const proof = await askProvider(offer);
    if (proof) await onProof(proof);
  };
  return (
    <ActionButton
      label={label}
      icon={offer.name === "apple" ? "apple" : undefined}
      action={action}
    />
  );
}
