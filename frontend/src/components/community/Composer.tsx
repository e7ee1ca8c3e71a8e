import { CommentInput, LIMITS } from "@ggr/domain/community/inputs";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useDraftForm } from "../../data/forms/useDraftForm";
import { useOnline } from "../../data/api/connection";
import { postComment } from "../../data/community/comments";
import { useUserId } from "../../data/session/session";
import { COLUMN_WIDTH } from "../../theme/metrics";
import { SubmitButton } from "../forms/SubmitButton";
import { Button } from "../shared/Button";
import { FormField } from "../forms/FormField";
import { Column } from "../shared/Stack";
import { useBottomSpace } from "../shared/useBottomSpace";
import { useNoticeClearance } from "../shared/useNoticeClearance";

/** Low enough that Post stays above a small phone's keyboard, however long the text is. */
const BOX = { minHeight: 70, maxHeight: 92 };

interface Props {
  pageId: string;
  onPosted: () => void;
}

function CommentForm({ pageId, onPosted }: Props): ReactElement {
  const { t } = useTranslation("community", { keyPrefix: "comments" });
  const form = useDraftForm({
    name: `comment ${pageId}`,
    schema: CommentInput,
    initial: { text: "" },
    save: (input) => postComment(pageId, input),
    onSaved: onPosted,
  });
  return (
    <>
      <FormField
        control={form.control}
        name="text"
        label={t("write")}
        limit={LIMITS.comment}
        multiline
        style={BOX}
      />
      <SubmitButton form={form} label={t("post")} />
    </>
  );
}

/** The compose box under a thread. For a guest it leads to sign-in. */
export function Composer(props: Props): ReactElement {
  const { t } = useTranslation("community", { keyPrefix: "comments" });
  const navigation = useNavigation();
  const userId = useUserId();
  const online = useOnline();
  const paddingBottom = useBottomSpace();
  const [height, setHeight] = useState(0);
  useNoticeClearance(height);
  return (
    <Column
      backgroundColor="surface"
      alignItems="center"
      paddingBottom={paddingBottom}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <Column
        width="100%"
        maxWidth={COLUMN_WIDTH}
        paddingHorizontal="gutter"
        paddingTop={12}
        gap={8}
      >
        {userId ? (
          <CommentForm key={`${userId} ${props.pageId}`} {...props} />
        ) : (
          <Button
            icon="edit"
            label={t("write")}
            disabled={!online}
            onPress={() => navigation.navigate("SignIn")}
          />
        )}
      </Column>
    </Column>
  );
}
