// Writes every icon, the splash image and the banners from assets/brand/mark.json.
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import mark from '../assets/brand/mark.json';
import about from '../src/locales/de/about.json';
import common from '../src/locales/de/common.json';

const { tile, colors } = mark;
const WHITE = '#FFFFFF';
const FONT_FILES = ['assets/fonts/Montserrat-Medium.ttf', 'assets/fonts/Montserrat-Bold.ttf'];

// Canvas sizes in the mark's units. Launchers show 72 of 108 dp of an adaptive icon, and at least
// 80% of a maskable one.
const ADAPTIVE_CANVAS_SIZE = (tile.size * 108) / 72;
const MASKABLE_CANVAS_SIZE = tile.size / 0.8;
const NOTIFICATION_CANVAS_SIZE = 108;
/** A smaller margin than the tile's keeps the mark legible at 16 px. */
const FAVICON_CANVAS_SIZE = 114;

function drawMark(x: number, y: number, size: number, monochromeColor?: string): string {
  return (
    `<g transform="translate(${x} ${y}) scale(${size / mark.size})">` +
    `<path d="${mark.flamePath}" fill="${monochromeColor ?? colors.flame}" fill-rule="evenodd"/>` +
    `<path d="${mark.highlightPath}" fill="${monochromeColor ?? colors.highlight}"/></g>`
  );
}

function createSvg(width: number, height: number, content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">${content}</svg>\n`;
}

interface IconOptions {
  canvasSize?: number;
  /** Transparent when omitted. */
  background?: 'square' | 'rounded';
  monochromeColor?: string;
}

function drawIcon({ canvasSize = tile.size, background, monochromeColor }: IconOptions): string {
  const radius = background === 'rounded' ? (canvasSize * tile.cornerRadius) / tile.size : 0;
  const backgroundShape = background
    ? `<rect width="100%" height="100%" rx="${Math.round(radius)}" fill="${colors.background}"/>`
    : '';
  const offset = (canvasSize - mark.size) / 2;
  const markShape = drawMark(offset, offset, mark.size, monochromeColor);
  return createSvg(canvasSize, canvasSize, backgroundShape + markShape);
}

/** All content fits the central square, to which messengers crop a link preview. */
function drawBanner(aspectRatio: number): string {
  const height = 630;
  const width = height * aspectRatio;
  return createSvg(
    width,
    height,
    `<rect width="100%" height="100%" fill="${colors.background}"/>
    <g transform="translate(${width / 2})" font-family="Montserrat" text-anchor="middle" fill="${WHITE}">
      ${drawMark(-108, 62, 216)}
      <text y="382" font-size="84" font-weight="700">${common.appName}</text>
      <text y="440" font-size="36" font-family="Montserrat Medium" font-weight="500">${about.banner.subtitle}</text>
      <rect x="-212" y="488" width="424" height="68" rx="34"/>
      <text y="533" font-size="32" font-weight="700" fill="${colors.background}">${about.banner.label}</text>
    </g>`,
  );
}

const squareIcon = drawIcon({ background: 'square' });
const roundedIcon = drawIcon({ background: 'rounded' });
const favicon = drawIcon({ background: 'rounded', canvasSize: FAVICON_CANVAS_SIZE });

const IMAGES: [filePath: string, width: number, svg: string][] = [
  ['assets/brand/icon.png', 1024, squareIcon],
  ['assets/brand/mark.png', 1024, drawIcon({})],
  ['assets/brand/adaptive-foreground.png', 1024, drawIcon({ canvasSize: ADAPTIVE_CANVAS_SIZE })],
  [
    'assets/brand/adaptive-monochrome.png',
    1024,
    drawIcon({ canvasSize: ADAPTIVE_CANVAS_SIZE, monochromeColor: WHITE }),
  ],
  [
    'assets/brand/notification-icon.png',
    96,
    drawIcon({ canvasSize: NOTIFICATION_CANVAS_SIZE, monochromeColor: WHITE }),
  ],
  ['assets/brand/play-icon.png', 512, squareIcon],
  ['assets/brand/play-feature-graphic.png', 1024, drawBanner(1024 / 500)],
  ['public/favicon.png', 48, favicon],
  ['public/link-preview.png', 1200, drawBanner(1200 / 630)],
  ['public/icons/icon-192.png', 192, roundedIcon],
  ['public/icons/icon-512.png', 512, roundedIcon],
  [
    'public/icons/maskable-512.png',
    512,
    drawIcon({ background: 'square', canvasSize: MASKABLE_CANVAS_SIZE }),
  ],
  ['public/icons/apple-touch-icon.png', 180, squareIcon],
];

for (const [filePath, width, svg] of IMAGES) {
  const renderer = new Resvg(svg, {
    fitTo: { mode: 'width', value: width },
    font: { fontFiles: FONT_FILES, loadSystemFonts: false },
  });
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, renderer.render().asPng());
}
await writeFile('public/favicon.svg', favicon);
