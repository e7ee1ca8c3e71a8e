import type { Guide } from "@ggr/domain/content/guide";
import { gameOf, ownerOf } from "@ggr/domain/ids";
import { markerAddress, pageAddress } from "@ggr/domain/site/addresses";
import type { Description } from "@ggr/domain/site/drawing";
import { openingOf, withoutSpoilers, wordsOf } from "@ggr/domain/site/publicPage";
import i18next from "i18next";
import { guideFacts } from "../components/guides/guideWords";
import { api, ApiError, isGone } from "../data/api/client";
import words from "../i18n/en/site.json";
import type { Route } from "./routeAt";

i18next.addResourceBundle("en", "site", words);
const t = i18next.getFixedT(null, "site");

/** Previews cut a summary at about this many characters. */
const SUMMARY_LENGTH = 160;
/** A picture narrower than this is an icon, and makes a poor preview. */
const LEAST_PICTURE_WIDTH = 200;

type Said = Partial<Description>;
type Describer = (params: Route["params"] & { id: string }, guide: Guide) => Promise<Said> | Said;

/** Undefined for what a guest may not see, or what is not there. */
function ifOpen<Answer>(
  answer: Promise<Answer>,
  ...statuses: number[]
): Promise<Answer | undefined> {
  return answer.catch((error: unknown) => {
    if (error instanceof ApiError && statuses.includes(error.status ?? 0)) return undefined;
    throw error;
  });
}

function summaryOf(html: string): string {
  const text = wordsOf(withoutSpoilers(openingOf(html), "…")).join(" ");
  const letters = [...text.slice(0, 4 * SUMMARY_LENGTH)];
  if (letters.length <= SUMMARY_LENGTH) return text;
  return `${letters
    .slice(0, SUMMARY_LENGTH)
    .join("")
    .replace(/ \S{0,20}$/, "")}…`;
}

function firstPicture(html: string): string | undefined {
  const tag = withoutSpoilers(openingOf(html))
    .match(/<img [^<>]*>/g)
    ?.find((each) => Number(/ width="(\d+)"/.exec(each)?.[1]) >= LEAST_PICTURE_WIDTH);
  return tag && / src="([^"]+)"/.exec(tag)?.[1];
}

const partOfGame =
  (name: keyof typeof words.parts): Describer =>
  (_, { title: game }) => {
    const part = t(`parts.${name}`);
    return { title: part, summary: t("part", { part, game }) };
  };

const entry: Describer = async ({ id }, { title: game }) => {
  const { name, artUrl } = await api("GET /api/entries/:id", { params: { id } });
  return { title: name, summary: t("entry", { name, game }), picture: artUrl };
};

/**
 * Screens about one game. Descriptions and requirements are left out, as nothing marks what in them
 * gives the story away.
 */
const OF_A_GAME: Partial<Record<Route["name"], Describer>> = {
  GuideOverview(_, guide) {
    const facts = guideFacts(i18next.getFixedT(null, "guides"), guide)
      .map(({ spoken, text }) => spoken ?? text)
      .join(", ");
    return { summary: guide.summary ?? t("guide", { game: guide.title, facts }) };
  },
  async Reader({ id, pageId }, { title: game }) {
    const wanted =
      pageId ?? (await api("GET /api/guides/:id/pages", { params: { id } })).items[0]?.id;
    if (!wanted || ownerOf(wanted) !== id) return { standing: "missing" };
    const { title, order, html } = await api("GET /api/pages/:id", { params: { id: wanted } });
    return {
      title,
      summary: summaryOf(html) || t("page", { order, game }),
      picture: firstPicture(html),
      canonical: pageAddress(wanted),
    };
  },
  async Map({ id, marker: markerId }, { title: game }) {
    const { name: map, isExtra } = await api("GET /api/maps/:id", { params: { id } });
    const marker =
      markerId && ownerOf(markerId) === id
        ? await ifOpen(api("GET /api/markers/:id", { params: { id: markerId } }), 403, 404)
        : undefined;
    if (!marker) {
      const standing = isExtra ? "unlisted" : "listed";
      return { standing, title: map, summary: t("map", { map, game }) };
    }
    return {
      title: `${marker.title} · ${map}`,
      summary: t("marker", { marker: marker.title, map, game }),
      picture: marker.imageUrl,
      canonical: markerAddress(marker.id),
    };
  },
  Item: entry,
  Creature: entry,
  async Achievement({ id }, { title: game }) {
    const { name, isSecret } = await api("GET /api/achievements/:id", { params: { id } });
    if (isSecret) return { standing: "unlisted", title: t("secretAchievement") };
    return { title: name, summary: t("achievement", { name, game }) };
  },
  async Checklist({ id }, { title: game }) {
    const list = await ifOpen(api("GET /api/checklists/:id", { params: { id } }), 403);
    if (!list) return { standing: "unlisted" };
    return { title: list.name, summary: t("checklist", { name: list.name, game }) };
  },
  async Article({ id }, { title: game }) {
    const { title: name, html } = await api("GET /api/updates/:id", { params: { id } });
    return { title: name, summary: summaryOf(html) || t("article", { name, game }) };
  },
  GameMaps: partOfGame("GameMaps"),
  Database: partOfGame("Database"),
  GameAchievements: partOfGame("GameAchievements"),
  Checklists: partOfGame("Checklists"),
  GameUpdates: partOfGame("GameUpdates"),
};

async function say({ name, params }: Route): Promise<Said> {
  if (name === "NotFound") return { standing: "missing" };
  if (name in words.tabs) {
    const tab = name as keyof typeof words.tabs;
    return { title: i18next.t(`tabs.${tab}`), summary: t(`tabs.${tab}`) };
  }
  if (name === "Info") {
    const page = await api("GET /api/info/:name", { params: { name: params.name ?? "" } });
    return { title: page.title };
  }
  const id = params.id ?? params.pageId ?? params.mapId;
  if (!id || name === "Profile") return { standing: "unlisted" };
  const guide = await api("GET /api/guides/:id", { params: { id: gameOf(id) } });
  const said = (await OF_A_GAME[name]?.({ ...params, id }, guide)) ?? { standing: "unlisted" };
  return {
    ...said,
    title: said.title ? `${said.title} · ${guide.title}` : guide.title,
    picture: said.picture ?? guide.coverUrl,
  };
}

export async function describe(route: Route, address: string): Promise<Description> {
  let said = await say(route).catch((error: unknown): Said => {
    if (isGone(error)) return { standing: "missing" };
    throw error;
  });
  if (said.standing === "missing")
    said = { standing: "missing", title: i18next.t("notFoundTitle") };
  return {
    standing: "listed",
    summary: t("app"),
    picture: null,
    canonical: address.replace(/\/?(\?.*)?$/, "") || "/guides",
    ...said,
    title: [said.title, i18next.t("appName")].filter(Boolean).join(" · "),
  };
}
