import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useStoredFiles } from '../../features/offers/application/useStoredFiles';
import type { IndexedOffer } from '../../features/offers/domain/bundle';
import { getBundleFileName, getPdfFileName } from '../../features/offers/domain/storedFileName';
import { Tile } from '../display/Tile';
import { ListRow } from '../layout/ListRow';

const STORED_SUBTITLE = 'Available offline';

function useIsFileStored(fileName: string | null): boolean {
  return useStoredFiles()?.some((file) => file.name === fileName) ?? false;
}

interface BrowseSailingsRowProps {
  offerCode: string;
  offer: IndexedOffer | null;
  certificateId?: string;
}

export function BrowseSailingsRow({
  offerCode,
  offer,
  certificateId,
}: BrowseSailingsRowProps): ReactNode {
  const navigation = useNavigation();
  const isStored = useIsFileStored(
    offer?.sailingCount ? getBundleFileName(offer.bundleCode) : null,
  );
  return (
    <ListRow
      title="Browse sailings"
      subtitle={isStored ? STORED_SUBTITLE : 'What this offer books'}
      leading={<Tile icon="compass" />}
      onPress={() => navigation.navigate('BrowseSailings', { offerCode, certificateId })}
    />
  );
}

export function OfferPdfRow({ offer }: { offer: IndexedOffer | null }): ReactNode {
  const navigation = useNavigation();
  const pdfUrl = offer?.pdfUrl ?? null;
  const isStored = useIsFileStored(pdfUrl && getPdfFileName(pdfUrl));

  if (!offer || pdfUrl === null) {
    return (
      <ListRow
        title="Open offer PDF"
        titleColor="textSecondary"
        subtitle="Not available yet"
        leading={<Tile icon="document-text" tone="neutral" />}
      />
    );
  }
  return (
    <ListRow
      title="Open offer PDF"
      subtitle={isStored ? STORED_SUBTITLE : 'The official list'}
      leading={<Tile icon="document-text" />}
      onPress={() => navigation.navigate('OfferPdf', { pdfUrl, title: `Offer ${offer.code}` })}
    />
  );
}
