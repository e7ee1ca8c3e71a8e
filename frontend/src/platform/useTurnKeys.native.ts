/** A keyboard on a phone or tablet types into the page frame, which hears the arrows itself. */
export function useTurnKeys(_enabled: boolean, _turn: (by: 1 | -1) => void): void {}
