import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { ChecklistBody } from "../../components/checklists/ChecklistBody";
import { ResetRow, ResetSheet } from "../../components/checklists/ResetSheet";
import { Button } from "../../components/shared/Button";
import { Icon } from "../../components/shared/Icon";
import { Screen } from "../../components/shared/Screen";
import { Loaded } from "../../components/shared/States";
import { useStayAwake } from "../../components/shared/useStayAwake";
import { useChecklist, useChecklistProgress } from "../../data/checklists/checklists";
import type { RouteProps } from "../../navigation/screenTable";

export default function ChecklistScreen({ route }: RouteProps<"Checklist">): ReactElement {
  const { t } = useTranslation(["checklists", "map"]);
  useStayAwake();
  const { id, marker } = route.params;
  const query = useChecklist(id);
  const { data } = query;
  const tally = useChecklistProgress(useMemo(() => (data ? [data] : []), [data]));
  const [resetting, setResetting] = useState(false);

  const reset = tally.found > 0 && (
    <Button
      look="quiet"
      label={t("map:reset.do")}
      aria-label={t("reset")}
      onPress={() => setResetting(true)}
    />
  );
  const sheet = resetting && data && (
    <ResetSheet note={t("resetNote")} onClose={() => setResetting(false)}>
      <ResetRow
        name={data.name}
        badge={<Icon name="checklist" size={32} color="cyanText" />}
        tally={tally}
        tickIds={() => data.locationIds}
      />
    </ResetSheet>
  );
  return (
    <Screen title={data?.name ?? t("one")} actions={reset} overlay={sheet}>
      <Loaded query={query}>
        {(checklist) => (
          <ChecklistBody key={id} checklist={checklist} tally={tally} openAt={marker} />
        )}
      </Loaded>
    </Screen>
  );
}
