import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { type UpdateFilter, useUpdates } from "../../data/updates/updates";
import { RowGrid } from "../listing/RowGrid";
import { Picker } from "../shared/Picker";
import { Row } from "../shared/Stack";
import { Empty, Failure, Loaded, Loading } from "../shared/States";
import { UpdateCard } from "./UpdateCard";

const KINDS = ["news", "review", "preview", "video"] as const;

/** One game's updates or every game's, newest first. `kind` is the one chosen at first. */
export function UpdateList({ gameId, kind: firstKind }: UpdateFilter): ReactElement {
  const { t } = useTranslation("updates");
  const navigation = useNavigation();
  const [kind, setKind] = useState(KINDS.find((kind) => kind === firstKind));
  const updates = useUpdates({ gameId, kind });
  const { freshen, refetch, loadMore, loadMoreFailed, error } = updates;
  // A tab stays mounted, so coming back to it is when it looks for news.
  useEffect(() => navigation.addListener("focus", freshen), [navigation, freshen]);

  const options = [undefined, ...KINDS].map((value) => ({
    value,
    label: t(`kinds.${value ?? "all"}`),
  }));
  return (
    <>
      <Row paddingHorizontal="gutter" paddingTop={12} paddingBottom={6}>
        <Picker label={t("show")} options={options} value={kind} onChange={setKind} />
      </Row>
      <Loaded query={updates}>
        {(rows) => (
          <RowGrid
            rows={rows}
            renderRow={(row, index) => <UpdateCard row={row} index={index} />}
            showing={kind}
            onRefresh={refetch}
            onEndReached={loadMore}
            ListEmptyComponent={
              <Empty icon="article" title={t("emptyTitle")} message={t("emptyMessage")} />
            }
            ListFooterComponent={
              loadMore &&
              (loadMoreFailed && error ? <Failure error={error} onRetry={loadMore} /> : <Loading />)
            }
          />
        )}
      </Loaded>
    </>
  );
}
