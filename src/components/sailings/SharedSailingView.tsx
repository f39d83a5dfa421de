import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Sailing } from '../../core/api/types';
import type { Resource } from '../../features/offers/domain/resourceState';
import { useSavedSailing } from '../../features/sailings/application/useSavedSailing';
import { Tile } from '../display/Tile';
import { showToast } from '../feedback/Toast';
import { Button } from '../inputs/Button';
import { ListCard } from '../layout/Card';
import { ListRow } from '../layout/ListRow';
import { SavedCopyBanner } from '../offers/SavedCopyBanner';
import { NotAffiliatedNotice } from '../settings/NotAffiliatedNotice';
import { ShareButton } from './SailingActions';
import { SailingFacts } from './SailingFacts';
import { SailingLayout } from './SailingLayout';

interface SharedSailingViewProps {
  sailing: Sailing;
  resource: Resource<Sailing>;
}

export function SharedSailingView({ sailing, resource }: SharedSailingViewProps): ReactNode {
  const navigation = useNavigation();
  const { isSaved, toggleSaved } = useSavedSailing(sailing.id);

  const toggleSavedWithToast = async (): Promise<void> => {
    if (await toggleSaved(sailing)) {
      showToast({ message: isSaved ? 'Removed from Saved' : 'Added to Saved' });
    }
  };

  return (
    <SailingLayout
      sailing={sailing}
      actions={<ShareButton sailing={sailing} />}
      footer={
        <Button
          label={isSaved ? 'Remove from Saved' : 'Save'}
          icon={isSaved ? 'heart' : 'heart-outline'}
          variant={isSaved ? 'secondary' : 'primary'}
          onPress={toggleSavedWithToast}
        />
      }
    >
      <SavedCopyBanner resource={resource} />
      <SailingFacts sailing={sailing} />
      <ListCard>
        <ListRow
          leading={<Tile icon="ribbon" />}
          title="Cabin by tier"
          subtitle="See what each tier books on it"
          onPress={() => navigation.navigate('SailingDetail', { sailing })}
        />
      </ListCard>
      <NotAffiliatedNotice />
    </SailingLayout>
  );
}
