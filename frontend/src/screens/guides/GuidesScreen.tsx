import { GUIDE_SORTS } from "@ggr/domain/guides/guideOrder";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { BrowseList } from "../../components/listing/BrowseList";
import { GuideRow } from "../../components/guides/GuideRow";
import { ResumeCard } from "../../components/guides/ResumeCard";
import { Picker } from "../../components/shared/Picker";
import { TabScreen } from "../../components/shared/TabScreen";
import { guideSource } from "../../data/guides/sources";
import { prefs, setPrefs } from "../../data/prefs/prefs";

export default function GuidesScreen(): ReactElement {
  const { t } = useTranslation(["guides", "common"]);
  const sort = prefs.useValue().guideSort;
  const source = useMemo(() => guideSource(sort), [sort]);
  return (
    <TabScreen title={t("common:tabs.Guides")}>
      <BrowseList
        source={source}
        Row={GuideRow}
        icon="menu-book"
        words={t("guideList", { returnObjects: true })}
        header={<ResumeCard />}
        control={
          <Picker
            label={t("sort.label")}
            options={GUIDE_SORTS.map((value) => ({ value, label: t(`sort.${value}`) }))}
            value={sort}
            onChange={(guideSort) => setPrefs({ guideSort })}
          />
        }
      />
    </TabScreen>
  );
}
