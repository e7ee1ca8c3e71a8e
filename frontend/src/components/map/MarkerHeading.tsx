import type { Category } from "@ggr/domain/content/map";
import { markerAddress } from "@ggr/domain/site/addresses";
import type { ReactElement } from "react";
import { CategoryBadge } from "../mapCanvas/CategoryBadge";
import { ShareButton } from "../shared/ShareButton";
import { Column, Row } from "../shared/Stack";
import { Text } from "../shared/Text";

interface Props {
  title: string;
  detail: string;
  category: Category | undefined;
  /** Screen readers say each new title. */
  announced?: boolean;
  /** The marker's id, if others can see it too. */
  sharedId?: string;
}

export function MarkerHeading({
  title,
  detail,
  category,
  announced,
  sharedId,
}: Props): ReactElement {
  return (
    <Row gap={12}>
      {category && <CategoryBadge category={category} size={40} />}
      <Column flex={1}>
        <Text
          type="title"
          heading={2}
          numberOfLines={3}
          aria-live={announced ? "polite" : undefined}
        >
          {title}
        </Text>
        {!!detail && (
          <Text type="caption" color="muted">
            {detail}
          </Text>
        )}
      </Column>
      {sharedId && <ShareButton title={title} address={markerAddress(sharedId)} />}
    </Row>
  );
}
