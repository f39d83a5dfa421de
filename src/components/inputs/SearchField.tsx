import type { ReactNode } from 'react';

import { IconButton } from './IconButton';
import { TextBox } from './TextField';

interface SearchFieldProps {
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  return (
    <TextBox
      {...props}
      icon="search"
      autoCorrect={false}
      maxLength={100}
      returnKeyType="search"
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            variant="plain"
            color="textSecondary"
            onPress={() => props.onChangeText('')}
          />
        )
      }
    />
  );
}
