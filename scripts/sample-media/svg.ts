export const FRAME_WIDTH = 540;
export const FRAME_HEIGHT = 960;

/** Returns SVG elements for one frame. `phase` runs from 0 to 1 over one seamless loop. */
export type Scene = (phase: number) => string;

/** A sine between -1 and 1 with `cycleCount` periods per loop. */
export function sampleSine(phase: number, cycleCount: number, shift = 0): number {
  return Math.sin(2 * Math.PI * (phase * cycleCount + shift));
}

/** A repeatable pseudo-random fraction. */
export function hashFraction(seed: number): number {
  return Math.abs(Math.sin(seed * 127.1 + 311.7) * 43758.5453) % 1;
}

export function repeatElement(count: number, draw: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => draw(index)).join('');
}

export function drawRect(
  [x, y, width, height]: [number, number, number, number],
  fill: string,
  radius = 0,
  opacity = 1,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}" opacity="${opacity}"/>`;
}

export function drawCircle(
  x: number,
  y: number,
  radius: number,
  fill: string,
  opacity = 1,
): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}" opacity="${opacity}"/>`;
}

export function drawShape(path: string, fill: string, opacity = 1): string {
  return `<path d="${path}" fill="${fill}" opacity="${opacity}"/>`;
}

export function drawLine(path: string, color: string, width: number, opacity = 1): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round" opacity="${opacity}"/>`;
}

export function drawText(x: number, y: number, text: string, size: number, fill: string): string {
  return `<text x="${x}" y="${y}" font-family="Inter, sans-serif" font-weight="700" font-size="${size}" text-anchor="middle" fill="${fill}">${text}</text>`;
}

export function applyTransform(transform: string, ...elements: string[]): string {
  return `<g transform="${transform}">${elements.join('')}</g>`;
}

/** Fills the frame with a vertical gradient. */
export function drawBackdrop(...colors: string[]): string {
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="backdrop" x2="0" y2="1">${stops.join('')}</linearGradient>${drawRect([-60, -60, FRAME_WIDTH + 120, FRAME_HEIGHT + 120], 'url(#backdrop)')}`;
}

export function drawGlow(x: number, y: number, radius: number, color: string, opacity = 1): string {
  const id = `glow-${color.slice(1)}`;
  return `<radialGradient id="${id}"><stop stop-color="${color}"/><stop offset="1" stop-color="${color}" stop-opacity="0"/></radialGradient>${drawCircle(x, y, radius, `url(#${id})`, opacity)}`;
}

export function applyBlur(deviation: number, ...elements: string[]): string {
  const id = `blur-${deviation}`;
  return `<filter id="${id}" filterUnits="userSpaceOnUse" x="-60" y="-60" width="660" height="1080"><feGaussianBlur stdDeviation="${deviation}"/></filter><g filter="url(#${id})">${elements.join('')}</g>`;
}
