import type { ChecklistSummary } from "@ggr/domain/api/checklists";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { FoundBar } from "../../components/checklists/FoundBar";
import { Card } from "../../components/shared/Card";
import { Icon } from "../../components/shared/Icon";
import { Screen } from "../../components/shared/Screen";
import { Column, Row } from "../../components/shared/Stack";
import { Empty, Loaded } from "../../components/shared/States";
import { Text } from "../../components/shared/Text";
import { Touch } from "../../components/shared/Touch";
import { useStayAwake } from "../../components/shared/useStayAwake";
import { useChecklistProgress, useChecklists } from "../../data/checklists/checklists";
import type { RouteProps } from "../../navigation/screenTable";

export default function ChecklistsScreen({ route }: RouteProps<"Checklists">): ReactElement {
  const { t } = useTranslation("checklists");
  useStayAwake();
  const query = useChecklists(route.params.id);
  return (
    <Screen title={t("title")} scroll>
      <Loaded query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <Empty icon="checklist" title={t("none")} message={t("noneHint")} />
          ) : (
            items.map((list, index) => <ChecklistRow key={list.id} list={list} stripe={index} />)
          )
        }
      </Loaded>
    </Screen>
  );
}

function ChecklistRow({ list, stripe }: { list: ChecklistSummary; stripe: number }): ReactElement {
  const { navigate } = useNavigation();
  const tally = useChecklistProgress(useMemo(() => [list], [list]));
  return (
    <Touch onPress={() => navigate("Checklist", { id: list.id })}>
      <Card stripe={stripe}>
        <Row gap={12}>
          <Column flex={1} gap={4}>
            <Text type="title">{list.name}</Text>
            <FoundBar {...tally} locked={list.lockedIds.length} />
          </Column>
          <Icon name="chevron-right" color="muted" />
        </Row>
      </Card>
    </Touch>
  );
}
