// The subject of a scene fits a 100 × 100 square, with the waterline at y = 75. Terrain continues
// from x = -200 to 300, which only the banner shows.

interface SceneLayer {
  d: string;
  fill: string;
  stroke?: string;
  strokeWidth?: number;
}

export interface RegionScene {
  /** Top and bottom. The top must be light enough for a dark status bar. */
  sky: [string, string];
  sea: [string, string];
  sun: { cx: number; cy: number; r: number; fill: string };
  /** Back to front. Shapes of one color share a path, because each path is a native view. */
  layers: SceneLayer[];
}

function createShape(fill: string, d: string): SceneLayer {
  return { d, fill };
}

function createLine(stroke: string, strokeWidth: number, d: string): SceneLayer {
  return { d, fill: 'none', stroke, strokeWidth };
}

const SUN = { cx: 24, cy: 25, r: 10, fill: '#FFF6DC' };

const DISTANT_ISLANDS =
  'M-190 80q30-26 70-8t34 8zM-78 80q16-20 34-14 14-8 36 14zM112 80q20-22 40-15 22-10 48 15zM214 80q34-24 76 0z';

const OPEN_SEA_SCENE: RegionScene = {
  sky: ['#6DB6EE', '#E4F3FB'],
  sea: ['#2F86C5', '#1F6AA8'],
  sun: { cx: 50, cy: 70, r: 24, fill: '#FFE2A3' },
  layers: [
    createShape(
      '#FFFFFF',
      'M9 42a5 5 0 0 1 2-10 8 8 0 0 1 15-2 6 6 0 0 1 5 12zM76 57a4 4 0 0 1 1-8 7 7 0 0 1 13-2 5 5 0 0 1 4 10z',
    ),
    createLine('#1F5A8C', 2, 'M54 26q5-4 9 2 4-6 9-2M72 16q4-3 7 2 3-5 7-2'),
  ],
};

