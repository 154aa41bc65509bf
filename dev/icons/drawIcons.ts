/** Draws apps/mobile/assets/*.png. Usage: `npx tsx dev/icons/drawIcons.ts CHROMIUM_PATH`. */
import path from 'node:path';
import { chromium } from '@playwright/test';

const ICON_SIZE_PX = 1024;
const OUTPUT_DIRECTORY = path.join(__dirname, '../../apps/mobile/assets');

const CIRCLE_RADIUS = 30;
const VERTEX_ANGLES_RADIANS = [-1.95, 0.45, 2.45];

/** A triangle in its circumcircle, in a 100 × 100 box centred on the origin. */
function drawSymbol(scale: number): string {
  const vertices = VERTEX_ANGLES_RADIANS.map((angle) => ({
    x: CIRCLE_RADIUS * Math.cos(angle),
    y: CIRCLE_RADIUS * Math.sin(angle),
  }));
  const points = vertices.map(({ x, y }) => `${x},${y}`).join(' ');
  const dots = vertices.map(({ x, y }) => `<circle cx="${x}" cy="${y}" r="4"/>`).join('');
  return `<g transform="scale(${scale})" fill="#FFFFFF" stroke="#FFFFFF" stroke-width="3.4">
    <circle r="${CIRCLE_RADIUS}" fill="none" stroke-opacity="0.6" stroke-width="2.6"/>
    <polygon points="${points}" fill-opacity="0.22"/>
    ${dots}
  </g>`;
}

function drawBackground(cornerRadius: number): string {
  return `<linearGradient id="blue" x2="0" y2="1">
      <stop stop-color="#3B7BF6"/><stop offset="1" stop-color="#1D4ED8"/>
    </linearGradient>
    <rect x="-50" y="-50" width="100" height="100" rx="${cornerRadius}" fill="url(#blue)"/>`;
}

const IMAGES = {
  'icon.png': drawBackground(0) + drawSymbol(1),
  // Android may mask everything outside the central 61%.
  'adaptive-icon.png': drawSymbol(0.62),
  'splash-icon.png': drawBackground(22) + drawSymbol(1),
};

async function drawIcons(executablePath: string | undefined): Promise<void> {
  const browser = await chromium.launch({ executablePath });
  const page = await browser.newPage({ viewport: { width: ICON_SIZE_PX, height: ICON_SIZE_PX } });
  for (const [fileName, shapes] of Object.entries(IMAGES)) {
    await page.setContent(`<body style="margin:0"><svg viewBox="-50 -50 100 100">${shapes}</svg>`);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), omitBackground: true });
  }
  await browser.close();
}

void drawIcons(process.argv[2]);
