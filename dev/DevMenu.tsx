import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '../src/components/inputs/Chip';
import { IconButton } from '../src/components/inputs/IconButton';
import { Card } from '../src/components/layout/Card';
import { Row } from '../src/components/layout/Row';
import { Section } from '../src/components/layout/Section';
import { toCalendarDate } from '../src/core/dates/calendarDate';
import { formatFullDate, formatTime } from '../src/core/dates/formatDate';
import type { Clock } from '../src/core/services/Services';
import type { DevConditions } from './createDevServices';
import { SCENARIOS } from './scenarios/scenarios';

const HOUR_MS = 3_600_000;
const CLOCK_STEP_HOURS = {
  '−1 day': -24,
  '−1 hour': -1,
  '+1 hour': 1,
  '+1 day': 24,
  '+1 week': 168,
};

interface DevMenuProps {
  conditions: DevConditions;
  clock: Clock;
  onRelaunch: (changes: Partial<DevConditions> & { scenarioName?: string }) => void;
}

export function DevMenu({ conditions, clock, onRelaunch }: DevMenuProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const now = clock.getNow();
  return (
    <View style={styles.container}>
      <IconButton
        icon={isOpen ? 'close' : 'flask-outline'}
        label="Dev menu"
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <Card style={styles.panel}>
          <ScrollView>
            <Section title="Scenario (replaces your data)">
              <Row isWrapping>
                {Object.keys(SCENARIOS).map((scenarioName) => (
                  <Chip
                    key={scenarioName}
                    label={scenarioName}
                    onPress={() => onRelaunch({ scenarioName })}
                  />
                ))}
              </Row>
            </Section>
            <Section title={`${formatFullDate(toCalendarDate(now))}, ${formatTime(now)}`}>
              <Row isWrapping>
                {Object.entries(CLOCK_STEP_HOURS).map(([label, hourCount]) => (
                  <Chip
                    key={label}
                    label={label}
                    onPress={() =>
                      onRelaunch({ clockOffsetMs: conditions.clockOffsetMs + hourCount * HOUR_MS })
                    }
                  />
                ))}
                <Chip label="Real time" onPress={() => onRelaunch({ clockOffsetMs: 0 })} />
                <Chip
                  role="checkbox"
                  label="Offline"
                  isSelected={conditions.isOffline}
                  onPress={() => onRelaunch({ isOffline: !conditions.isOffline })}
                />
              </Row>
            </Section>
          </ScrollView>
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    top: '18%',
    bottom: '12%',
    left: 12,
    right: 0,
    alignItems: 'flex-end',
    gap: 6,
    pointerEvents: 'box-none',
  },
  panel: { alignSelf: 'stretch', flexShrink: 1, marginRight: 12 },
});
