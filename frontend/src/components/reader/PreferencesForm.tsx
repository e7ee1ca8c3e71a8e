import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PREF_CHOICES, prefs, setPrefs } from "../../data/prefs/prefs";
import { useIsTablet } from "../../theme/useIsTablet";
import { Choices } from "../shared/Choices";
import { IconButton } from "../shared/IconButton";
import { Column, Row } from "../shared/Stack";
import { Text } from "../shared/Text";
import { Toggle } from "../shared/Toggle";
import { useReducedMotion } from "./useReducedMotion";

const SIZES = [...PREF_CHOICES.textSize].sort((a, b) => a - b);

/** Every change applies at once, and is kept. A page from `plainText` has one more switch. */
export function PreferencesForm({ plainText }: { plainText?: boolean }): ReactElement {
  const { t } = useTranslation("reader", { keyPrefix: "preferences" });
  const chosen = prefs.useValue();
  const reducedMotion = useReducedMotion();
  const tablet = useIsTablet();

  function choice(name: "paper" | "typeface" | "navMode" | "theme", note?: string): ReactElement {
    const options = PREF_CHOICES[name].map((value) => ({
      value,
      label: t(value === "dark" ? "default" : value),
    }));
    return (
      <Column gap={6}>
        <Text type="eyebrow" color="muted">
          {t(name)}
        </Text>
        <Choices
          label={t(name)}
          options={options}
          value={chosen[name]}
          onChange={(value) => setPrefs({ [name]: value })}
        />
        <Note>{note}</Note>
      </Column>
    );
  }

  function sizeButton(by: 1 | -1): ReactElement {
    const textSize = SIZES[SIZES.indexOf(chosen.textSize) + by];
    return (
      <IconButton
        icon={by > 0 ? "text-increase" : "text-decrease"}
        label={t(by > 0 ? "larger" : "smaller")}
        disabled={!textSize}
        onPress={() => setPrefs({ textSize })}
      />
    );
  }

  return (
    <Column gap={14}>
      <Row role="group" aria-label={t("textSize")} justifyContent="space-between" gap={12}>
        <Text type="strong">{t("textSize")}</Text>
        <Row gap={12} paddingHorizontal={6} borderRadius="pill" backgroundColor="tile">
          {sizeButton(-1)}
          <Text type="button" aria-live="polite" center style={{ minWidth: 44 }}>
            {t("points", { size: chosen.textSize })}
          </Text>
          {sizeButton(1)}
        </Row>
      </Row>
      {plainText && (
        <Toggle
          label={t("originalLayout")}
          value={chosen.originalLayout}
          onChange={(originalLayout) => setPrefs({ originalLayout })}
        />
      )}
      {choice("paper")}
      {choice("typeface")}
      {choice("navMode", t(`${chosen.navMode}Detail`))}
      <Column>
        <Toggle
          label={t("animate")}
          value={chosen.animate}
          onChange={(animate) => setPrefs({ animate })}
        />
        <Note>{chosen.animate && reducedMotion && t("reducedMotion")}</Note>
        {tablet && (
          <Toggle
            label={t("pinContents")}
            value={chosen.pinContents}
            onChange={(pinContents) => setPrefs({ pinContents })}
          />
        )}
      </Column>
      {choice("theme")}
    </Column>
  );
}

function Note({ children }: { children: ReactNode }): ReactNode {
  return (
    !!children && (
      <Text type="caption" color="muted">
        {children}
      </Text>
    )
  );
}
