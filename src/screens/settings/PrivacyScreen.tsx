import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { Note } from '../../components/display/Note';
import { Tile } from '../../components/display/Tile';
import { ListCard } from '../../components/layout/Card';
import { ListRow } from '../../components/layout/ListRow';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { StackHeader } from '../../components/navigation/StackHeader';
import { AnalyticsRow } from '../../components/settings/AnalyticsRow';

export function PrivacyScreen(): ReactNode {
  return (
    <Screen header={<StackHeader title="Privacy" subtitle="No account, no ads" />}>
      <Section title="Never sent to Tierline">
        <ListCard>
          <ListRow
            title="Your play"
            subtitle="Cruises, points, goals, deadlines and names are kept on this phone, and in its own backup."
            leading={<Tile icon="lock-closed" tone="success" />}
          />
          <ListRow
            title="What the camera sees"
            subtitle="The desk’s QR code is read on this phone. No picture is saved."
            leading={<Tile icon="camera" tone="success" />}
          />
        </ListCard>
      </Section>
      <Section title="Sent to Tierline">
        <ListCard>
          <ListRow
            title="Which offers to download"
            subtitle="The code of each chart, offer, PDF or shared sailing that the app fetches. Like any website, the server sees your internet address."
            leading={<Tile icon="cloud-download" />}
          />
          <ListRow
            title="Screen names, if you allow it"
            subtitle="Such as “Checklist”, with a random value that changes each time the app starts. We keep only a daily count for each screen."
            leading={<Tile icon="eye" />}
          />
          <AnalyticsRow />
        </ListCard>
        {Platform.OS === 'android' && (
          <Note text="Android’s QR reader is made by Google, and can send Google its own diagnostics." />
        )}
      </Section>
      <Section title="Only when you share it">
        <ListCard>
          <ListRow
            title="A sailing’s link"
            subtitle="Names the ship and the sail date, and nothing about you."
            leading={<Tile icon="link" tone="neutral" />}
          />
          <ListRow
            title="A backup file"
            subtitle="Holds all your data and has no password, so keep it somewhere private."
            leading={<Tile icon="document" tone="neutral" />}
          />
        </ListCard>
      </Section>
    </Screen>
  );
}
