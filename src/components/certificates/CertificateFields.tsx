import { useState, type ReactNode } from 'react';

import type { CalendarDate } from '../../core/dates/calendarDate';
import { useToday } from '../../core/dates/CurrentTimeProvider';
import type { CertificateForm } from '../../features/certificates/application/useCertificateForm';
import type { Deadline } from '../../features/certificates/domain/certificateDraft';
import type { Cruise } from '../../features/cruises/domain/cruise';
import { formatCruiseDates } from '../../features/cruises/domain/cruiseLabels';
import { usePlayerData } from '../../features/player/application/PlayerProvider';
import { useIsSharedPhone } from '../../features/player/application/useHolderNames';
import { formatHolderName } from '../../features/player/domain/holder';
import { DateField } from '../inputs/DateTimeFields';
import { OptionSheet } from '../inputs/OptionSheet';
import { SelectField } from '../inputs/SelectField';
import { HolderField } from '../player/HolderField';

const NO_CRUISE_LABEL = 'No cruise';

function getDeadlineHint(deadline: Deadline | null, today: CalendarDate): string {
  if (deadline?.isBookByEstimated) {
    return 'Estimated from your cruise’s last day. Your certificate has the exact date.';
  }
  return deadline && deadline.bookBy < today
    ? 'This date has passed.'
    : 'The last day to book, as printed on your certificate.';
}

/** The deadline, the cruise and the holder. */
export function CertificateFields({ form }: { form: CertificateForm }): ReactNode {
  const today = useToday();
  const isSharedPhone = useIsSharedPhone();
  return (
    <>
      <DateField
        label="Book by"
        hint={getDeadlineHint(form.deadline, today)}
        error={form.deadlineError}
        value={form.deadline?.bookBy ?? null}
        onChange={(enteredBookBy) => form.updateValues({ enteredBookBy })}
      />
      <CruiseField value={form.cruise} onChange={form.selectCruise} />
      {isSharedPhone && (
        <HolderField
          label="Whose certificate"
          value={form.values.holderText}
          onChange={(holderText) => form.updateValues({ holderText })}
        />
      )}
    </>
  );
}

function CruiseField({
  value,
  onChange,
}: {
  value: Cruise | null;
  onChange: (cruise: Cruise | null) => void;
}): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const today = useToday();
  const isSharedPhone = useIsSharedPhone();
  const cruises = usePlayerData((data) => data.cruises)
    .filter((cruise) => cruise.sailDate <= today || cruise.id === value?.id)
    .sort((first, second) => second.sailDate.localeCompare(first.sailDate));
  if (cruises.length === 0) {
    return null;
  }

  const cruiseOptions = cruises.map((cruise) => {
    const dates = formatCruiseDates(cruise);
    return {
      value: cruise.id,
      title: cruise.shipName,
      subtitle: isSharedPhone ? `${formatHolderName(cruise.holderName)} · ${dates}` : dates,
    };
  });
  return (
    <SelectField
      label="Earned on"
      icon="boat-outline"
      valueText={value?.shipName ?? null}
      placeholder={NO_CRUISE_LABEL}
      onPress={() => setIsOpen(true)}
    >
      {isOpen && (
        <OptionSheet<string | null>
          title="Earned on"
          options={[...cruiseOptions, { value: null, title: NO_CRUISE_LABEL }]}
          value={value?.id ?? null}
          onSelect={(cruiseId) => onChange(cruises.find(({ id }) => id === cruiseId) ?? null)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </SelectField>
  );
}
