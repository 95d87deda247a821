import { chromium } from '@playwright/test';

import { findChromium } from '@/test/e2e/config';

const LILAC = '#E2A6F2';
const CREAM = '#FFF7EE';

/** A microphone inside a stopwatch whose last minute is amber, centered on (512, 512). */
function drawMark(scale: number, singleColor?: string): string {
  const paint = (color: string): string => singleColor ?? color;
  return `<g transform="translate(512 512) scale(${scale}) translate(0 36)" fill="none" stroke-linecap="round">
    <path d="M0 -300A300 300 0 1 1 -297 -42" stroke="${paint(LILAC)}" stroke-width="60"/>
    <path d="M-270 -131A300 300 0 0 1 -93 -285" stroke="${paint('#FFB000')}" stroke-width="60"/>
    <path d="M-50 -380H50" stroke="${paint(LILAC)}" stroke-width="48"/>
    <rect x="-66" y="-176" width="132" height="224" rx="66" fill="${paint(CREAM)}"/>
    <path d="M-122 -20A122 122 0 0 0 122 -20M0 106V168" stroke="${paint(CREAM)}" stroke-width="34"/>
  </g>`;
}

const ICONS = {
  icon: `<rect width="1024" height="1024" fill="#2B1233"/>${drawMark(1)}`,
  'adaptive-icon': drawMark(0.68),
  'monochrome-icon': drawMark(0.68, '#FFFFFF'),
  'splash-icon': `<circle cx="512" cy="512" r="512" fill="#2B1233"/>${drawMark(0.9)}`,
};

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
  for (const [name, shapes] of Object.entries(ICONS)) {
    await page.setContent(`<body style="margin:0"><svg width="1024" height="1024">${shapes}</svg>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: name !== 'icon' });
  }
  await browser.close();
}

void drawIcons();
