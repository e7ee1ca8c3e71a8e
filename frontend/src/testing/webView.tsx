import { act, waitFor } from "@testing-library/react-native";
import { File } from "expo-file-system";
import type { DOMWindow } from "jsdom";
import { type Ref, useEffect, useEffectEvent, useImperativeHandle, useRef } from "react";
import { View } from "react-native";
import type { WebViewProps } from "react-native-webview";

declare const loadJsdom: () => typeof import("jsdom");

const windows: DOMWindow[] = [];

/** The window of the newest WebView, once it shows a page. */
export function pageWindow(): Promise<DOMWindow> {
  return waitFor(() => {
    const newest = windows.at(-1);
    if (!newest?.document.querySelector(".leaf.open")) throw new Error("No page is on show");
    return newest;
  });
}

/** Runs a WebView's document, scripts and all, in jsdom. Nothing there has a size. */
export function WebView({ ref, ...props }: WebViewProps & { ref: Ref<unknown> }) {
  const own = useRef<DOMWindow>(null);
  useImperativeHandle(ref, () => ({
    injectJavaScript: (code: string) => void own.current?.eval(code),
  }));
  const hear = useEffectEvent((data: string) => {
    if (own.current) act(() => props.onMessage?.({ nativeEvent: { data } } as never));
  });

  const source = props.source as { uri?: string; html?: string };
  useEffect(() => {
    const { JSDOM } = loadJsdom();
    const { window } = new JSDOM(source.html ?? new File(source.uri ?? "").textSync(), {
      runScripts: "dangerously",
      beforeParse(page) {
        Object.assign(page, {
          ReactNativeWebView: { postMessage: (data: string) => setTimeout(() => hear(data)) },
          ResizeObserver: class {
            observe(): void {}
            disconnect(): void {}
          },
          IntersectionObserver: class {
            constructor(readonly hear: (entries: object[]) => void) {}
            observe(target: unknown): void {
              this.hear([{ target, isIntersecting: true }]);
            }
            disconnect(): void {}
          },
          FontFace: class {
            constructor(
              readonly family: string,
              readonly source: string,
            ) {}
          },
        });
        Object.assign(page.document, { fonts: new Set() });
      },
    });
    windows.push((own.current = window));
    return () => {
      own.current = null;
      windows.splice(windows.indexOf(window), 1);
      window.close();
    };
  }, [source]);

  return <View testID="web-view" {...props} />;
}
