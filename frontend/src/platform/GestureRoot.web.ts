// In a browser Gesture Handler needs no root, which keeps it out of the first bundle.
export { Fragment as GestureRoot } from "react";
