import type { ReactElement, ReactNode } from "react";
import { Column } from "./Stack";
import { Text } from "./Text";

export function Section({
  title,
  gap = 0,
  children,
}: {
  title: string;
  gap?: number;
  children: ReactNode;
}): ReactElement {
  return (
    <Column gap={8} paddingTop={8}>
      <Text type="eyebrow" color="muted" heading={2}>
        {title}
      </Text>
      <Column gap={gap}>{children}</Column>
    </Column>
  );
}
