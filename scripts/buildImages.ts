import { readFileSync } from 'node:fs';
import type { Page } from 'playwright-core';

import { launchChromium } from '../dev/browser/launchChromium';
import type { WeatherSymbol } from '../src/domain/weatherSymbol';
import { colors } from '../src/styles/tokens';

const SYMBOL_SIZE = 384;
const ICON_SIZE = 1024;

type Particle = 'drop' | 'shortDrop' | 'flake' | 'ice';

/** A Meteocon, where `%` stands for day or night, and the precipitation drawn under it. */
const SYMBOL_DESIGNS: Record<WeatherSymbol, [meteocon: string, ...Particle[]]> = {
  clear: ['clear-%'],
  mostlyClear: ['mostly-clear-%'],
  partlyCloudy: ['partly-cloudy-%'],
  cloudy: ['cloudy'],
  fog: ['fog'],
  lightRain: ['cloudy', 'shortDrop', 'shortDrop'],
  lightSnow: ['cloudy', 'flake'],
  rainShowers: ['partly-cloudy-%', 'drop', 'drop'],
  sleetShowers: ['partly-cloudy-%', 'drop', 'flake'],
  snowShowers: ['partly-cloudy-%', 'flake', 'flake'],
  rain: ['cloudy', 'drop', 'drop', 'drop'],
  sleet: ['cloudy', 'drop', 'flake', 'drop'],
  snow: ['cloudy', 'flake', 'flake'],
  heavyRain: ['overcast', 'drop', 'drop', 'drop', 'drop'],
  heavySnow: ['overcast', 'flake', 'flake', 'flake'],
  freezingRain: ['cloudy', 'drop', 'ice', 'drop'],
  thunder: ['thunderstorms'],
};

// Meteocons' own drops and flakes are too dark and too small to tell apart at 28 pt on the app's background.
const PARTICLES: Record<Particle, { width: number; shape: string }> = {
  drop: { width: 15, shape: `<path d="M2.5 -7L-2.5 7" stroke="#5CB8FF" stroke-width="5.5"/>` },
  shortDrop: { width: 18, shape: `<path d="M1 -5L-1 1" stroke="#5CB8FF" stroke-width="5.5"/>` },
  flake: { width: 23, shape: `<path d="M0 -8V8M-7 -4L7 4M-7 4L7 -4" stroke="#FFFFFF" stroke-width="3.2"/>` },
  ice: { width: 20, shape: `<path d="M0 -7L6 0L0 7L-6 0Z" fill="#D6F3FF"/>` },
};

function drawParticles(particles: Particle[]): string {
  let x = 64 - particles.reduce((width, particle) => width + PARTICLES[particle].width, 0) / 2;
  return particles
    .map((particle) => {
      const { width, shape } = PARTICLES[particle];
      x += width;
      return `<g transform="translate(${x - width / 2} 94)" stroke-linecap="round">${shape}</g>`;
    })
    .join('');
}

function drawSymbol(meteocon: string, particles: Particle[]): string {
  const sky = readFileSync(require.resolve(`@meteocons/svg-static/fill/${meteocon}.svg`), 'utf8');
  const skyTransform =
    particles.length > 0
      ? 'translate(0 -9)'
      : meteocon === 'clear-day'
        ? 'translate(9.6 9.6) scale(0.85)'
        : '';
  // In this one a ray of the sun shows under the cloud.
  const clipPath = meteocon === 'mostly-clear-day' ? 'inset(0 0 11px 0) view-box' : 'none';
  // The viewBox crops Meteocons' wide padding.
  return `<svg viewBox="14 14 100 100"><g transform="${skyTransform}" style="clip-path: ${clipPath}">${sky.replace('<svg ', '<svg width="128" height="128" ')}</g>${drawParticles(particles)}</svg>`;
}

/** The three-ring mark. `scale` is its share of the image. */
function drawMark(scale: number, { background = '', ringColor = '' } = {}): string {
  const centers = [
    [0, -17],
    [-16, 11],
    [16, 11],
  ];
  const rings = Object.values(colors.source).map(
    (color, index) =>
      `<circle cx="${centers[index]?.[0]}" cy="${centers[index]?.[1]}" r="29" fill="none" stroke="${ringColor || color}" stroke-width="5.5"/>`,
  );
  return `<svg viewBox="-50 -50 100 100" style="background: ${background}"><g transform="scale(${scale}) translate(0 3)">${rings.join('')}</g></svg>`;
}

async function savePng(page: Page, svg: string, size: number, path: string): Promise<void> {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`<style>body { margin: 0 } body > svg { display: block }</style>${svg}`);
  await page.screenshot({ path, omitBackground: true });
}

async function main() {
  const browser = await launchChromium();
  const page = await browser.newPage();
  for (const [symbol, [meteocon, ...particles]] of Object.entries(SYMBOL_DESIGNS)) {
    await savePng(
      page,
      drawSymbol(meteocon.replace('%', 'day'), particles),
      SYMBOL_SIZE,
      `assets/symbols/${symbol}.png`,
    );
    if (meteocon.includes('%'))
      await savePng(
        page,
        drawSymbol(meteocon.replace('%', 'night'), particles),
        SYMBOL_SIZE,
        `assets/symbols/${symbol}Night.png`,
      );
  }
  const background = `linear-gradient(${colors.gradient[1]}, ${colors.background})`;
  await savePng(page, drawMark(0.74, { background }), ICON_SIZE, 'assets/icon.png');
  await savePng(page, drawMark(0.52), ICON_SIZE, 'assets/adaptive-icon.png');
  await savePng(page, drawMark(0.52, { ringColor: colors.text }), ICON_SIZE, 'assets/monochrome-icon.png');
  await savePng(page, drawMark(0.8), ICON_SIZE, 'assets/splash-icon.png');
  await browser.close();
}

void main();
