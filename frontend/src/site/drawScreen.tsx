import type { Drawing } from "@ggr/domain/site/drawing";
import { type Query, QueryClientProvider } from "@tanstack/react-query";
import { renderToStaticMarkup } from "react-dom/server";
import { Dimensions, StyleSheet } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { PlainLinks } from "../components/shared/Touch";
import { Themed } from "../components/shell/Themed";
import { queryClient } from "../data/api/queryClient";
import { preload } from "../navigation/lazyScreen";
import { RootNavigator } from "../navigation/RootNavigator";
import { SCREENS } from "../navigation/routes";
import type { Route } from "./routeAt";

const DRAWN: Route["name"][] = ["Guides", "GuideOverview", "Reader"];
/**
 * The server cannot know the window, so it draws for each of these, and `beforeApp.web.ts` picks
 * the widest that fits. The first is for crawlers, and for browsers that run no scripts.
 */
const WINDOWS = [
  { from: 375, width: 390, height: 844 },
  { from: 0, width: 320, height: 640 },
  { from: 360, width: 360, height: 780 },
  { from: 396, width: 412, height: 900 },
  { from: 600, width: 820, height: 1180 },
];
/** A screen's answers can lead to further questions, as a page does to its neighbours. */
const MOST_ROUNDS = 4;
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const FRAME = /<iframe [^>]*><\/iframe>/;
/** Tamagui's rules. Each is written once, for all windows. */
const STYLE = /<style[^>]*>(.*?)<\/style>/gs;

function render({ state }: Route, { width, height } = WINDOWS[0]!): string {
  const size = { width, height, scale: 1, fontScale: 1 };
  Dimensions.set({ window: size, screen: size });
  return renderToStaticMarkup(
    <SafeAreaProvider initialMetrics={{ frame: { x: 0, y: 0, width, height }, insets: NO_INSETS }}>
      <QueryClientProvider client={queryClient}>
        <Themed>
          <PlainLinks value>
            <RootNavigator only={state} />
          </PlainLinks>
        </Themed>
      </QueryClientProvider>
    </SafeAreaProvider>,
  );
}

/** The queries that hooks want. A query's own options are only those of the last hook to name it. */
const wanted = new Map<Query, () => Promise<unknown>>();
const cache = queryClient.getQueryCache();
const build = cache.build.bind(cache);
cache.build = (client, options, state) => {
  const query = build(client, options, state);
  if (options.queryFn && (options as { enabled?: boolean }).enabled !== false) {
    wanted.set(query as unknown as Query, () => query.fetch(options));
  }
  return query;
};

/** Rendering declares the screen's queries and runs none. Runs them, until it declares no more. */
async function renderAnswered(route: Route): Promise<string> {
  for (let round = 0; ; round++) {
    wanted.clear();
    const html = render(route);
    const unasked = [...wanted].filter(([query]) => query.state.status === "pending");
    if (unasked.length === 0 || round === MOST_ROUNDS) return html;
    await Promise.all(unasked.map(([, ask]) => ask()));
  }
}

async function draw(route: Route): Promise<Drawing> {
  await preload(SCREENS[route.name]);
  try {
    const usual = await renderAnswered(route);
    const frame = FRAME.exec(usual)?.[0];
    const drawn = WINDOWS.map((window, at) => ({
      from: window.from,
      html: at === 0 ? usual : render(route, window),
    })).sort((a, b) => a.from - b.from);
    const others = drawn
      .filter(({ html }, at) => html !== drawn[at - 1]?.html)
      .map(({ from, html }) => {
        // An empty one stands for the usual drawing, and an empty frame for that drawing's.
        const own = html === usual ? "" : frame ? html.replace(frame, "<iframe></iframe>") : html;
        return `<template data-from="${from}">${own.replace(STYLE, "")}</template>`;
      });
    // The app adds its own rules to a sheet of this id, and so keeps them in order.
    const sheet = (StyleSheet as unknown as { getSheet(): HTMLStyleElement }).getSheet();
    const rules = new Set(
      drawn.flatMap(({ html }) => [...html.matchAll(STYLE)].map(([, css]) => css)),
    );
    return {
      styles: `<style id="${sheet.id}">${sheet.textContent}</style>`,
      body: `<style>${[...rules].join("")}</style><div class="t_dark">${usual.replace(STYLE, "")}</div>${others.join("")}`,
    };
  } finally {
    queryClient.clear();
  }
}

let last: Promise<unknown> = Promise.resolve();

/** Draws a screen as a new guest sees it. One at a time, as all share the app's one query cache. */
export async function drawScreen(route: Route): Promise<Drawing | null> {
  if (!DRAWN.includes(route.name)) return null;
  const drawing = last.then(() => draw(route));
  last = drawing.catch(() => {});
  return drawing;
}
