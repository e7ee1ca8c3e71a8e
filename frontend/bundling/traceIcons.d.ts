export default function traceIcons(): void;
