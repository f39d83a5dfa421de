import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { EmptyState } from '../../components/feedback/EmptyState';
import { Skeleton, SkeletonList } from '../../components/feedback/Skeleton';
import { Button } from '../../components/inputs/Button';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/navigation/StackHeader';
import { ResourceFallback } from '../../components/offers/ResourceFallback';
import { SharedSailingView } from '../../components/sailings/SharedSailingView';
import { useSharedSailing } from '../../features/sailings/application/useSharedSailing';
import { isSailingId } from '../../features/sailings/domain/shareLink';
import type { StackScreenProps } from '../../navigation/routes';
import { radii } from '../../theme/metrics';

const HEADER = <StackHeader title="Shared sailing" />;

function LinkError({ title, message }: { title: string; message: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen header={HEADER}>
      <EmptyState icon="link" title={title} message={message}>
        <Button
          label="Find a sailing"
          icon="search"
          onPress={() => navigation.navigate('Tabs', { screen: 'Find' }, { pop: true })}
        />
      </EmptyState>
    </Screen>
  );
}

function SharedSailingLoader({ sailingId }: { sailingId: string }): ReactNode {
  const resource = useSharedSailing(sailingId);
  if (resource.data) {
    return <SharedSailingView sailing={resource.data} resource={resource} />;
  }
  if (resource.error === 'notFound') {
    return (
      <LinkError
        title="We can’t find this sailing"
        message="It may no longer be offered, or the link may have been changed."
      />
    );
  }
  const skeleton = (
    <>
      <Skeleton height={140} radius={radii.hero} />
      <SkeletonList rowCount={3} />
    </>
  );
  return (
    <Screen header={HEADER}>
      <ResourceFallback resource={resource} skeleton={skeleton} />
    </Screen>
  );
}

export function SharedSailingScreen({ route }: StackScreenProps<'SharedSailing'>): ReactNode {
  const { sailingId } = route.params;
  return isSailingId(sailingId) ? (
    <SharedSailingLoader key={sailingId} sailingId={sailingId} />
  ) : (
    <LinkError
      title="This link doesn’t work"
      message="Part of it is missing or was changed. Ask for it to be sent again."
    />
  );
}
