export const GUTTER = 16;
/** The least height and width of anything that can be tapped. */
export const TARGET = 44;
export const TOP_BAR_HEIGHT = 64;
export const TAB_BAR_HEIGHT = 68;
/** Forms and running text grow no wider than this. */
export const COLUMN_WIDTH = 720;
export const RADIUS = { small: 12, tile: 16, dialog: 20, card: 24, bar: 32, pill: 999 };
/** A window is a tablet's when its shorter side is at least this. */
export const TABLET_FROM = 600;
/** A browse list has as many columns of cards as fit the window. */
export const LEAST_COLUMN_WIDTH = 360;
