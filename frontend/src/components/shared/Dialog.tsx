import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { GUTTER, RADIUS } from "../../theme/metrics";
import { usePalette } from "../../theme/usePalette";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** The app's one dialog, for questions and short forms. It is open while it is rendered. */
export function Dialog({ title, onClose, children }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Modal
      transparent
      aria-label={title}
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.ground, { backgroundColor: palette.scrim }]}
      >
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={[styles.box, { backgroundColor: palette.surface }]}
          contentContainerStyle={styles.content}
        >
          <View style={styles.top}>
            <Text type="title" heading={2} style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" color="muted" label={t("close")} onPress={onClose} />
          </View>
          {children}
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, alignItems: "center", justifyContent: "center", paddingHorizontal: GUTTER },
  box: { flexGrow: 0, width: "100%", maxWidth: 440, maxHeight: "85%", borderRadius: RADIUS.dialog },
  content: { padding: 20, paddingTop: 10, gap: 12 },
  top: { flexDirection: "row", alignItems: "center" },
  title: { flex: 1 },
});
