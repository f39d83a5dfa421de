import type { ReactNode } from 'react';

import { formatUsd } from '../../core/format/formatNumber';
import { useProgram } from '../../features/offers/application/useCatalogResources';
import { formatSlotsWager, getWager } from '../../features/planning/domain/wager';
import { Note } from '../display/Note';
import { Tile } from '../display/Tile';
import { ListCard } from '../layout/Card';
import { ListRow } from '../layout/ListRow';
import { Section } from '../layout/Section';

export function WagerSection({ points }: { points: number }): ReactNode {
  const program = useProgram().data;
  if (!program) {
    return null;
  }
  return (
    <Section title="Real cost">
      <ListCard>
        <ListRow
          leading={<Tile icon="cash" />}
          title={formatSlotsWager(points, program)}
          subtitle={`Or about ${formatUsd(getWager(points, program).videoPokerUsd)} on video poker`}
        />
      </ListCard>
      <Note text="A wager is not a loss: it adds up every bet, including winnings you play again. Over time the casino keeps a share, and what you lose can be more than the reward is worth." />
    </Section>
  );
}
