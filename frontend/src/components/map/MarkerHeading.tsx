import type { Category } from "@ggr/domain/content/map";
import type { ReactElement } from "react";
import { CategoryBadge } from "../mapCanvas/CategoryBadge";
import { Column, Row } from "../shared/Stack";
import { Text } from "../shared/Text";

interface Props {
  title: string;
  detail: string;
  category: Category | undefined;
  /** Screen readers say each new title. */
  announced?: boolean;
}

export function MarkerHeading({ title, detail, category, announced }: Props): ReactElement {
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
    </Row>
  );
}
