import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { isGone, isOffline } from "../../data/api/client";
import { RADIUS } from "../../theme/metrics";
import { usePalette } from "../../theme/usePalette";
import { Button } from "./Button";
import { FaultStrip } from "./FaultStrip";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

export function Loading(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.middle}>
      <ActivityIndicator aria-label={t("loading")} size="large" color={usePalette().cyanText} />
    </View>
  );
}

interface EmptyProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  message?: string;
  children?: ReactNode;
}

export function Empty({ icon, title, message, children }: EmptyProps): ReactElement {
  return (
    <View style={styles.middle}>
      <View style={[styles.disc, { backgroundColor: usePalette().tile }]}>
        <Icon name={icon} size={32} color="cyanText" />
      </View>
      <Text type="title" aria-live="polite" center>
        {title}
      </Text>
      {!!message && (
        <Text color="muted" aria-live="polite" center style={{ maxWidth: 420 }}>
          {message}
        </Text>
      )}
      {children}
    </View>
  );
}

export function Failure({ error, onRetry }: { error: Error; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const words: EmptyProps = isOffline(error)
    ? { icon: "cloud-off", title: t("offlineTitle"), message: t("offlineMessage") }
    : { icon: "error-outline", title: t("failedTitle"), message: error.message };
  return (
    <Empty {...words}>
      <Button label={t("retry")} onPress={onRetry} />
    </Empty>
  );
}

interface LoadedProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Draws a query's data, even when that is only cached; otherwise its failure or a spinner. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>): ReactNode {
  const { data, error, refetch } = query;
  if (data === undefined || isGone(error)) {
    return error ? <Failure error={error} onRetry={() => void refetch()} /> : <Loading />;
  }
  return (
    <>
      <FaultStrip queries={[query]} />
      {children(data)}
    </>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 12, padding: 32 },
  disc: { padding: 18, borderRadius: RADIUS.pill },
});
