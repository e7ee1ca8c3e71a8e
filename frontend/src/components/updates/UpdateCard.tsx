import type { ArticleRow } from "@ggr/domain/api/updates";
import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { RADIUS } from "../../theme/metrics";
import { Cover } from "../listing/Cover";
import { drawLandscape } from "../listing/generatedCover";
import { useColumns } from "../listing/RowGrid";
import { Card } from "../shared/Card";
import { Icon } from "../shared/Icon";
import { Picture } from "../shared/Picture";
import { Text } from "../shared/Text";
import { Touch } from "../shared/Touch";
import { articleDate, articleFacts } from "./articleWords";

const BELOW_LETTERING = { top: "66%", left: "50%" } as const;

interface Props {
  row: ArticleRow;
  index: number;
}

/** An update with its own picture and opening words. A screen reader reads it as one sentence. */
export const UpdateCard = memo(function UpdateCard({ row, index }: Props): ReactElement {
  const { t } = useTranslation("updates");
  const navigation = useNavigation();
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const { title, game, summary } = row;
  // Cards side by side are equally tall, and one without a picture would stand half empty.
  const standIn = useColumns() > 1 ? (game.coverUrl ?? drawLandscape(game.id).url) : null;
  const pictureUrl = row.pictureUrl ?? standIn;
  const facts = articleFacts(t, row);
  const date = articleDate(row);
  const spoken = [
    title,
    game.title,
    ...facts.map((fact) => fact.spoken ?? fact.text),
    date,
    summary,
  ];
  return (
    <Touch
      aria-label={spoken.filter(Boolean).join(", ")}
      onPress={() => navigation.navigate("Article", { id: row.id })}
      style={styles.target}
    >
      <Card stripe={index} style={styles.card}>
        {!!pictureUrl && pictureUrl !== failedUrl && (
          <Picture
            url={pictureUrl}
            style={styles.picture}
            contentPosition={row.pictureUrl ? "center" : BELOW_LETTERING}
            onError={() => setFailedUrl(pictureUrl)}
          />
        )}
        <View style={styles.words}>
          <Text type="title" numberOfLines={3}>
            {title}
          </Text>
          {!!summary && (
            <Text type="caption" color="muted" numberOfLines={3}>
              {summary}
            </Text>
          )}
        </View>
        <View style={styles.foot}>
          <Cover game={game} width={32} />
          <View style={styles.about}>
            <View style={styles.facts}>
              {facts.map(({ icon, text }) => (
                <View key={icon} style={styles.fact}>
                  <Icon name={icon} size={15} color="cyanText" />
                  <Text type="label">{text}</Text>
                </View>
              ))}
            </View>
            <Text type="caption" color="muted" numberOfLines={2}>
              {`${game.title} · ${date}`}
            </Text>
          </View>
        </View>
      </Card>
    </Touch>
  );
});

const styles = StyleSheet.create({
  target: { flexGrow: 1, borderRadius: RADIUS.card },
  card: { flexGrow: 1, padding: 12, paddingTop: 15, gap: 10 },
  picture: { width: "100%", aspectRatio: 2.2, borderRadius: RADIUS.tile },
  words: { flexGrow: 1, gap: 4, paddingHorizontal: 4 },
  foot: { flexDirection: "row", alignItems: "center", gap: 10, paddingHorizontal: 4 },
  about: { flex: 1, gap: 2 },
  facts: { flexDirection: "row", flexWrap: "wrap", columnGap: 12 },
  fact: { flexDirection: "row", alignItems: "center", gap: 4 },
});
