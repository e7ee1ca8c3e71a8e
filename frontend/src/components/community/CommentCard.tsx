import type { Comment } from "@ggr/domain/api/community";
import { foldText } from "@ggr/domain/community/foldText";
import { useNavigation } from "@react-navigation/native";
import { format } from "date-fns/format";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../shared/Button";
import { Column, Row } from "../shared/Stack";
import { Text } from "../shared/Text";
import { Touch } from "../shared/Touch";

interface Props {
  comment: Comment;
  /** Its buttons. */
  children: ReactNode;
}

export function CommentCard({ comment, children }: Props): ReactElement {
  const { t } = useTranslation("community");
  const navigation = useNavigation();
  const { userId, displayName, text, createdAt } = comment;
  const { whole, opening } = foldText(text);
  const [unfolded, setUnfolded] = useState(false);
  return (
    <Column backgroundColor="card" borderRadius="tile" paddingHorizontal="gutter" paddingBottom={4}>
      <Row columnGap={12} flexWrap="wrap" justifyContent="space-between" minHeight={44}>
        {userId ? (
          <Touch
            style={{ justifyContent: "center", flexShrink: 1, paddingVertical: 8 }}
            onPress={() => navigation.navigate("Profile", { id: userId })}
          >
            <Text type="strong" color="cyanText">
              {displayName}
            </Text>
          </Touch>
        ) : (
          <Text color="muted">{t("deletedUser")}</Text>
        )}
        <Text type="caption" color="muted">
          {format(createdAt, t("timeFormat"))}
        </Text>
      </Row>
      <Text selectable>{unfolded ? whole : (opening ?? whole)}</Text>
      <Row justifyContent="flex-end" flexWrap="wrap" minHeight={12} marginRight={-12}>
        {opening && (
          <Button
            look="quiet"
            label={t(unfolded ? "comments.less" : "comments.more")}
            aria-expanded={unfolded}
            onPress={() => setUnfolded(!unfolded)}
          />
        )}
        {children}
      </Row>
    </Column>
  );
}
