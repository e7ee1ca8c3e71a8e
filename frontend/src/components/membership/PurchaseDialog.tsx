import type { Entitlement } from "@ggr/domain/api/billing";
import { needlessBeside } from "@ggr/domain/billing/products";
import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useOnline } from "../../data/api/connection";
import type { PricedProduct } from "../../data/membership/billing";
import { TAKES_NO_MONEY, usePurchase } from "../../data/membership/shop";
import { showNotice } from "../../data/notices";
import { Button } from "../shared/Button";
import { Dialog } from "../shared/Dialog";
import { ErrorText } from "../shared/ErrorText";
import { Text } from "../shared/Text";

interface Props {
  product: PricedProduct;
  held: Entitlement[];
  onClose: () => void;
}

export function PurchaseDialog({ product, held, onClose }: Props): ReactElement {
  const { t } = useTranslation(["membership", "common"]);
  const purchase = usePurchase();
  const online = useOnline();
  const [needless] = useState(() => needlessBeside(held, [{ ...product, active: true }]));
  // Set in the tap itself, as a second one can come before the buttons are drawn disabled.
  const underWay = useRef(false);
  const name = t(`kind.${product.kind}`);

  function buy(): void {
    if (underWay.current) return;
    underWay.current = true;
    purchase.mutate(product.id, {
      onSuccess(bought) {
        if (bought) showNotice({ message: t("bought", { name }) });
        onClose();
      },
      onError: () => void (underWay.current = false),
    });
  }

  /** A purchase that has been sent cannot be called back. */
  function cancel(): void {
    if (!underWay.current) onClose();
  }

  return (
    <Dialog title={name} onClose={cancel}>
      <Text type="strong">{t(`price.${product.period}`, { price: product.price })}</Text>
      {needless.map(({ kind, period }, index) => (
        <Text key={index}>
          {t("makesNeedless", { name: t(`kind.${kind}`), period: t(`period.${period}`) })}
        </Text>
      ))}
      {TAKES_NO_MONEY && <Text color="muted">{t("demo")}</Text>}
      <ErrorText error={purchase.error} />
      <Button
        look="primary"
        label={t("confirm")}
        busy={purchase.isPending}
        disabled={!online}
        onPress={buy}
      />
      <Button label={t("common:cancel")} disabled={purchase.isPending} onPress={cancel} />
    </Dialog>
  );
}
