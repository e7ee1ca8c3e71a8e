import type { ScreenTable } from "../../navigation/screenTable";

export type DownloadParams = {
  Downloads: undefined;
};

export const downloadScreens: ScreenTable<DownloadParams> = {
  Downloads: { path: "downloads", load: () => import("./DownloadsScreen") },
};
