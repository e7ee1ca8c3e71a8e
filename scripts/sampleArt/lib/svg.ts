import type { Point } from "./geometry";

export const short = (value: number): number => Math.round(value * 100) / 100;

export const svg = (width: number, height: number, body: string, scale = 1): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${width * scale}" height="${height * scale}" viewBox="0 0 ${width} ${height}" stroke-linecap="round" stroke-linejoin="round">${body}</svg>`;

export const trace = (line: readonly Point[]): string =>
  `M${line.map(([x, y]) => `${short(x)} ${short(y)}`).join("L")}`;

export const fill = (d: string, color: string, opacity = 1): string =>
  `<path d="${d}" fill="${color}"${opacity < 1 ? ` opacity="${short(opacity)}"` : ""}/>`;

export const stroke = (d: string, color: string, width: number, more = ""): string =>
  `<path d="${d}" fill="none" stroke="${color}" stroke-width="${short(width)}" ${more}/>`;

/** Path data for an ellipse, so that thousands can share one element. */
export const oval = (x: number, y: number, rx: number, ry = rx): string =>
  `M${short(x - rx)} ${short(y)}a${short(rx)} ${short(ry)} 0 1 0 ${short(rx * 2)} 0a${short(rx)} ${short(ry)} 0 1 0 ${short(-rx * 2)} 0Z`;

export const box = (x: number, y: number, width: number, height: number): string =>
  `M${short(x)} ${short(y)}h${short(width)}v${short(height)}h${short(-width)}Z`;

export const dot = (x: number, y: number, radius: number, color: string, opacity = 1): string =>
  fill(oval(x, y, radius), color, opacity);

export const place = (x: number, y: number, body: string, scale = 1, turn = 0): string =>
  `<g transform="translate(${short(x)} ${short(y)}) rotate(${short(turn)}) scale(${short(scale)})">${body}</g>`;

export const mirrored = (half: string): string => `${half}<g transform="scale(-1 1)">${half}</g>`;

export const times = (count: number, draw: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => draw(index)).join("");

/** Fills a shape with colours that run from its top to its bottom. */
export function fade(d: string, colors: readonly string[]): string {
  const id = `f${colors.join("").replaceAll("#", "")}`;
  const stops = colors.map(
    (color, i) => `<stop offset="${short(i / (colors.length - 1))}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="${id}" x2="0" y2="1">${stops.join("")}</linearGradient>${fill(d, `url(#${id})`)}`;
}

export function glow(x: number, y: number, radius: number, color: string, opacity = 0.8): string {
  const id = `g${color.slice(1)}`;
  return `<radialGradient id="${id}"><stop stop-color="${color}"/><stop offset="1" stop-color="${color}" stop-opacity="0"/></radialGradient>${dot(x, y, radius, `url(#${id})`, opacity)}`;
}
