/** Renders the icons and the splash image in assets/ from assets/logo.svg. */
const { readFileSync } = require('node:fs');
const { chromium } = require('@playwright/test');
const { LAUNCH_OPTIONS } = require('../e2e/support/chromium');

const GRADIENT = 'linear-gradient(135deg, #0E2C55, #1F5CA3)';
const WHITE_FILTER = 'brightness(0) invert(1)';

// Android masks an adaptive icon to the central 61% of its canvas.
const ICONS = [
  { name: 'icon', size: 1024, logoScale: 0.68, background: GRADIENT },
  { name: 'adaptive-icon-background', size: 1024, logoScale: 0, background: GRADIENT },
  { name: 'adaptive-icon-foreground', size: 1024, logoScale: 0.46 },
  { name: 'adaptive-icon-monochrome', size: 1024, logoScale: 0.46, filter: WHITE_FILTER },
  { name: 'notification-icon', size: 96, logoScale: 0.92, filter: WHITE_FILTER },
  { name: 'splash-icon', size: 1024, logoScale: 0.66 },
];

function buildIconHtml({ size, logoScale, background = 'none', filter = 'none' }) {
  return `
    <body style="margin: 0; display: grid; place-items: center; background: ${background}">
      <div style="width: ${size * logoScale}px; filter: ${filter}">
        ${readFileSync('assets/logo.svg', 'utf8')}
      </div>
    </body>`;
}

async function renderIcons() {
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  for (const icon of ICONS) {
    const page = await browser.newPage({ viewport: { width: icon.size, height: icon.size } });
    await page.setContent(buildIconHtml(icon));
    await page.screenshot({ path: `assets/${icon.name}.png`, omitBackground: !icon.background });
  }
  await browser.close();
}

renderIcons();
