export { RunNoteDialog } from "./RunNoteDialog";
export { RunsDialog } from "./RunsDialog";
