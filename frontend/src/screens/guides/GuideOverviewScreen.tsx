import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BookmarksRow } from "../../components/guides/BookmarksRow";
import { OverviewHeader } from "../../components/guides/OverviewHeader";
import { OverviewTiles } from "../../components/guides/OverviewTiles";
import { ReadButtons } from "../../components/guides/ReadButtons";
import { WhatChanged } from "../../components/guides/WhatChanged";
import { Screen } from "../../components/shared/Screen";
import { Loaded } from "../../components/shared/States";
import { useGuide } from "../../data/guides/guide";
import type { RouteProps } from "../../navigation/screenTable";

export default function GuideOverviewScreen({ route }: RouteProps<"GuideOverview">): ReactElement {
  const { t } = useTranslation("guides");
  const query = useGuide(route.params.id);
  return (
    <Screen title={query.data?.title ?? t("guide")} scroll>
      <Loaded query={query}>
        {(guide) => (
          <>
            <OverviewHeader guide={guide} />
            {guide.pageCount > 0 && <ReadButtons guide={guide} />}
            <OverviewTiles guide={guide} />
            {guide.pageCount > 0 && <BookmarksRow guideId={guide.id} />}
            <WhatChanged key={guide.id} guide={guide} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
