import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { type ReactElement, type ReactNode, useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Easing, useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useHeldFocus } from "../../platform/useHeldFocus";
import { useDismiss } from "../../platform/useDismiss";
import { COLUMN_WIDTH, GUTTER, RADIUS } from "../../theme/metrics";
import { usePalette } from "../../theme/usePalette";
import { useCoverScreen } from "./BehindSheets";
import { IconButton } from "./IconButton";
import { MoreBelow } from "./MoreBelow";
import { usePaneSize } from "./Pane";
import { Text } from "./Text";
import { useDockWidth } from "./useDockWidth";
import { useNoticeClearance } from "./useNoticeClearance";

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Takes most of the screen and leaves scrolling to the children, for any plain list. */
  tall?: boolean;
  /** Leaves what is behind it visible and usable, as a map should be. */
  seeThrough?: boolean;
  /** In place of the title's text. */
  heading?: ReactNode;
  /** Hears how much of the screen a sheet that is not tall covers. */
  onHeight?: (height: number) => void;
}

/** The most that it covers of its pane. */
const SHARE = { modal: 0.85, seeThrough: 0.6 };
const GRIP_HEIGHT = 20;
const SLIDE = { duration: 180, easing: Easing.out(Easing.cubic) };
const NO_OFFSET = { top: 0, right: 0, bottom: 0, left: 0 };

/**
 * The app's one bottom sheet. It is open while it is rendered; put it in a screen's `overlay`.
 */
export function Sheet({
  title,
  onClose,
  children,
  tall,
  seeThrough,
  heading,
  onHeight,
}: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { width, height } = usePaneSize();
  const dockWidth = useDockWidth();
  const docked = seeThrough && dockWidth !== null;
  const tallest = height * SHARE[seeThrough && !docked ? "seeThrough" : "modal"];
  const snapPoints = useMemo(() => [tallest], [tallest]);
  // The sheet corrects this by measuring, and would otherwise wait a frame for that.
  const container = useSharedValue({ height: height - insets.top, offset: NO_OFFSET });
  const margins = docked
    ? { marginLeft: insets.left, marginRight: width - dockWidth }
    : { marginHorizontal: Math.max(0, (width - COLUMN_WIDTH) / 2) };
  const dialog = {
    ref: useHeldFocus(),
    role: "dialog",
    "aria-label": title,
    "aria-modal": !seeThrough,
  } as const;
  useDismiss(onClose);
  useCoverScreen(!seeThrough);
  const [covered, setCovered] = useState(0);
  useNoticeClearance(covered, docked ? dockWidth : null);
  const [overflows, setOverflows] = useState(false);
  const [atEnd, setAtEnd] = useState(false);
  const [arrived, setArrived] = useState(false);

  const backdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel=""
        appearsOnIndex={0}
        disappearsOnIndex={-1}
      />
    ),
    [],
  );
  const top = (
    <View style={styles.top}>
      <View style={styles.fill}>
        {heading ?? (
          <Text type="title" heading={2}>
            {title}
          </Text>
        )}
      </View>
      <IconButton icon="close" color="muted" label={t("close")} onPress={onClose} />
    </View>
  );

  return (
    <View
      testID={arrived ? "sheet" : "sliding-sheet"}
      accessibilityViewIsModal={!seeThrough}
      style={styles.layer}
    >
      <BottomSheet
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        snapPoints={tall ? snapPoints : undefined}
        enableDynamicSizing={!tall}
        maxDynamicContentSize={tallest}
        enablePanDownToClose
        // Otherwise the sheet takes the drags that should scroll a plain list.
        enableContentPanningGesture={!tall}
        containerLayoutState={container}
        topInset={insets.top}
        keyboardBlurBehavior="restore"
        animationConfigs={SLIDE}
        onChange={() => setArrived(true)}
        onClose={onClose}
        backdropComponent={seeThrough ? undefined : backdrop}
        backgroundComponent={null}
        handleComponent={Grip}
        style={[
          styles.sheet,
          margins,
          { backgroundColor: palette.surface, boxShadow: `0 0 0 1px ${palette.border}` },
        ]}
      >
        {tall ? (
          // Until the sheet has its height, a list without this bound would draw every row.
          <View {...dialog} style={[styles.fill, { maxHeight: tallest }]}>
            {top}
            {children}
          </View>
        ) : (
          <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) =>
              setAtEnd(contentOffset.y + layoutMeasurement.height >= contentSize.height - GUTTER)
            }
          >
            <View
              {...dialog}
              onLayout={({ nativeEvent }) => {
                const covers = Math.min(tallest, nativeEvent.layout.height + GRIP_HEIGHT);
                setCovered(covers);
                setOverflows(nativeEvent.layout.height + GRIP_HEIGHT - GUTTER > tallest);
                onHeight?.(covers);
              }}
            >
              {top}
              <View style={[styles.body, { paddingBottom: insets.bottom + GUTTER }]}>
                {children}
              </View>
            </View>
          </BottomSheetScrollView>
        )}
      </BottomSheet>
      {overflows && !atEnd && <MoreBelow style={margins} />}
    </View>
  );
}

function Grip(): ReactElement {
  return <View style={[styles.grip, { backgroundColor: usePalette().muted }]} />;
}

const styles = StyleSheet.create({
  layer: { position: "absolute", inset: 0, zIndex: 2, pointerEvents: "box-none" },
  sheet: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  top: { flexDirection: "row", alignItems: "center", gap: 8, paddingLeft: GUTTER, paddingRight: 6 },
  grip: {
    alignSelf: "center",
    width: 40,
    height: 4,
    marginVertical: (GRIP_HEIGHT - 4) / 2,
    borderRadius: RADIUS.pill,
    opacity: 0.5,
  },
  fill: { flex: 1 },
  body: { paddingHorizontal: GUTTER, paddingTop: 8, gap: 12 },
});
