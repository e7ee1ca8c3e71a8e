import { guideAddress } from "@ggr/domain/site/addresses";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DownloadButton } from "../../components/downloads/DownloadButton";
import { GuideDownload } from "../../components/downloads/GuideDownload";
import { BookmarksRow } from "../../components/guides/BookmarksRow";
import { LeadButton } from "../../components/guides/LeadButton";
import { OverviewHeader } from "../../components/guides/OverviewHeader";
import { OverviewTiles } from "../../components/guides/OverviewTiles";
import { ReadButtons } from "../../components/guides/ReadButtons";
import { WhatChanged } from "../../components/guides/WhatChanged";
import { ProgressLink } from "../../components/playthrough/ProgressLink";
import { SearchButton } from "../../components/search/SearchButton";
import { Screen } from "../../components/shared/Screen";
import { ShareButton } from "../../components/shared/ShareButton";
import { Loaded } from "../../components/shared/States";
import { HideAheadSwitch } from "../../components/spoilers/HideAheadSwitch";
import { isGone } from "../../data/api/client";
import { useGuide } from "../../data/guides/guide";
import type { RouteProps } from "../../navigation/screenTable";

export default function GuideOverviewScreen({ route }: RouteProps<"GuideOverview">): ReactElement {
  const { t } = useTranslation("guides");
  const query = useGuide(route.params.id);
  return (
    <Screen
      title={query.data?.title ?? t("guide")}
      actions={
        query.data &&
        !isGone(query.error) && (
          <>
            <ShareButton title={query.data.title} address={guideAddress(query.data.id)} />
            {query.data.pageCount > 0 && <DownloadButton guide={query.data} />}
          </>
        )
      }
      scroll
    >
      <Loaded query={query}>
        {(guide) => (
          <>
            <OverviewHeader guide={guide} />
            {guide.pageCount > 0 ? <ReadButtons guide={guide} /> : <LeadButton guide={guide} />}
            <SearchButton gameId={guide.id} />
            <GuideDownload guideId={guide.id} />
            <ProgressLink gameId={guide.id} />
            <OverviewTiles guide={guide} />
            {guide.pageCount > 0 && <BookmarksRow guideId={guide.id} />}
            {guide.pageCount > 1 && <HideAheadSwitch gameId={guide.id} />}
            <WhatChanged key={guide.id} guide={guide} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
