import type { Entitlement } from "@ggr/domain/api/billing";
import { BENEFITS, type EntitlementKind } from "@ggr/domain/billing/benefits";
import { isCovered } from "@ggr/domain/billing/products";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { PricedProduct } from "../../data/membership/billing";
import { Button } from "../shared/Button";
import { Card } from "../shared/Card";
import { Icon } from "../shared/Icon";
import { Column, Row } from "../shared/Stack";
import { Text } from "../shared/Text";

interface Props {
  kind: EntitlementKind;
  /** The kind's products, one for each period. */
  products: PricedProduct[];
  held: Entitlement[];
  /** The game whose Map Pass is offered. */
  game: string | undefined;
  stripe: number;
  disabled: boolean;
  onBuy: (product: PricedProduct) => void;
}

/** What a purchase gives comes from the table that the server enforces. */
export function PlanCard({
  kind,
  products,
  held,
  game,
  stripe,
  disabled,
  onBuy,
}: Props): ReactElement {
  const { t } = useTranslation("membership");
  const name = t(`kind.${kind}`);
  const offered = products.filter((product) => !isCovered(product, held));
  return (
    <Card stripe={stripe}>
      <Text type="title" heading={3}>
        {name}
      </Text>
      <Column gap={4}>
        {BENEFITS[kind].map((benefit) => (
          <Row key={benefit} gap={8}>
            <Icon name="check" size={18} color="limeText" />
            <Text style={{ flex: 1 }}>
              {kind === "mappass"
                ? t("passBenefit", { game: game ?? t("thisGame") })
                : t(`benefit.${benefit}`)}
            </Text>
          </Row>
        ))}
      </Column>
      <Row gap={8} flexWrap="wrap">
        {offered.map((product) => {
          const price = t(`price.${product.period}`, { price: product.price });
          return (
            <Button
              key={product.id}
              label={price}
              aria-label={t("buy", { name, price })}
              disabled={disabled}
              style={{ flexGrow: 1 }}
              onPress={() => onBuy(product)}
            />
          );
        })}
        {offered.length === 0 && (
          <Text type="strong" color="success">
            {t("covered")}
          </Text>
        )}
      </Row>
    </Card>
  );
}
