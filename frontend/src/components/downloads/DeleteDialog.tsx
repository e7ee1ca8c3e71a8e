import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../shared/Button";
import { Dialog } from "../shared/Dialog";
import { Text } from "../shared/Text";

interface Props {
  title: string;
  message: string;
  onDelete: () => void;
  onClose: () => void;
  children?: ReactNode;
}

export function DeleteDialog({ title, message, onDelete, onClose, children }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog title={title} onClose={onClose}>
      <Text color="muted">{message}</Text>
      <Button
        look="danger"
        icon="delete-outline"
        label={t("delete")}
        onPress={() => {
          onClose();
          onDelete();
        }}
      />
      {children}
    </Dialog>
  );
}
