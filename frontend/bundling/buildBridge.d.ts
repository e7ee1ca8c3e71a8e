export default function buildBridge(): void;
