import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ChecklistBody } from "../../components/checklists/ChecklistBody";
import { IconButton } from "../../components/shared/IconButton";
import { Screen } from "../../components/shared/Screen";
import { Loaded } from "../../components/shared/States";
import { useChecklist } from "../../data/checklists/checklists";
import { resetFound, useFoundCount } from "../../data/progress/ticks";
import type { RouteProps } from "../../navigation/screenTable";

export default function ChecklistScreen({ route }: RouteProps<"Checklist">): ReactElement {
  const { t } = useTranslation("checklists");
  const { id, marker } = route.params;
  const query = useChecklist(id);
  const ids = query.data?.locationIds ?? [];
  const reset = useFoundCount(ids) > 0 && (
    <IconButton icon="restart-alt" label={t("reset")} onPress={() => resetFound(ids)} />
  );
  return (
    <Screen title={query.data?.name ?? t("one")} actions={reset}>
      <Loaded query={query}>
        {(checklist) => <ChecklistBody key={id} checklist={checklist} markerId={marker} />}
      </Loaded>
    </Screen>
  );
}
