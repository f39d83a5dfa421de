import type { ReactNode } from 'react';

import { useHolderNames } from '../../features/player/application/useHolderNames';
import {
  formatHolderName,
  isSameHolder,
  MAX_HOLDER_NAME_LENGTH,
  parseHolderName,
} from '../../features/player/domain/holder';
import { Chip } from '../inputs/Chip';
import { Field } from '../inputs/Field';
import { TextBox } from '../inputs/TextField';
import { Row } from '../layout/Row';

interface HolderFieldProps {
  label: string;
  hint?: string;
  /** The raw text. `parseHolderName` converts it when the form is saved. */
  value: string;
  onChange: (text: string) => void;
}

export function HolderField({ label, hint, value, onChange }: HolderFieldProps): ReactNode {
  const holderNames = useHolderNames();
  return (
    <Field label={label} hint={hint}>
      <TextBox
        label={label}
        icon="person-outline"
        placeholder="Me"
        autoCapitalize="words"
        maxLength={MAX_HOLDER_NAME_LENGTH}
        value={value}
        onChangeText={onChange}
      />
      {holderNames.length > 0 && (
        <Row isWrapping role="radiogroup" aria-label="Players">
          {[null, ...holderNames].map((holderName) => (
            <Chip
              key={holderName ?? ''}
              role="radio"
              label={formatHolderName(holderName)}
              isSelected={isSameHolder(holderName, parseHolderName(value))}
              onPress={() => onChange(holderName ?? '')}
            />
          ))}
        </Row>
      )}
    </Field>
  );
}
