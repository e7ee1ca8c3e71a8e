import common from "./en/common.json";
import community from "./en/community.json";
import downloads from "./en/downloads.json";
import guides from "./en/guides.json";
import membership from "./en/membership.json";
import runs from "./en/runs.json";

/** What the Guides tab and the work behind it can say. The rest comes with the first lazy screen. */
export const firstWords = { common, community, downloads, guides, membership, runs };
