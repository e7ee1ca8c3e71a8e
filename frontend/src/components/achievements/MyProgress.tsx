import type { Achievement } from "@ggr/domain/content/achievement";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type Edit, useGameProgress } from "../../data/achievements/progress";
import { useOnline } from "../../data/api/connection";
import { showNotice } from "../../data/notices";
import { useUserId } from "../../data/session/session";
import { TARGET } from "../../theme/metrics";
import { PhotoField } from "../forms/PhotoField";
import { Button } from "../shared/Button";
import { Column, Row } from "../shared/Stack";
import { Loaded } from "../shared/States";
import { Text } from "../shared/Text";
import { Tick } from "../shared/Tick";
import { DifficultyStars } from "./DifficultyStars";
import { HoursForm } from "./HoursForm";

/** A member's tick, ratings and screenshot. A guest is offered sign-in. */
export function MyProgress({ achievement }: { achievement: Achievement }): ReactElement {
  const { t } = useTranslation("achievements");
  const navigation = useNavigation();
  const progress = useGameProgress(achievement.gameId);
  const disabled = !useOnline();
  const change = (edit: Omit<Edit, "achievementId">, onSaved?: () => void): void =>
    progress.change({ achievementId: achievement.id, ...edit }, onSaved);

  if (!useUserId()) {
    return (
      <>
        <Text color="muted">{t("signInHint")}</Text>
        <Button label={t("signIn")} onPress={() => navigation.navigate("SignIn")} />
      </>
    );
  }
  return (
    <Loaded query={progress}>
      {(progressOf) => {
        const mine = progressOf(achievement.id);
        return (
          <>
            <Tick
              label={t("earned")}
              checked={mine.earned}
              onChange={(earned) => progress.tick(achievement.id, earned)}
            >
              <Text type="strong">{t("earned")}</Text>
            </Tick>
            <Column>
              <Row justifyContent="space-between" flexWrap="wrap" minHeight={TARGET + 4}>
                <Text type="strong">{t("myDifficulty")}</Text>
                {mine.myDifficulty !== null && (
                  <Button
                    look="quiet"
                    label={t("clearRating")}
                    disabled={disabled}
                    onPress={() => change({ myDifficulty: null })}
                  />
                )}
              </Row>
              <DifficultyStars
                label={t("myDifficulty")}
                value={mine.myDifficulty}
                disabled={disabled}
                onChange={(myDifficulty) => change({ myDifficulty })}
              />
            </Column>
            <HoursForm
              hours={mine.myHours}
              disabled={disabled}
              onSave={(myHours) =>
                change({ myHours }, () => showNotice({ message: t("hoursSaved") }))
              }
            />
            <PhotoField
              label={t("screenshot")}
              value={mine.screenshotUrl}
              disabled={disabled}
              onChange={(screenshotUrl) => change({ screenshotUrl })}
            />
          </>
        );
      }}
    </Loaded>
  );
}
