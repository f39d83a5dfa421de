import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/display/AppText';
import { Tile } from '../../components/display/Tile';
import { ListCard } from '../../components/layout/Card';
import { ListRow } from '../../components/layout/ListRow';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { TabHeader } from '../../components/navigation/TabHeader';
import { ReminderSettings } from '../../components/reminders/ReminderSettings';
import { AnalyticsRow } from '../../components/settings/AnalyticsRow';
import { AppearanceSection } from '../../components/settings/AppearanceSection';
import { DataSection } from '../../components/settings/DataSection';
import { HelplineRow } from '../../components/settings/HelplineRow';
import { NotAffiliatedNotice } from '../../components/settings/NotAffiliatedNotice';
import { ReservationsRow } from '../../components/settings/ReservationsRow';
import { SharedPhoneRow } from '../../components/settings/SharedPhoneRow';
import { useServices } from '../../core/services/ServicesContext';
import { spacing } from '../../theme/metrics';

export function SettingsScreen(): ReactNode {
  const navigation = useNavigation();
  const { config } = useServices();
  return (
    <Screen header={<TabHeader title="Settings" />}>
      <ReminderSettings />
      <Section title="Casino program">
        <ListCard>
          <ListRow
            title="Annual status"
            subtitle="This year’s points across cruises"
            leading={<Tile icon="ribbon" />}
            onPress={() => navigation.navigate('AnnualStatus')}
          />
          <ReservationsRow />
          <SharedPhoneRow />
          <HelplineRow />
        </ListCard>
      </Section>
      <AppearanceSection />
      <DataSection />
      <Section title="Privacy">
        <ListCard>
          <AnalyticsRow />
          <ListRow
            title="What is and isn’t sent"
            subtitle="Your points stay on this phone"
            leading={<Tile icon="shield-checkmark" />}
            onPress={() => navigation.navigate('Privacy')}
          />
        </ListCard>
      </Section>
      <View style={styles.about}>
        <AppText variant="captionBold" isCentered>
          Tierline {config.version}
        </AppText>
        <NotAffiliatedNotice />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  about: { gap: 4, paddingHorizontal: spacing.screen, paddingTop: spacing.md },
});
