// Renders the images in assets/ from the hero's paths. Usage: npm run icons

import { chromium } from '@playwright/test';
import path from 'node:path';

import {
  SHIP_BODY_PATH,
  SHIP_WINDOW_STROKE,
  SHIP_WINDOWS_PATH,
} from '../src/components/art/shipPaths';
import { heroColors } from '../src/theme/colors';
import { findChromium } from './findChromium';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets');

// The artwork is centered in a 100 × 100 square. A larger view box adds a margin around it.
const SUN = 'M21.16 68a34 34 0 1 1 57.68 0z';
const SHIP_TRANSFORM = 'translate(22 40.5) scale(0.57)';
const SEA = 'M-50 68h200v82H-50z';
const REFLECTION = 'M29 75h42M39 81.5h22';

function drawShip(bodyColor: string, windowColor: string | null): string {
  const { strokeWidth, strokeDasharray } = SHIP_WINDOW_STROKE;
  return `<g transform="${SHIP_TRANSFORM}">
    <path d="${SHIP_BODY_PATH}" fill="${bodyColor}"/>
    <path d="${SHIP_WINDOWS_PATH}" stroke="${windowColor ?? 'none'}" stroke-width="${strokeWidth}" stroke-dasharray="${strokeDasharray}"/>
  </g>`;
}

function drawReflection(color: string): string {
  return `<path d="${REFLECTION}" stroke="${color}" stroke-width="3" stroke-linecap="round"/>`;
}

const GRADIENTS = `
  <linearGradient id="sky" gradientUnits="userSpaceOnUse" x1="30" y1="-5" x2="60" y2="72">
    ${heroColors.sky.map((color, index) => `<stop offset="${index / 2}" stop-color="${color}"/>`).join('')}
  </linearGradient>
  <linearGradient id="sun" x2="0" y2="1">
    <stop stop-color="${heroColors.sun[0]}"/><stop offset="1" stop-color="${heroColors.sun[1]}"/>
  </linearGradient>`;

const BACKGROUND = `
  <rect x="-50" y="-50" width="200" height="200" fill="url(#sky)"/>
  <circle cx="50" cy="50" r="44" fill="${heroColors.sun[1]}" opacity="0.16"/>
  <path d="${SEA}" fill="${heroColors.sea}"/>`;

const EMBLEM = `
  <path d="${SUN}" fill="url(#sun)"/>${drawShip(heroColors.sea, heroColors.sun[0])}
  ${drawReflection(heroColors.sun[1])}`;

/** Android uses only the alpha channel of these icons, so the ship is cut out of the sun. */
function drawSilhouette(hasWindows: boolean): string {
  return `
    <mask id="cutout">
      <path d="${SUN}" fill="white"/>${drawShip('black', hasWindows ? 'white' : null)}
    </mask>
    <rect width="100" height="100" fill="white" mask="url(#cutout)"/>${drawReflection('white')}`;
}

/** Android shows the middle 72 of an adaptive icon's 108 units, and guarantees a circle of 66. */
const ADAPTIVE_MARGIN = 25;

const IMAGES = [
  { name: 'icon', size: 1024, margin: 0, content: BACKGROUND + EMBLEM, isOpaque: true },
  {
    name: 'adaptive-background',
    size: 1024,
    margin: ADAPTIVE_MARGIN,
    content: BACKGROUND,
    isOpaque: true,
  },
  { name: 'adaptive-icon', size: 1024, margin: ADAPTIVE_MARGIN, content: EMBLEM },
  { name: 'monochrome-icon', size: 1024, margin: ADAPTIVE_MARGIN, content: drawSilhouette(true) },
  { name: 'splash-icon', size: 1024, margin: 0, content: EMBLEM },
  { name: 'notification-icon', size: 96, margin: -13, content: drawSilhouette(false) },
];

async function renderImages(): Promise<void> {
  const browser = await chromium.launch({
    executablePath: findChromium(),
  });
  try {
    for (const { name, size, margin, content, isOpaque } of IMAGES) {
      const page = await browser.newPage({ viewport: { width: size, height: size } });
      const viewBox = [-margin, -margin, 100 + 2 * margin, 100 + 2 * margin].join(' ');
      await page.setContent(
        `<body style="margin:0"><svg style="display:block" viewBox="${viewBox}">${GRADIENTS}${content}</svg>`,
      );
      // With its background, a screenshot has no alpha channel, which the App Store requires of the icon.
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, `${name}.png`),
        omitBackground: !isOpaque,
      });
    }
  } finally {
    await browser.close();
  }
}

void renderImages();
