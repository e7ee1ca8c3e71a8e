export interface ReaderKeys {
  turn(by: 1 | -1): void;
  /** By this share of the window. */
  scroll(share: number): void;
}
