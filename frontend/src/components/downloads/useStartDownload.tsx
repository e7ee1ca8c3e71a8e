import type { Guide } from "@ggr/domain/content/guide";
import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useStarter } from "../../data/downloads/actions";
import type { Download } from "../../data/downloads/records";
import { OfferDialog } from "./OfferDialog";

export interface DownloadStart {
  /** Shows the size and the choice of pictures first. */
  choose(guide: Guide): void;
  /** Updates or tries again, as it was chosen before. */
  again(download: Download): void;
  /** To be rendered. */
  dialog: ReactNode;
}

/** Without Premium or Legend, either way opens the membership screen instead. */
export function useStartDownload(): DownloadStart {
  const navigation = useNavigation();
  const { isAllowed, start } = useStarter();
  const [offered, offer] = useState<Guide | null>(null);
  const ifAllowed = (go: () => void): void =>
    void isAllowed().then((allowed) =>
      allowed ? go() : navigation.navigate("Membership", { wants: "downloads" }),
    );
  return {
    choose: (guide) => ifAllowed(() => offer(guide)),
    again: ({ guide, withoutLargePictures }) => ifAllowed(() => start(guide, withoutLargePictures)),
    dialog: offered && <OfferDialog guide={offered} onStart={start} onClose={() => offer(null)} />,
  };
}
