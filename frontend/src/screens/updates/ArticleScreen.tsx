import type { ArticleDetail } from "@ggr/domain/api/updates";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DocumentView } from "../../components/reader/DocumentView";
import { Button } from "../../components/shared/Button";
import { openOutside } from "../../components/shared/openOutside";
import { Screen } from "../../components/shared/Screen";
import { Column } from "../../components/shared/Stack";
import { Loaded } from "../../components/shared/States";
import { Text } from "../../components/shared/Text";
import { GameLink } from "../../components/shelf/GameLink";
import { articleDate, scoreWords, siteOf } from "../../components/updates/articleWords";
import { useArticle } from "../../data/updates/updates";
import type { RouteProps } from "../../navigation/screenTable";
import { COLUMN_WIDTH } from "../../theme/metrics";

function Article({ article }: { article: ArticleDetail }): ReactElement {
  const { t } = useTranslation("updates");
  const { score, url } = article;
  const isVideo = article.kind === "video";
  const verdict =
    score === null ? undefined : (
      <Text type="title" color="limeText">
        {scoreWords(t, score)}
      </Text>
    );
  return (
    <>
      <Column alignSelf="center" width="100%" maxWidth={COLUMN_WIDTH} paddingHorizontal="gutter">
        <GameLink game={article.game} detail={articleDate(article)} trailing={verdict} />
        {url && (
          <Column paddingVertical={12}>
            <Button
              look={isVideo ? "primary" : "outline"}
              icon={isVideo ? "play-arrow" : "open-in-new"}
              label={isVideo ? t("watch") : t("visit", { site: siteOf(url) })}
              onPress={() => openOutside(url)}
            />
          </Column>
        )}
      </Column>
      <DocumentView title={article.title} html={article.html} />
    </>
  );
}

export default function ArticleScreen({ route }: RouteProps<"Article">): ReactElement {
  const { t } = useTranslation("updates");
  const query = useArticle(route.params.id);
  return (
    <Screen title={t(query.data ? `kind.${query.data.kind}` : "title")}>
      <Loaded query={query}>{(article) => <Article article={article} />}</Loaded>
    </Screen>
  );
}
