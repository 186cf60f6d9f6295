import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { TemperatureUnit } from '../../api/generated';
import { formatTemperatureWithUnit } from '../../domain/units';
import { PageIntroduction } from '../account/PageIntroduction';
import { TemperatureUnitPicker } from '../account/TemperatureUnitPicker';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ScreenContent } from '../common/ScreenContent';

const EXAMPLE_TEMPERATURE_C = 21;

type Props = {
  unit: TemperatureUnit;
  onChange: (unit: TemperatureUnit) => void;
  onNext: () => void;
};

export function UnitStep({ unit, onChange, onNext }: Props): ReactElement {
  return (
    <ScreenContent footer={<Button label="Continue" onPress={onNext} />}>
      <PageIntroduction
        illustration="outfits"
        title="Celsius or Fahrenheit?"
        message="So that the forecast makes sense at a glance. A mild day looks like this:"
      />
      <AppText variant="display" isCentered>
        {formatTemperatureWithUnit(EXAMPLE_TEMPERATURE_C, unit)}
      </AppText>
      <TemperatureUnitPicker value={unit} onChange={onChange} style={styles.picker} />
    </ScreenContent>
  );
}

const styles = StyleSheet.create({ picker: { width: 220, alignSelf: 'center' } });
