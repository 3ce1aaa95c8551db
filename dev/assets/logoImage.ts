import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** A square image with the logo at its centre. Sizes are in density-independent units. */
export interface LogoImage {
  canvasSize: number;
  logoSize: number;
  background?: { color: string; cornerRadius: number };
  /** A white drop with a transparent play symbol, for images that the system tints. */
  isSilhouette?: boolean;
}

const LOGO_SVG = readFileSync(path.join(__dirname, 'logo.svg'), 'utf8');
const LOGO_SVG_SIZE = 96;

// The paths of logo.svg are the drop, the play symbol and the highlight, in that order.
const SILHOUETTE_SVG = `
  <style>
    path:nth-of-type(1) { fill: white }
    path:nth-of-type(2) { fill: black }
    path:nth-of-type(3) { display: none }
  </style>
  <mask id="silhouette">${LOGO_SVG}</mask>
  <rect width="${LOGO_SVG_SIZE}" height="${LOGO_SVG_SIZE}" fill="white" mask="url(#silhouette)"/>`;

function createSvg(image: LogoImage): string {
  const { canvasSize, logoSize, background, isSilhouette } = image;
  const offset = (canvasSize - logoSize) / 2;
  const backgroundSvg = background
    ? `<rect width="100%" height="100%" rx="${background.cornerRadius}" fill="${background.color}"/>`
    : '';
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${canvasSize}" height="${canvasSize}">
    ${backgroundSvg}
    <g transform="translate(${offset} ${offset}) scale(${logoSize / LOGO_SVG_SIZE})">
      ${isSilhouette ? SILHOUETTE_SVG : LOGO_SVG}
    </g>
  </svg>`;
}

export function writeAsset(filePath: string, content: string | Buffer): void {
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, content);
}

/** Needs rsvg-convert on PATH. It omits the alpha channel of an opaque image, as Apple requires. */
export function writeLogoPng(
  filePath: string,
  image: LogoImage,
  scale: number,
): void {
  const png = execFileSync('rsvg-convert', ['--zoom', String(scale)], {
    input: createSvg(image),
  });
  writeAsset(filePath, png);
}
