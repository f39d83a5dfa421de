import { useState, type ComponentProps, type ReactNode } from 'react';

import { Button } from '../inputs/Button';
import { TextField } from '../inputs/TextField';

/** Leaves room for a pasted link. */
const MAX_TEXT_LENGTH = 300;

export function OfferCodeField(props: Omit<ComponentProps<typeof TextField>, 'label'>): ReactNode {
  return (
    <TextField
      label="Offer code"
      hint="4 to 10 letters and digits, printed on your certificate."
      icon="ticket-outline"
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      maxLength={MAX_TEXT_LENGTH}
      {...props}
    />
  );
}

interface OfferCodeEntryProps {
  initialText?: string;
  hasAutoFocus?: boolean;
  /** Returns an error message to refuse the text. */
  onSubmit: (text: string) => string | null;
}

export function OfferCodeEntry({
  initialText = '',
  hasAutoFocus,
  onSubmit,
}: OfferCodeEntryProps): ReactNode {
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string | null>(null);
  const submitText = (): void => setError(onSubmit(text));
  return (
    <>
      <OfferCodeField
        value={text}
        error={error}
        autoFocus={hasAutoFocus}
        returnKeyType="go"
        onChangeText={(changedText) => {
          setText(changedText);
          setError(null);
        }}
        onSubmitEditing={submitText}
      />
      <Button label="Find offer" onPress={submitText} />
    </>
  );
}
