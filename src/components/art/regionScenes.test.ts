import { getRegionScene } from './regionScenes';

const REGIONS = [
  'Caribbean',
  'Bahamas',
  'Bermuda',
  'Mexico & Pacific Coast',
  'Alaska',
  'Canada & New England',
  'Hawaii',
  'Mediterranean',
  'Northern Europe',
  'Asia',
  'Australia & South Pacific',
  'Ocean Crossing',
];

test('gives each region a scene of its own', () => {
  expect(new Set([...REGIONS, null].map(getRegionScene)).size).toBe(REGIONS.length + 1);
});

test.each(['Other', 'Antarctica'])('uses the open sea for %s', (region) => {
  expect(getRegionScene(region)).toBe(getRegionScene(null));
});
