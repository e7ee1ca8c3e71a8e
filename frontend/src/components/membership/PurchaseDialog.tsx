import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useOnline } from "../../data/api/connection";
import type { PricedProduct } from "../../data/membership/billing";
import { TAKES_NO_MONEY, usePurchase } from "../../data/membership/shop";
import { showNotice } from "../../data/notices";
import { Button } from "../shared/Button";
import { Dialog } from "../shared/Dialog";
import { ErrorText } from "../shared/ErrorText";
import { Text } from "../shared/Text";

export function PurchaseDialog({
  product,
  onClose,
}: {
  product: PricedProduct;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(["membership", "common"]);
  const purchase = usePurchase();
  const online = useOnline();
  const name = t(`kind.${product.kind}`);

  function finish(bought: boolean): void {
    if (bought) showNotice({ message: t("bought", { name }) });
    onClose();
  }

  return (
    <Dialog title={name} onClose={onClose}>
      <Text type="strong">{t(`price.${product.period}`, { price: product.price })}</Text>
      {TAKES_NO_MONEY && <Text color="muted">{t("demo")}</Text>}
      <ErrorText error={purchase.error} />
      <Button
        look="primary"
        label={t("confirm")}
        busy={purchase.isPending}
        disabled={!online}
        onPress={() => purchase.mutate(product.id, { onSuccess: finish })}
      />
      <Button label={t("common:cancel")} onPress={onClose} />
    </Dialog>
  );
}
