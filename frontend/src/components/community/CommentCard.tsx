import type { Comment } from "@ggr/domain/api/community";
import { useNavigation } from "@react-navigation/native";
import { format } from "date-fns/format";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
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
      <Text selectable>{text}</Text>
      <Row justifyContent="flex-end" flexWrap="wrap" minHeight={12} marginRight={-12}>
        {children}
      </Row>
    </Column>
  );
}
