import { openURL } from 'expo-linking';
import { useLocales } from 'expo-localization';
import { useState, type ReactNode } from 'react';

import {
  listOtherHelplines,
  selectHelpline,
  type Helpline,
} from '../../features/settings/domain/helplines';
import { AppText } from '../display/AppText';
import { Icon, type IconName } from '../display/Icon';
import { Note } from '../display/Note';
import { Tile } from '../display/Tile';
import { Sheet } from '../feedback/Sheet';
import { showToast } from '../feedback/Toast';
import { Button } from '../inputs/Button';
import { Card, ListCard } from '../layout/Card';
import { ListRow } from '../layout/ListRow';
import { Section } from '../layout/Section';

function getContactAction({ url }: Helpline): { verb: string; icon: IconName } {
  return url.startsWith('tel:')
    ? { verb: 'Call', icon: 'call' }
    : { verb: 'Open', icon: 'open-outline' };
}

function contactHelpline({ url, contact }: Helpline): void {
  openURL(url).catch(() =>
    showToast({ kind: 'error', message: `That didn’t open. Try ${contact} on another phone.` }),
  );
}

function HelplineSheet({
  helpline,
  onClose,
}: {
  helpline: Helpline;
  onClose: () => void;
}): ReactNode {
  const { verb, icon } = getContactAction(helpline);
  return (
    <Sheet title="Problem gambling help" onClose={onClose}>
      <Card>
        <AppText variant="rowTitle">{helpline.name}</AppText>
        <AppText color="textSecondary">
          Free and confidential, whether you’re worried about yourself or someone close to you.
        </AppText>
        <Button
          label={`${verb} ${helpline.contact}`}
          icon={icon}
          onPress={() => contactHelpline(helpline)}
        />
      </Card>
      <Note text="Toll-free numbers may not connect at sea. Onboard, you can ask the casino desk about self-exclusion." />
      <Section title="Other places">
        <ListCard>
          {listOtherHelplines(helpline).map((other) => (
            <ListRow
              key={other.area}
              title={other.area}
              subtitle={`${other.name}\n${other.contact}`}
              trailing={<Icon name={getContactAction(other).icon} size={18} color="accentText" />}
              onPress={() => contactHelpline(other)}
            />
          ))}
        </ListCard>
      </Section>
    </Sheet>
  );
}

export function HelplineRow(): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const helpline = selectHelpline(useLocales()[0].regionCode);
  return (
    <>
      <ListRow
        title="Problem gambling help"
        subtitle={helpline.contact}
        leading={<Tile icon="help-buoy" tone="success" />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <HelplineSheet helpline={helpline} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
