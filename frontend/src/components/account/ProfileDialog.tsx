import { PLATFORMS, PROFILE_LIMITS, ProfileInput } from "@ggr/domain/accounts/inputs";
import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { changeAccount } from "../../data/account/account";
import { useDraftForm } from "../../data/forms/useDraftForm";
import { Dialog } from "../shared/Dialog";
import { FormField } from "../forms/FormField";
import { Section } from "../shared/Section";
import { Toggle } from "../shared/Toggle";
import { SubmitButton } from "../forms/SubmitButton";

interface Props {
  profile: ProfileInput;
  onClose: () => void;
}

export function ProfileDialog({
  profile: { bio, platforms, setup },
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation(["account", "common"]);
  const form = useDraftForm({
    name: "profile",
    schema: ProfileInput,
    initial: { bio, platforms, setup },
    save: changeAccount,
    onSaved: onClose,
  });
  const { value: chosen, onChange } = useController({
    control: form.control,
    name: "platforms",
  }).field;
  return (
    <Dialog title={t("profile.edit")} onClose={onClose}>
      {(["bio", "setup"] as const).map((name) => (
        <FormField
          key={name}
          control={form.control}
          name={name}
          label={t(`profile.${name}`)}
          limit={PROFILE_LIMITS[name]}
          multiline
        />
      ))}
      <Section title={t("profile.platforms")}>
        {PLATFORMS.map((platform) => (
          <Toggle
            key={platform}
            label={t(`platform.${platform}`)}
            value={chosen.includes(platform)}
            onChange={(on) =>
              onChange(PLATFORMS.filter((each) => (each === platform ? on : chosen.includes(each))))
            }
          />
        ))}
      </Section>
      <SubmitButton form={form} label={t("common:save")} />
    </Dialog>
  );
}
