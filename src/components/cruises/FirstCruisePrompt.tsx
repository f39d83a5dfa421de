import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ShipAndSun, Stars } from '../art/SunsetArt';
import { EmptyState } from '../feedback/EmptyState';
import { Button } from '../inputs/Button';
import { useIsShortWindow } from '../layout/useWindowSizeClass';
import { SunsetCard } from './SunsetCard';

export function FirstCruisePrompt(): ReactNode {
  const navigation = useNavigation();
  const isShortWindow = useIsShortWindow();
  return (
    <>
      <SunsetCard
        sky={
          <>
            <Stars />
            <View style={{ alignItems: 'flex-end', paddingTop: isShortWindow ? 0 : 84 }}>
              <ShipAndSun width={isShortWindow ? 84 : 116} />
            </View>
          </>
        }
      >
        {!isShortWindow && <View style={{ height: 26 }} />}
      </SunsetCard>
      <EmptyState
        title="Add your first cruise"
        message="Log your points each night and see which cabin they earn. No account needed: your log stays on this phone."
      >
        <Button label="Add a cruise" icon="add" onPress={() => navigation.navigate('CruiseForm')} />
        <Button
          label="I already have a certificate"
          icon="qr-code"
          variant="secondary"
          onPress={() => navigation.navigate('ScanQr')}
        />
      </EmptyState>
    </>
  );
}
