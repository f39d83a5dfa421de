export const spacing = { xs: 6, sm: 8, md: 10, lg: 12, card: 14, screen: 18, section: 24 } as const;

export const radii = {
  hero: 24,
  sheet: 24,
  tabBar: 22,
  card: 20,
  button: 16,
  tile: 14,
  pill: 999,
} as const;

export const sizes = { touchTarget: 44, button: 52, tabBar: 66, maxContentWidth: 640 } as const;

export const shadows = {
  card: '0 4px 12px rgba(0, 0, 0, 0.05)',
  floating: '0 10px 24px rgba(0, 0, 0, 0.14)',
  accent: '0 8px 18px rgba(239, 119, 37, 0.4)',
} as const;
