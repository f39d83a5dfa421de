import { useCatalog } from '../../features/offers/application/CatalogProvider';
import {
  formatByteCount,
  sumByteCounts,
  type StoredOffer,
} from '../../features/settings/domain/storedOffers';
import { useDialog } from '../feedback/Dialog';
import { showToast } from '../feedback/Toast';

/** Returns a function that asks, with a warning if any offer is required, and then deletes the files. */
export function useClearStoredOffers(): (offers: StoredOffer[]) => Promise<void> {
  const catalog = useCatalog();
  const showDialog = useDialog();

  const confirmClearing = (offers: StoredOffer[]): Promise<StoredOffer[] | null> => {
    const unusedOffers = offers.filter((offer) => !offer.isRequired);
    const title = offers.length === 1 ? 'Clear this offer?' : 'Clear all stored offers?';
    if (unusedOffers.length === offers.length) {
      return showDialog({
        icon: 'trash',
        title,
        message:
          'Your cruises, logs and certificates stay. A cleared offer needs a connection to open again.',
        actions: [{ value: offers, label: 'Clear', variant: 'destructive' }],
      });
    }
    return showDialog({
      icon: 'warning',
      tone: 'warning',
      title,
      message: `One of your cruises or active certificates needs ${offers.length === 1 ? 'it' : 'some of these'}. If you clear an offer, it won’t work at sea until you’ve opened it again online.`,
      actions: [
        ...(unusedOffers.length > 0
          ? [{ value: unusedOffers, label: 'Clear only the others' }]
          : []),
        { value: offers, label: 'Clear anyway', variant: 'destructive' },
      ],
    });
  };

  return async (offers) => {
    const confirmedOffers = await confirmClearing(offers);
    if (!confirmedOffers) {
      return;
    }
    try {
      await catalog.deleteStoredFiles(confirmedOffers.map((offer) => offer.file.name));
      showToast({ message: `Cleared ${formatByteCount(sumByteCounts(confirmedOffers))}` });
    } catch {
      showToast({ kind: 'error', message: 'We couldn’t clear everything. Try again.' });
    }
  };
}
