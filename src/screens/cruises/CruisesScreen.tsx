import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { CertificateSection } from '../../components/certificates/CertificateSection';
import { CruiseList } from '../../components/cruises/CruiseList';
import { FirstCruisePrompt } from '../../components/cruises/FirstCruisePrompt';
import { FloatingActionButton } from '../../components/inputs/FloatingActionButton';
import { IconButton } from '../../components/inputs/IconButton';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/navigation/TabHeader';
import { AnnualStatusSection } from '../../components/planning/AnnualStatusSection';
import { NotAffiliatedNotice } from '../../components/settings/NotAffiliatedNotice';
import { usePlayerData } from '../../features/player/application/PlayerProvider';

export function CruisesScreen(): ReactNode {
  const navigation = useNavigation();
  const cruises = usePlayerData((data) => data.cruises);

  if (cruises.length === 0) {
    return (
      <Screen header={<TabHeader title="Cruises" />}>
        <CertificateSection />
        <FirstCruisePrompt />
        <NotAffiliatedNotice />
      </Screen>
    );
  }

  const scanButton = (
    <IconButton
      icon="qr-code-outline"
      label="Scan a certificate"
      onPress={() => navigation.navigate('ScanQr')}
    />
  );
  return (
    <Screen isScrollable={false} header={<TabHeader title="Cruises" actions={scanButton} />}>
      <CruiseList
        cruises={cruises}
        beforeUpcoming={<CertificateSection />}
        beforePast={<AnnualStatusSection />}
      />
      <FloatingActionButton
        label="Add a cruise"
        onPress={() => navigation.navigate('CruiseForm')}
      />
    </Screen>
  );
}
