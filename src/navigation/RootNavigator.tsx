import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { CertificateDetailScreen } from '../screens/certificates/CertificateDetailScreen';
import { CertificateFormScreen } from '../screens/certificates/CertificateFormScreen';
import { CertificatesScreen } from '../screens/certificates/CertificatesScreen';
import { OfferPdfScreen } from '../screens/certificates/OfferPdfScreen';
import { ScanQrScreen } from '../screens/certificates/ScanQrScreen';
import { CruiseDetailScreen } from '../screens/cruises/CruiseDetailScreen';
import { CruiseFormScreen } from '../screens/cruises/CruiseFormScreen';
import { LogNightScreen } from '../screens/cruises/LogNightScreen';
import { TierChartScreen } from '../screens/cruises/TierChartScreen';
import { AnnualStatusScreen } from '../screens/planning/AnnualStatusScreen';
import { TierComparisonScreen } from '../screens/planning/TierComparisonScreen';
import { BrowseSailingsScreen } from '../screens/sailings/BrowseSailingsScreen';
import { SailingDetailScreen } from '../screens/sailings/SailingDetailScreen';
import { SharedSailingScreen } from '../screens/sailings/SharedSailingScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { StoredOffersScreen } from '../screens/settings/StoredOffersScreen';
import type { StackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

export function RootNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="CruiseForm" component={CruiseFormScreen} />
      <Stack.Screen name="CruiseDetail" component={CruiseDetailScreen} />
      <Stack.Screen
        name="LogNight"
        component={LogNightScreen}
        // On iOS, a modal that is not contained covers dialogs and toasts.
        options={{ presentation: 'containedTransparentModal', animation: 'fade' }}
      />
      <Stack.Screen name="TierChart" component={TierChartScreen} />
      <Stack.Screen name="TierComparison" component={TierComparisonScreen} />
      <Stack.Screen name="AnnualStatus" component={AnnualStatusScreen} />
      <Stack.Screen name="ScanQr" component={ScanQrScreen} />
      <Stack.Screen name="Certificates" component={CertificatesScreen} />
      <Stack.Screen name="CertificateDetail" component={CertificateDetailScreen} />
      <Stack.Screen name="CertificateForm" component={CertificateFormScreen} />
      <Stack.Screen name="BrowseSailings" component={BrowseSailingsScreen} />
      <Stack.Screen name="SailingDetail" component={SailingDetailScreen} />
      <Stack.Screen name="SharedSailing" component={SharedSailingScreen} />
      <Stack.Screen name="OfferPdf" component={OfferPdfScreen} />
      <Stack.Screen name="StoredOffers" component={StoredOffersScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
    </Stack.Navigator>
  );
}
