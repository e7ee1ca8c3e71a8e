// What `game-guide-reader preview` adds to the API. No other server has it.

/** On every reply of a preview, which is how the app knows to load its part. */
export const PREVIEW_HEADER = "x-preview";

/** Answers with a `PreviewState` once its `edition` differs from `?after=`, or after a few seconds. */
export const PREVIEW_PATH = "/api/preview";

export interface PreviewState {
  /** Changes each time that the folder has been read. */
  edition: string;
  errorCount: number;
  warningCount: number;
  /** Errors by file, then warnings by kind. */
  groups: {
    heading: string | null;
    problems: { place: string; message: string }[];
    leftOut: number;
  }[];
}
