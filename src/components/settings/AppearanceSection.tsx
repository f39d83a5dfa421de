import type { ReactNode } from 'react';

import { useSetting } from '../../features/settings/application/useSetting';
import type { Settings } from '../../features/settings/domain/settings';
import { SegmentedControl } from '../inputs/SegmentedControl';
import { Section } from '../layout/Section';

const THEME_OPTIONS: { value: Settings['theme']; label: string }[] = [
  { value: 'system', label: 'Automatic' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function AppearanceSection(): ReactNode {
  const [theme, setTheme] = useSetting('theme');
  return (
    <Section title="Appearance">
      <SegmentedControl label="Theme" options={THEME_OPTIONS} value={theme} onChange={setTheme} />
    </Section>
  );
}
