/** Renders icon.svg into both native projects: `npx tsx assets/icon/renderIcons.ts`. */
import {readFileSync} from 'node:fs';
import path from 'node:path';

import {chromium} from '@playwright/test';

import {findChromium} from '../../e2e/support/findChromium';

const ROOT = path.resolve(__dirname, '../..');
const IOS_ASSETS = 'ios/Troyline/Images.xcassets';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

const SOURCE_SIZE = 1024;
const COIN_SIZE = 736;
/** Launchers show the central two thirds of an adaptive icon's layers. */
const ADAPTIVE_SIZE = SOURCE_SIZE * 1.5;
const LAUNCH_MARK_POINTS = 160;
const ANDROID_SPLASH_DP = 288;

interface Rendition {
  file: string;
  pixelSize: number;
  /** Ids in icon.svg, from back to front. */
  layers: ('background' | 'coin' | 'silhouette')[];
  /** The side of the centred square that is rendered, in the source's units. */
  viewSize?: number;
  css?: string;
}

const IOS_RENDITIONS: Rendition[] = [
  {
    file: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
    pixelSize: SOURCE_SIZE,
    layers: ['background', 'coin'],
  },
  {
    file: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon-dark.png`,
    pixelSize: SOURCE_SIZE,
    layers: ['coin'],
  },
  {
    file: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon-tinted.png`,
    pixelSize: SOURCE_SIZE,
    layers: ['coin'],
    css: 'background: black; filter: grayscale(1) brightness(1.1)',
  },
  ...[2, 3].map((scale): Rendition => ({
    file: `${IOS_ASSETS}/LaunchMark.imageset/LaunchMark@${scale}x.png`,
    pixelSize: LAUNCH_MARK_POINTS * scale,
    layers: ['coin'],
  })),
];

function getAndroidRenditions(density: string, scale: number): Rendition[] {
  const mipmaps = `${ANDROID_RESOURCES}/mipmap-${density}`;
  const drawables = `${ANDROID_RESOURCES}/drawable-${density}`;
  const adaptive = {pixelSize: 108 * scale, viewSize: ADAPTIVE_SIZE};
  return [
    {
      file: `${mipmaps}/ic_launcher.png`,
      pixelSize: 48 * scale,
      layers: ['background', 'coin'],
      css: 'clip-path: circle(46%)',
    },
    {
      ...adaptive,
      file: `${mipmaps}/ic_launcher_background.png`,
      layers: ['background'],
    },
    {
      ...adaptive,
      file: `${mipmaps}/ic_launcher_foreground.png`,
      layers: ['coin'],
    },
    {
      ...adaptive,
      file: `${mipmaps}/ic_launcher_monochrome.png`,
      layers: ['silhouette'],
    },
    {
      file: `${drawables}/ic_notification.png`,
      pixelSize: 24 * scale,
      layers: ['silhouette'],
      viewSize: (COIN_SIZE * 24) / 22,
    },
    {
      file: `${drawables}/launch_mark.png`,
      pixelSize: ANDROID_SPLASH_DP * scale,
      layers: ['coin'],
      viewSize: (SOURCE_SIZE * ANDROID_SPLASH_DP) / LAUNCH_MARK_POINTS,
    },
  ];
}

function createHtml(
  source: string,
  {layers, viewSize = SOURCE_SIZE, css = ''}: Rendition,
): string {
  const origin = (SOURCE_SIZE - viewSize) / 2;
  return `<body style="margin: 0; overflow: hidden">
    <div style="position: absolute; width: 0; height: 0">${source}</div>
    <svg viewBox="${origin} ${origin} ${viewSize} ${viewSize}" style="display: block; ${css}">
      ${layers.map(id => `<use href="#${id}"/>`).join('')}
    </svg>
  </body>`;
}

async function renderIcons(): Promise<void> {
  const source = readFileSync(path.join(__dirname, 'icon.svg'), 'utf8');
  const androidRenditions = Object.entries(DENSITIES).flatMap(
    ([density, scale]) => getAndroidRenditions(density, scale),
  );
  const browser = await chromium.launch({executablePath: findChromium()});
  const page = await browser.newPage();
  for (const rendition of [...IOS_RENDITIONS, ...androidRenditions]) {
    const {file, pixelSize} = rendition;
    await page.setViewportSize({width: pixelSize, height: pixelSize});
    await page.setContent(createHtml(source, rendition));
    await page.screenshot({path: path.join(ROOT, file), omitBackground: true});
  }
  await browser.close();
}

renderIcons();
