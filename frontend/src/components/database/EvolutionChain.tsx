import type { Evolution } from "@ggr/domain/api/database";
import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "../shared/ListRow";
import { Section } from "../shared/Section";
import { Text } from "../shared/Text";
import { Artwork } from "./Artwork";

interface Props {
  chain: readonly Evolution[];
  currentId: string;
}

/** Stage by stage. Each line names what it evolves from, which is how branches show. */
export function EvolutionChain({ chain, currentId }: Props): ReactElement {
  const { t } = useTranslation("database");
  const navigation = useNavigation();
  const here = (
    <Text type="label" color="cyanText">
      {t("thisCreature")}
    </Text>
  );
  return (
    <Section title={t("evolution")}>
      {chain.map((link) => {
        const { id, name, stage, from } = link;
        const origin = from.length > 0 && t("evolvesFrom", { names: from.join(", ") });
        const open = (): void => navigation.dispatch(StackActions.push("Creature", { id }));
        return (
          <ListRow
            key={id}
            title={name}
            detail={[t("stage", { stage: stage + 1 }), origin].filter(Boolean).join(" · ")}
            leading={<Artwork entry={link} size={48} />}
            {...(id === currentId ? { trailing: here } : { onPress: open })}
          />
        );
      })}
    </Section>
  );
}