const SCENES_BY_REGION = new Map<string, RegionScene>(
  Object.entries({
    Caribbean: {
      sky: ['#55C4E2', '#D9F6F1'],
      sea: ['#14A3AC', '#0B8594'],
      sun: SUN,
      layers: [
        createShape('#93D6CF', DISTANT_ISLANDS),
        createShape('#F7E1AC', 'M14 80q46-28 98 0z'),
        createLine('#0B6B5E', 3.6, 'M66 69q3-20-4-37'),
        createShape(
          '#0D7D6B',
          'M62 32q-15-12-27 6 14-8 27-6-17 2-18 19 6-12 18-19 14 4 18 18 2-17-18-18 15-3 27 6-9-19-27-6 7-10 17-13-14-3-17 13-3-15-17-14 11 5 17 14z',
        ),
      ],
    },
    Bahamas: {
      sky: ['#6FD8DA', '#F1FBE6'],
      sea: ['#3CCBC6', '#1BAEB4'],
      sun: { ...SUN, cx: 79, cy: 22, r: 9 },
      layers: [
        createShape('#FBEBC2', `${DISTANT_ISLANDS}M-4 80q54-16 112 0z`),
        createLine('#D9466F', 1.8, 'M54 58v20M59 58l9 7-14 4'),
        createShape('#F56F93', 'M39 49c3-13 26-15 38 6-5-1-7-1-9 0-9 8-27 7-29-6z'),
        createLine('#F56F93', 5, 'M43 52c-13-8 4-17 3-27-1-8-11-8-12-1'),
        createShape('#D9466F', 'M48 47c7-5 17-2 21 5-7 4-17 3-21-5z'),
        createShape('#3A2A3F', 'M31.4 24.5l5 1.5-4 8q-3-4-1-9.5z'),
      ],
    },
    Bermuda: {
      sky: ['#7CC6F2', '#EAF7FB'],
      sea: ['#29B6CB', '#1896B5'],
      sun: { ...SUN, cx: 79, cy: 20, r: 9 },
      layers: [
        createShape('#6CC19A', `${DISTANT_ISLANDS}M-14 80q20-34 58-30 44-6 72 30z`),
        createShape('#F58FA0', 'M16 44h36v28H16z'),
        createShape('#FFD873', 'M56 53h28v19H56z'),
        createShape(
          '#FFFFFF',
          'M12 45v-4h4v-4h5v-4h5v-4h16v4h5v4h5v4h4v4zM53 54v-3h4v-4h4v-4h18v4h4v4h4v3z',
        ),
        createShape(
          '#17717F',
          'M21 50h6v8h-6zM41 50h6v8h-6zM30 72V60a4 4 0 0 1 8 0v12zM61 58h6v7h-6zM73 58h6v7h-6z',
        ),
        createShape('#FCD5CE', 'M-30 80q80-22 160 0z'),
      ],
    },
    'Mexico & Pacific Coast': {
      sky: ['#F5925E', '#FFE3A6'],
      sea: ['#2E80A0', '#236685'],
      sun: { ...SUN, cy: 32 },
      layers: [
        createShape(
          '#E3A06B',
          'M-190 80l34-20 26 10 30-16 34 16 22-14 36 24zM96 80l24-26 18 10 20-16 36 22 30-10 60 20z',
        ),
        createShape(
          '#AB502A',
          'M38 80l5-24 6-6 3-11 13-7 15 3 7 13 3 12 8 20H77l-2-18q-8-15-16 0l-3 18zM16 80l6-19 4-3 6 22z',
        ),
        createShape('#873B1F', 'M80 35l7 13 3 12 8 20H84l-2-24zM26 58l6 22h-6z'),
      ],
    },
    Alaska: {
      sky: ['#7FA3D8', '#E2ECF8'],
      sea: ['#2B5585', '#1F426E'],
      sun: { ...SUN, cx: 20, cy: 20, r: 8 },
      layers: [
        createShape(
          '#9DB6DA',
          'M-200 80l40-36 30 20 40-30 34 26 30-22 50 42zM80 80l44-38 26 20 26-26 40 30 34-22 50 36z',
        ),
        createShape('#4B6FA1', 'M-24 80l18-18 8 5 28-32 14 17 22-30 32 40 8-5 24 23z'),
        createShape('#FFFFFF', 'M30 35l9 11-6-2-3 5-4-5-6 2.4zM66 22l14 17.5-8-3-5 7-5-7-9 3.2z'),
        createShape('#E6F4FC', 'M60 80l5-12 7 2 5-6 9 16z'),
      ],
    },
    'Canada & New England': {
      sky: ['#8DBBDD', '#FCEBD2'],
      sea: ['#33688C', '#265273'],
      sun: { ...SUN, cx: 22, cy: 26, r: 9 },
      layers: [
        createShape(
          '#EDA24E',
          `${DISTANT_ISLANDS}M-8 78a15 15 0 0 1 14-20 13 13 0 0 1 25-1 14 14 0 0 1 16 21z`,
        ),
        createShape('#FFFFFF', 'M53 70l4-38h14l4 38zM59 23h10v9H59z'),
        createShape(
          '#CF4436',
          'M56 24l8-9 8 9zM55 30h18v4H55zM55.9 42h16.2l.8 7H55.1zM54.4 56h19.2l.8 7H53.6zM20 76a10 10 0 0 1 7-14 9 9 0 0 1 17 1 9 9 0 0 1 4 13z',
        ),
        createShape('#F9C846', 'M61 25h6v5h-6z'),
        createShape('#5A5560', 'M30 80l14-10 12-3h22l12 5 16 8z'),
      ],
    },
    Hawaii: {
      sky: ['#F79BB0', '#FFEBC6'],
      sea: ['#1E9AB0', '#137C98'],
      sun: { ...SUN, cx: 19, cy: 40, r: 9 },
      layers: [
        createShape('#9CC79A', DISTANT_ISLANDS),
        createShape(
          '#FFF7EE',
          'M52 32a6 6 0 0 1 1-11 8 8 0 0 1 13-6 8 8 0 0 1 12 5 5 5 0 0 1-4 8q-10-2-14 4z',
        ),
        createShape('#3E7F5C', 'M-10 80q38-10 54-42 10 3 20 0 16 32 54 42z'),
        createShape('#F0592B', 'M44 38q10 3 20 0l4 8q-4 3-6-1-1 12-5 10-2-1-2-8-4 6-7-1-4 3-8 0z'),
        createShape('#245F49', 'M-14 80q24-20 52-7 34-18 80 7z'),
      ],
    },
    Mediterranean: {
      sky: ['#62B0EE', '#FDF0D8'],
      sea: ['#1F6FC0', '#17579F'],
      sun: { ...SUN, cx: 19, cy: 22, r: 9 },
      layers: [
        createShape('#D8A878', `${DISTANT_ISLANDS}M4 80l12-13 40-8 40-9 22 12 14 18z`),
        createShape(
          '#1C5FC0',
          'M42 42a15 15 0 0 1 30 0zM56 19h2v3h3v2h-3v4h-2v-4h-3v-2h3zM20 56a8 8 0 0 1 16 0z',
        ),
        createShape('#FFFFFF', 'M18 71V55h21v-6h2v-8h32v8h4V38a6 6 0 0 1 12 0v20h6v13z'),
        createShape(
          '#1C5FC0',
          'M52 71v-9a5 5 0 0 1 10 0v9zM46 46h4v6h-4zM55 46h4v6h-4zM64 46h4v6h-4zM80.5 46v-6a2.5 2.5 0 0 1 5 0v6zM25 60h6v6h-6zM76 59h6v6h-6z',
        ),
        createShape('#B9835A', 'M2 80l12-10h86l18 10z'),
      ],
    },
    'Northern Europe': {
      sky: ['#8FC7CF', '#EEF5E9'],
      sea: ['#286577', '#1C4E5F'],
      sun: { ...SUN, cx: 52, cy: 20, r: 8 },
      layers: [
        createShape(
          '#5F9486',
          'M-200 80V56l60-14 50 12 44-14 28-6 24-12 18 6 22 36 10 2 20-34 20-8 26 16 50 10 50-12 78 20v22z',
        ),
        createShape('#CB4335', 'M14 76V53l12-14 12 14v23z'),
        createShape('#F4B942', 'M38 76V50l12-15 12 15v26z'),
        createShape('#24476B', 'M62 76V54l12-14 12 14v22z'),
        createShape(
          '#FFFFFF',
          'M19 56h5v7h-5zM28 56h5v7h-5zM43 54h5v7h-5zM52 54h5v7h-5zM47.5 43h5v6h-5zM67 57h5v7h-5zM76 57h5v7h-5z',
        ),
        createShape('#5B4638', 'M8 70h84v10H8z'),
      ],
    },
    Asia: {
      sky: ['#F6B5B8', '#FFF1DE'],
      sea: ['#4A6FA5', '#37578A'],
      sun: { cx: 75, cy: 27, r: 13, fill: '#EE6352' },
      layers: [
        createShape('#A9A3CB', `${DISTANT_ISLANDS}M-24 80q42-14 56-52h12q16 38 62 52z`),
        createShape('#FFFFFF', 'M32 28h12q3 8 8 15l-7-2-3 5-5-5-5 4-2-4-5 2q5-8 7-15z'),
        createShape(
          '#C8322B',
          'M44 46q22 5 44 0l-2 6h-6v4h5v4h-5l1 20h-6V60H57v20h-6l1-20h-5v-4h5v-4h-6zM57 52v4h7v-4zM68 52v4h7v-4z',
        ),
      ],
    },
    'Australia & South Pacific': {
      sky: ['#4FA9E8', '#BFE4F6'],
      sea: ['#1A7DB6', '#11639A'],
      sun: { ...SUN, cx: 80, cy: 20, r: 9, fill: '#FFE28A' },
      layers: [
        createLine('#5C8FB8', 2, 'M-70 76q36-44 72 0M-84 66H14M-52 66v-7M-34 66V54M-16 66v-7'),
        createShape('#8CC4D4', 'M-200 80q50-24 122 0zM104 80q26-22 50-13 24-10 60 13z'),
        createShape('#FFFFFF', 'M44 68q2-22-6-38 26 8 32 38zM66 68q6-20 26-22-6 10-6 22z'),
        createShape('#E9EEF3', 'M30 68q0-16-7-28 22 5 31 28z'),
        createShape('#FFFFFF', 'M17 68q-1-10-7-17 18 1 27 17z'),
        createShape('#C68B59', 'M6 80V67h88v13z'),
      ],
    },
    'Ocean Crossing': {
      sky: ['#9A8FDB', '#FAD3C8'],
      sea: ['#3B3F8F', '#2A2D70'],
      sun: { ...SUN, cx: 76, cy: 24, r: 9 },
      layers: [
        createShape(
          '#FFF6DC',
          'M22 14l1.5 4.5 4.5 1.5-4.5 1.5-1.5 4.5-1.5-4.5-4.5-1.5 4.5-1.5zM46 24l1 3 3 1-3 1-1 3-1-3-3-1 3-1z',
        ),
        createShape('#EF7725', 'M35 50l-2-11h9l4 11z'),
        createShape('#FFFFFF', 'M17 66l3-9h5l2-8h36l5 8h5l6 9z'),
        createShape('#23255C', 'M11 65h80l-11 15H17zM31 52h30v2H31zM25 59.5h45v2H25z'),
      ],
    },
  }),
);

/** Null, `Other` and any region that an operator adds get the open sea. */
export function getRegionScene(region: string | null): RegionScene {
  return SCENES_BY_REGION.get(region ?? '') ?? OPEN_SEA_SCENE;
}
