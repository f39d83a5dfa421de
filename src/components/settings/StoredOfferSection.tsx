import type { ReactNode } from 'react';

import { formatMonth } from '../../core/dates/formatDate';
import { useProgram } from '../../features/offers/application/useCatalogResources';
import { formatSeriesName } from '../../features/offers/domain/chartLabels';
import { parseOfferCode } from '../../features/offers/domain/offerCode';
import { formatByteCount, type StoredOffer } from '../../features/settings/domain/storedOffers';
import { Tile } from '../display/Tile';
import { IconButton } from '../inputs/IconButton';
import { ListCard } from '../layout/Card';
import { ListRow } from '../layout/ListRow';
import { Section } from '../layout/Section';

interface StoredOfferRowProps {
  offer: StoredOffer;
  onClear: (offer: StoredOffer) => void;
}

function StoredOfferRow({ offer, onClear }: StoredOfferRowProps): ReactNode {
  const program = useProgram().data;
  const { kind, code, file, isRequired } = offer;
  const codeParts = parseOfferCode(code);
  const chart = kind === 'bundle' && codeParts?.tierCode === null ? codeParts : null;
  const name = kind === 'pdf' ? `${code} PDF` : code;
  const size = formatByteCount(file.byteCount);
  return (
    <ListRow
      title={chart ? formatMonth(chart.month) : name}
      subtitle={
        chart ? `${formatSeriesName(chart.series, program)} · ${size.replace(' ', '\u00a0')}` : size
      }
      leading={
        <Tile
          icon={kind === 'pdf' ? 'document-text' : 'podium'}
          tone={isRequired ? 'accent' : 'neutral'}
        />
      }
      trailing={
        <IconButton
          icon="trash-outline"
          label={`Clear ${name}`}
          variant="plain"
          color="textSecondary"
          onPress={() => onClear(offer)}
        />
      }
    />
  );
}

interface StoredOfferSectionProps extends Pick<StoredOfferRowProps, 'onClear'> {
  title: string;
  offers: StoredOffer[];
}

export function StoredOfferSection({ title, offers, onClear }: StoredOfferSectionProps): ReactNode {
  return (
    offers.length > 0 && (
      <Section title={title}>
        <ListCard>
          {offers.map((offer) => (
            <StoredOfferRow key={offer.file.name} offer={offer} onClear={onClear} />
          ))}
        </ListCard>
      </Section>
    )
  );
}
