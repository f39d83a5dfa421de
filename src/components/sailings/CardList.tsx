import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { useContentPadding } from '../layout/useContentPadding';

// By default FlashList follows the first visible item to its new index after a sort or a filter.
const FIXED_SCROLL_POSITION = { disabled: true };

function CardSeparator(): ReactNode {
  return <View style={styles.separator} />;
}

export function CardList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactNode {
  return (
    <FlashList
      tabIndex={0}
      ItemSeparatorComponent={CardSeparator}
      contentContainerStyle={useContentPadding()}
      maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}

const styles = StyleSheet.create({ separator: { height: spacing.md } });
