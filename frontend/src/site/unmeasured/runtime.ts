import React from "react";

// The app replaces a drawing and never hydrates it, so a store's server snapshot is its usual one.
const { useSyncExternalStore: read } = React;
React.useSyncExternalStore = (subscribe, snapshot) => read(subscribe, snapshot, snapshot);

// No frame is ever painted, so what waits for one, such as keeping an answer, never happens.
globalThis.requestAnimationFrame = () => 0;
