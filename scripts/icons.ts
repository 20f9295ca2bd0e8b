import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { chromium } from '@playwright/test';

import appConfig from '../app.json';
import { CHROMIUM_ARGUMENTS, findChromiumPath } from './chromium';

type ImageVariant = {
  fileName: string;
  palette: 'light' | 'dark' | 'monochrome';
  scale: number;
  backgroundColor?: string;
};

const ASSETS_DIRECTORY = path.join(__dirname, '..', 'assets');
const VIEWPORT = { width: 1024, height: 1024 };
const ICON_BACKGROUND_COLOR = appConfig.expo.android.adaptiveIcon.backgroundColor;
// An Android launcher shows only the central 72 dp of a 108 dp adaptive icon layer.
const ADAPTIVE_ICON_SCALE = 72 / 108;

const IMAGE_VARIANTS: ImageVariant[] = [
  { fileName: 'icon.png', palette: 'dark', scale: 1, backgroundColor: ICON_BACKGROUND_COLOR },
  { fileName: 'icon-foreground.png', palette: 'dark', scale: ADAPTIVE_ICON_SCALE },
  { fileName: 'icon-monochrome.png', palette: 'monochrome', scale: ADAPTIVE_ICON_SCALE },
  { fileName: 'splash-light.png', palette: 'light', scale: 1 },
  { fileName: 'splash-dark.png', palette: 'dark', scale: 1 },
];

function buildHtml(markSvg: string, variant: ImageVariant): string {
  const { palette, scale, backgroundColor = 'transparent' } = variant;
  return `<!doctype html>
    <style>
      body { margin: 0; background: ${backgroundColor} }
      svg { display: block; scale: ${scale} }
    </style>
    <body class="${palette}">${markSvg}</body>`;
}

async function renderImages(): Promise<void> {
  const markSvg = await readFile(path.join(ASSETS_DIRECTORY, 'mark.svg'), 'utf8');
  const browser = await chromium.launch({
    executablePath: findChromiumPath(),
    args: CHROMIUM_ARGUMENTS,
  });
  try {
    const page = await browser.newPage({ viewport: VIEWPORT });
    for (const variant of IMAGE_VARIANTS) {
      await page.setContent(buildHtml(markSvg, variant));
      await page.screenshot({
        path: path.join(ASSETS_DIRECTORY, variant.fileName),
        omitBackground: true,
      });
      console.log(`Wrote assets/${variant.fileName}`);
    }
  } finally {
    await browser.close();
  }
}

renderImages().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
