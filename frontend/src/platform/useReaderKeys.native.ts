import type { ReaderKeys } from "./readerKeys";

/** A keyboard on a phone or tablet types into the page frame, which hears the arrows itself. */
export function useReaderKeys(_enabled: boolean, _keys: ReaderKeys): void {}
