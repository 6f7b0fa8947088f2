import { range } from 'es-toolkit';
import sharp from 'sharp';

const SKIES = {
  day: { top: '#8FB0C9', low: '#D3E0E4', dusk: 0 },
  evening: { top: '#8C86A8', low: '#F2C391', dusk: 0.12 },
  rain: { top: '#6F7C88', low: '#AEB8BC', dusk: 0.15 },
  night: { top: '#141E33', low: '#3A4A66', dusk: 0.42 },
};
const CANVAS = ['#E3A246', '#3E8078', '#4A6FA5', '#B8553F'];

const box = (x: number, y: number, width: number, height: number, fill: string, more = '') =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}" ${more}/>`;
const repeat = (count: number, draw: (index: number) => string) => range(count).map(draw).join('');

const tent = (x: number, y: number, size: number, fill?: string) => `
  <g transform="translate(${x} ${y}) scale(${size})">
    <ellipse cx="10" rx="62" ry="5" opacity=".18"/>
    <path d="M-38 0 0-56l34 4L66-3 38 0z" fill="${fill}"/><path d="m0-56 34 4L66-3 38 0z" opacity=".2"/>
    <path d="M-11 0 0-34 11 0z" fill="#2F2619"/>
  </g>`;

const SETTINGS = {
  bridge:
    repeat(2, (n) => box(48 + n * 280, 84, 24, 124, '#6A717A')) +
    box(0, 62, 400, 24, '#5A616B') +
    box(0, 54, 400, 3, '#5A616B') +
    repeat(20, (n) => box(n * 21, 54, 2, 9, '#5A616B')),
  trees: repeat(
    6,
    (n) =>
      box(22 + n * 70, 130, 9, 76, '#5B4A38') +
      `<circle cx="${26 + n * 70}" cy="${112 - (n % 3) * 13}" r="${42 + (n % 2) * 9}" fill="${n % 2 ? '#4C7150' : '#5F845A'}"/>`,
  ),
  fence:
    repeat(34, (n) => box(n * 12, 128, n % 6 ? 1 : 4, 76, '#59616A')) +
    repeat(3, (n) => box(0, 132 + n * 30, 400, 2, '#59616A')),
};

export interface Scene {
  setting: keyof typeof SETTINGS;
  sky: keyof typeof SKIES;
  tents: number;
  flooded?: boolean;
}

/** A camp, drawn as a 2,048-pixel JPEG. */
export function drawScene({ setting, sky, tents, flooded }: Scene) {
  const { top, low, dusk } = SKIES[sky];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="2048" height="1536" viewBox="0 0 400 300">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="${top}"/><stop offset="1" stop-color="${low}"/></linearGradient>
    ${box(0, 0, 400, 204, 'url(#sky)')}
    ${repeat(11, (n) => box(n * 37, 140 + ((n * 29) % 43), 30, 70, top, 'opacity=".45"'))}
    ${box(0, 200, 400, 100, '#7E876D')}<path d="M0 262q200-26 400 4v34H0z" fill="#939078"/>
    ${SETTINGS[setting]}
    ${repeat(tents, (n) => tent(190 + (n - (tents - 1) / 2) * 84, 218 + (n % 2) * 16, 0.75 + (n % 2) * 0.25, CANVAS[(n + tents) % 4]))}
    ${flooded ? box(0, 222, 400, 78, '#5F8296', 'opacity=".85"') + repeat(9, (n) => box((n * 97) % 360, 230 + n * 7, 44, 1.5, '#C9DBE3')) : ''}
    ${box(0, 0, 400, 300, '#0B1226', `opacity="${dusk}"`)}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
}
