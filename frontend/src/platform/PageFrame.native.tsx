import type { FrameEvent } from "@ggr/domain/reader/frameMessages";
import { File, Paths } from "expo-file-system";
import { type ReactElement, useImperativeHandle, useMemo, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { WebView } from "react-native-webview";
import { reportFault } from "./crashReports";
import type { PageFrameProps } from "./pageFrameProps";

const FILE_NAME = "reader.html";
/** Any address that this left out would go to the system without being asked about. */
const ALL_ADDRESSES = ["*"];

/** On iPhones only a document that is itself a file may show downloaded pictures. */
function sourceOf(html: string): { uri: string } | { html: string } {
  try {
    const file = new File(Paths.document, FILE_NAME);
    if (!file.exists || file.textSync() !== html) file.write(html);
    return { uri: file.uri };
  } catch (error) {
    // A phone with no space left can still read online.
    reportFault(error);
    return { html };
  }
}

export function PageFrame({ ref, html, label, onEvent }: PageFrameProps): ReactElement {
  const view = useRef<WebView>(null);
  const source = useMemo(() => sourceOf(html), [html]);
  // The system ends a WebView's process when memory is short.
  const [life, setLife] = useState(0);
  const startOver = (): void => setLife(life + 1);

  useImperativeHandle(
    ref,
    () => ({
      send: (command) =>
        view.current?.injectJavaScript(`window.obey?.(${JSON.stringify(command)}); true`),
      focus: () => {},
    }),
    [],
  );

  return (
    <WebView
      key={life}
      ref={view}
      source={source}
      accessibilityLabel={label}
      originWhitelist={ALL_ADDRESSES}
      onShouldStartLoadWithRequest={({ url }) =>
        "uri" in source ? url.startsWith("file:") && url.endsWith(FILE_NAME) : url === "about:blank"
      }
      onMessage={({ nativeEvent }) => onEvent(JSON.parse(nativeEvent.data) as FrameEvent)}
      onContentProcessDidTerminate={startOver}
      onRenderProcessGone={startOver}
      allowFileAccess
      allowingReadAccessToURL={Paths.document.uri}
      allowsLinkPreview={false}
      dataDetectorTypes={["none"]}
      setSupportMultipleWindows={false}
      setBuiltInZoomControls={false}
      // The player sets the size in points. Android alone would multiply it by the system's.
      textZoom={100}
      bounces={false}
      overScrollMode="never"
      style={styles.clear}
    />
  );
}

const styles = StyleSheet.create({
  // The paper behind it shows until the first page is drawn.
  clear: { backgroundColor: "transparent" },
});
