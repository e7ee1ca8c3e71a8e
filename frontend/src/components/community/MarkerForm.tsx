import { LIMITS, MarkerInput, type Spot } from "@ggr/domain/community/inputs";
import type { GameMap } from "@ggr/domain/content/map";
import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useDraftForm } from "../../data/forms/useDraftForm";
import { submitMarker, useChosenPhoto } from "../../data/community/submissions";
import { useBenefit } from "../../data/membership/entitlements";
import { showNotice } from "../../data/notices";
import { PhotoField } from "../forms/PhotoField";
import { SubmitButton } from "../forms/SubmitButton";
import { LockedExtra } from "../map/LockedExtra";
import { ErrorText } from "../shared/ErrorText";
import { FormField } from "../forms/FormField";
import { Picker } from "../shared/Picker";
import { Column } from "../shared/Stack";
import { Text } from "../shared/Text";

interface Props {
  map: GameMap;
  spot: Spot;
  onSubmitted: () => void;
}

export function MarkerForm({ map, spot, onSubmitted }: Props): ReactElement {
  const { t } = useTranslation("community", { keyPrefix: "marker" });
  const photo = useChosenPhoto(map.id);
  const getsExtras = useBenefit("mapExtras", map.gameId);
  const form = useDraftForm({
    name: `marker ${map.id}`,
    schema: MarkerInput,
    initial: { categoryId: "", title: "", description: "" },
    save: async (input) => submitMarker(map.id, { ...input, ...spot }, await photo.ready()),
    onSaved() {
      photo.field.onChange(null);
      showNotice({ message: t("submitted") });
      onSubmitted();
    },
  });
  const { control } = form;
  const { field, fieldState } = useController({ control, name: "categoryId" });
  const floor = map.floors.length > 1 && map.floors.find(({ id }) => id === spot.floorId);
  const options = map.categories.map(({ id, name, isExtra }) => {
    const locked = !getsExtras && (isExtra || map.isExtra);
    return { value: id, label: name, locked, detail: locked ? t("extra") : undefined };
  });
  const isLocked = options.some(({ value, locked }) => locked && value === field.value);
  return (
    <>
      <Text color="muted">
        {t("where", { place: floor ? `${map.name}, ${floor.name}` : map.name })}
      </Text>
      <Column gap={6}>
        <Text type="strong">{t("category")}</Text>
        <Picker
          label={t("category")}
          options={options}
          value={field.value}
          onChange={field.onChange}
        />
        <ErrorText error={fieldState.error} />
      </Column>
      {isLocked && <LockedExtra gameId={map.gameId} />}
      <FormField control={control} name="title" label={t("title")} limit={LIMITS.title} />
      <FormField
        control={control}
        name="description"
        label={t("description")}
        limit={LIMITS.description}
        multiline
      />
      <PhotoField label={t("screenshot")} {...photo.field} disabled={form.submit.busy} />
      {!isLocked && <SubmitButton form={form} label={t("submit")} />}
    </>
  );
}
