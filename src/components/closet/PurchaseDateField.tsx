import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getStartOfDay, type LocalDate, toLocalDate } from '../../domain/dates';
import { useToday } from '../../hooks/useToday';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../common/Button';
import { FormField } from '../common/FormField';
import { IconButton } from '../common/IconButton';

type Props = {
  value: LocalDate | null;
  error?: string;
  onChange: (value: LocalDate | null) => void;
};

export function PurchaseDateField({ value, error, onChange }: Props): ReactElement {
  const { DateTimeInput } = useServices();
  const today = useToday();
  return (
    <FormField label="Bought on" error={error}>
      <View style={styles.row}>
        {value === null ? (
          <Button
            label="Add date"
            icon="calendar-blank-outline"
            variant="secondary"
            size="small"
            onPress={() => onChange(today)}
          />
        ) : (
          <>
            <DateTimeInput
              label="Bought on"
              mode="date"
              value={new Date(getStartOfDay(value))}
              maximumDate={new Date(getStartOfDay(today))}
              onChange={(date) => onChange(toLocalDate(date))}
            />
            <IconButton
              icon="close"
              color="secondaryText"
              accessibilityLabel="Remove date"
              onPress={() => onChange(null)}
            />
          </>
        )}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' } });
