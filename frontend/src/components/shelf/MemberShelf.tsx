import { type Shelf, ShelfStatus } from "@ggr/domain/api/shelf";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useOnline } from "../../data/api/connection";
import { RowGrid } from "../listing/RowGrid";
import { Button } from "../shared/Button";
import { Choices } from "../shared/Choices";
import { Column, Row } from "../shared/Stack";
import { Empty } from "../shared/States";
import { ImportDialog } from "./ImportDialog";
import { ShelfRow } from "./ShelfRow";

const GROWS = { flexGrow: 1 };

interface Props {
  shelf: Shelf;
  onRefresh: () => Promise<unknown>;
}

export function MemberShelf({
  shelf: { items, pcStoreId, canUndoImport },
  onRefresh,
}: Props): ReactElement {
  const { t } = useTranslation("shelf");
  const navigation = useNavigation();
  const online = useOnline();
  const [shown, setShown] = useState<ShelfStatus>("playing");
  const [importing, setImporting] = useState(false);
  const rows = useMemo(() => items.filter(({ status }) => status === shown), [items, shown]);
  const options = ShelfStatus.options.map((value) => ({
    value,
    label: t("counted", {
      name: t(`${value}.name`),
      total: value === shown ? rows.length : items.length - rows.length,
    }),
  }));
  const header = (
    <Column gap={12} paddingTop={12} paddingBottom={6}>
      <Row flexWrap="wrap" gap={8}>
        <Button
          icon="add"
          label={t("add")}
          disabled={!online}
          onPress={() => navigation.navigate("AddGame")}
          style={GROWS}
        />
        <Button
          icon="download"
          label={t("import.title")}
          disabled={!online}
          onPress={() => setImporting(true)}
          style={GROWS}
        />
      </Row>
      <Choices label={t("shelf")} options={options} value={shown} onChange={setShown} />
    </Column>
  );
  return (
    <>
      <RowGrid
        rows={rows}
        renderRow={(game) => <ShelfRow game={game} />}
        showing={shown}
        onRefresh={onRefresh}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <Empty
            icon="sports-esports"
            title={t(`${shown}.emptyTitle`)}
            message={t(`${shown}.emptyMessage`)}
          />
        }
      />
      {importing && (
        <ImportDialog
          steamId={pcStoreId}
          canUndo={!!canUndoImport}
          onClose={() => setImporting(false)}
        />
      )}
    </>
  );
}
