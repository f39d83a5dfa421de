import type { ReactNode } from 'react';

import type { StatusLevel } from '../../core/api/types';
import { formatCount } from '../../core/format/formatNumber';
import { Note } from '../display/Note';
import { Pill } from '../display/Pill';
import { Tile } from '../display/Tile';
import { ListCard } from '../layout/Card';
import { ListRow } from '../layout/ListRow';
import { Section } from '../layout/Section';

interface StatusLevelSectionProps {
  /** Lowest first. */
  levels: StatusLevel[];
  heldLevel: StatusLevel;
}

export function StatusLevelSection({ levels, heldLevel }: StatusLevelSectionProps): ReactNode {
  return (
    <Section title="Status levels">
      <ListCard>
        {[...levels].reverse().map(({ name, minPoints }) => {
          const isHeld = minPoints === heldLevel.minPoints;
          return (
            <ListRow
              key={name}
              isHighlighted={isHeld}
              leading={
                <Tile icon={isHeld ? 'star' : 'star-outline'} tone={isHeld ? 'solid' : 'neutral'} />
              }
              title={name}
              subtitle={
                minPoints > 0 ? `${formatCount(minPoints, 'point')} in a year` : 'No points needed'
              }
              trailing={isHeld && <Pill tone="solid" label="Current" />}
            />
          );
        })}
      </ListCard>
      <Note text="Points reset each program year. A status you earn holds through the year after. The casino’s own count decides." />
    </Section>
  );
}
