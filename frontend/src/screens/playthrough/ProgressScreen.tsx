import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ProgressList } from "../../components/playthrough/ProgressList";
import { FaultStrip } from "../../components/shared/FaultStrip";
import { Screen } from "../../components/shared/Screen";
import { Empty, Loaded } from "../../components/shared/States";
import { useGuide } from "../../data/guides/guide";
import { useGoals } from "../../data/playthrough/goals";
import { usePlaythrough } from "../../data/playthrough/steps";
import type { RouteProps } from "../../navigation/screenTable";

export default function ProgressScreen({ route }: RouteProps<"Progress">): ReactElement {
  const { t } = useTranslation("playthrough");
  const { id } = route.params;
  const title = useGuide(id).data?.title;
  const playthrough = usePlaythrough(id);
  return (
    <Screen title={title ? t("titleOf", { title }) : t("title")}>
      <Loaded query={useGoals(id)}>
        {(goals) =>
          goals.groups.length > 0 ? (
            <>
              <FaultStrip queries={[playthrough]} />
              <ProgressList gameId={id} goals={goals} />
            </>
          ) : (
            <Empty icon="checklist" title={t("emptyTitle")} message={t("emptyMessage")} />
          )
        }
      </Loaded>
    </Screen>
  );
}
