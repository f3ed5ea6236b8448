// Writes the Google map's marker images in assets/markers. They match the outline map's symbols.
import { mkdir, writeFile } from 'node:fs/promises';
import { Resvg } from '@resvg/resvg-js';
import { Ellipsis, Flame, FlaskConical, LifeBuoy, Wrench } from 'lucide-static';
import type { IncidentType } from '../src/services/api';
import { INCIDENT_TYPE_COLORS } from '../src/theme/colors';
import { MARKER_COLORS } from '../src/theme/mapColors';

const OUTPUT_DIRECTORY = 'assets/markers';
const FILE_SUFFIXES = { 1: '', 2: '@2x', 3: '@3x' };
/** The transparent margin makes the image a full touch target. */
const IMAGE_SIZE = 44;
const CLUSTER_COUNTS = [2, 3, 4, 5, 6, 7, 8, 9, 10, 20, 50, 100];

const TYPE_ICONS: [IncidentType, string][] = [
  ['fire', Flame],
  ['technical', Wrench],
  ['hazmat', FlaskConical],
  ['rescue', LifeBuoy],
  ['other', Ellipsis],
];

function drawPlate(width: number, height: number, radius: number, fill: string): string {
  return `<rect x="${-width / 2}" y="${-height / 2}" width="${width}" height="${height}"
    rx="${radius}" fill="${fill}" stroke="${MARKER_COLORS.border}" stroke-width="2"
    filter="drop-shadow(0 1 1.5 rgba(0, 0, 0, 0.35))"/>`;
}

function drawIncident(type: IncidentType, iconSvg: string): string {
  const { fill, label } = INCIDENT_TYPE_COLORS[type];
  const icon = `<g color="${label}" transform="scale(0.64) translate(-12 -12)">${iconSvg}</g>`;
  return drawPlate(25, 25, 6.5, fill) + icon;
}

function drawCluster(count: number): string {
  const text = count < 10 ? String(count) : `${count}+`;
  const label = `<text y="4" text-anchor="middle" font-size="11.5"
    fill="${MARKER_COLORS.clusterLabel}">${text}</text>`;
  return drawPlate(20 + 5 * text.length, 25, 12.5, MARKER_COLORS.clusterFill) + label;
}

function drawPosition(): string {
  const halo = `<circle r="${IMAGE_SIZE / 2}" fill="${MARKER_COLORS.positionHalo}"/>`;
  return halo + drawPlate(16, 16, 8, MARKER_COLORS.position);
}

/** `content` is drawn around the origin. */
async function writeImages(name: string, content: string): Promise<void> {
  const viewBox = [-IMAGE_SIZE / 2, -IMAGE_SIZE / 2, IMAGE_SIZE, IMAGE_SIZE].join(' ');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${content}</svg>`;
  for (const [density, suffix] of Object.entries(FILE_SUFFIXES)) {
    const image = new Resvg(svg, {
      fitTo: { mode: 'zoom', value: Number(density) },
      font: { fontFiles: ['assets/fonts/Montserrat-Bold.ttf'], loadSystemFonts: false },
    });
    await writeFile(`${OUTPUT_DIRECTORY}/${name}${suffix}.png`, image.render().asPng());
  }
}

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
for (const [type, iconSvg] of TYPE_ICONS) await writeImages(type, drawIncident(type, iconSvg));
for (const count of CLUSTER_COUNTS) await writeImages(`cluster${count}`, drawCluster(count));
await writeImages('position', drawPosition());
