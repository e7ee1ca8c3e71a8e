import common from "./en/common.json";
import guides from "./en/guides.json";
import reader from "./en/reader.json";
import map from "./en/map.json";
import mapCanvas from "./en/mapCanvas.json";
import checklists from "./en/checklists.json";
import runs from "./en/runs.json";
import playthrough from "./en/playthrough.json";
import search from "./en/search.json";
import database from "./en/database.json";
import achievements from "./en/achievements.json";
import updates from "./en/updates.json";
import shelf from "./en/shelf.json";
import account from "./en/account.json";
import community from "./en/community.json";
import membership from "./en/membership.json";
import downloads from "./en/downloads.json";

/** One namespace per feature. */
export const english = {
  common,
  guides,
  reader,
  map,
  mapCanvas,
  checklists,
  runs,
  playthrough,
  search,
  database,
  achievements,
  updates,
  shelf,
  account,
  community,
  membership,
  downloads,
};
