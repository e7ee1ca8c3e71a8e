import { changed, type WarningKind } from "../warningKinds";

/** A warning about a file, kept with its document until there is a build to tell. */
export interface Remark {
  line: number | undefined;
  message: string;
  kind: WarningKind;
}

export type Warn = (line: number | undefined, message: string, kind: WarningKind) => void;

export const RAW_SYNTAX = changed("Markup that players see as typed");
export const REDRAWN = changed("Text that is drawn differently");
export const FURNITURE = changed("Menus and controls left out");
export const REMOTE_PICTURE = changed("Pictures on other sites");
