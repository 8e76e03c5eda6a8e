// Renders the PNG files of app/assets from the daisy. Usage: npx tsx scripts/renderIcons.js
import path from 'node:path';
import { chromium } from '@playwright/test';
import { renderDaisySvg } from '../app/src/artwork/renderDaisySvg';
import { Colors } from '../app/src/constants/theme';
import { findChromium } from '../e2e/support/findChromium';

const OUTPUT_DIRECTORY = path.join(__dirname, '../app/assets');

const ICONS = [
  {
    fileName: 'icon.png',
    size: 1024,
    background: `linear-gradient(135deg, ${Colors.primary}, ${Colors.primaryDeep})`,
    daisy: { size: 800, petalColor: Colors.onPrimary },
  },
  // Android launchers may crop everything outside the central 66/108 of an adaptive icon.
  { fileName: 'adaptive-icon.png', size: 1024, daisy: { size: 580, petalColor: Colors.onPrimary } },
  { fileName: 'splash-icon.png', size: 1024, daisy: { size: 1000 } },
  // Android uses only the alpha channel of a notification icon.
  {
    fileName: 'notification-icon.png',
    size: 96,
    daisy: { size: 92, petalColor: Colors.onPrimary, centerColor: Colors.onPrimary },
  },
];

async function renderIcon(page, { fileName, size, background = 'transparent', daisy }) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(
    `<body style="margin:0;height:100vh;display:grid;place-items:center;background:${background}">${renderDaisySvg(daisy)}</body>`,
  );
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, fileName),
    omitBackground: background === 'transparent',
  });
}

async function renderIcons() {
  const browser = await chromium.launch({
    executablePath: findChromium(),
  });
  try {
    const page = await browser.newPage();
    for (const icon of ICONS) await renderIcon(page, icon);
  } finally {
    await browser.close();
  }
}

renderIcons();
