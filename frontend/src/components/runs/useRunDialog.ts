import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { showNotice } from "../../data/notices";

type Dialogs = typeof import("./dialogs");

// Their forms bring zod, which is half of what a guide's overview would otherwise load.
const load = (): Promise<Dialogs> => import("./dialogs");

/** The runs' dialogs while one is open. With `ahead` they load before the press, which may be offline. */
export function useRunDialog(
  ahead: boolean,
): [Dialogs | null, open: () => void, close: () => void] {
  const { t } = useTranslation();
  const [dialogs, setDialogs] = useState<Dialogs | null>(null);
  useEffect(() => {
    if (ahead) load().catch(() => {});
  }, [ahead]);
  const open = (): void =>
    void load().then(setDialogs, () => showNotice({ message: t("offlineAction") }));
  return [dialogs, open, () => setDialogs(null)];
}
