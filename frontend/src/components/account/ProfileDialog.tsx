import { NamedProfileInput, PLATFORMS, PROFILE_LIMITS } from "@ggr/domain/accounts/inputs";
import { type ReactElement, useEffect } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { changeAccount } from "../../data/account/account";
import { refresh } from "../../data/api/queries";
import { useDraftForm } from "../../data/forms/useDraftForm";
import { Dialog } from "../shared/Dialog";
import { FormField } from "../forms/FormField";
import { Section } from "../shared/Section";
import { Toggle } from "../shared/Toggle";
import { RestoreButton } from "../forms/RestoreButton";
import { SubmitButton } from "../forms/SubmitButton";

interface Props {
  profile: NamedProfileInput;
  onClose: () => void;
}

export function ProfileDialog({
  profile: { displayName, bio, platforms, setup },
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation(["account", "common"]);
  // Another device may have changed it since this screen was read.
  useEffect(() => void refresh("GET /api/profiles/:id"), []);
  const form = useDraftForm({
    name: "profile",
    schema: NamedProfileInput,
    initial: { displayName, bio, platforms, setup },
    edits: true,
    save: (_, changes) => changeAccount(changes),
    onSaved: onClose,
  });
  const { value: chosen, onChange } = useController({
    control: form.control,
    name: "platforms",
  }).field;
  return (
    <Dialog title={t("profile.edit")} onClose={onClose}>
      <RestoreButton form={form} />
      <FormField
        control={form.control}
        name="displayName"
        label={t("security.displayName")}
        limit={PROFILE_LIMITS.displayName}
      />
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
