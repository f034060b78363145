import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { Icon } from '../content/Icon';
import { ListRow, type ListRowProps } from '../lists/ListRow';
import { Touchable } from './Touchable';

interface ToggleRowProps extends Omit<ListRowProps, 'trailing'> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the control, so that it is easy to hit with a glove. */
function ToggleRow({
  role,
  value,
  onChange,
  ...rowProps
}: ToggleRowProps & { role: 'switch' | 'checkbox' | 'radio'; trailing: ReactNode }): ReactNode {
  return (
    <Touchable
      role={role}
      aria-checked={value}
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      onPress={() => onChange(!value)}
    >
      <ListRow {...rowProps} />
    </Touchable>
  );
}

export function SwitchRow(props: ToggleRowProps): ReactNode {
  const indicator = (
    <View aria-hidden style={styles.indicator}>
      <Switch value={props.value} />
    </View>
  );
  return <ToggleRow role="switch" trailing={indicator} {...props} />;
}

export function CheckboxRow(props: ToggleRowProps): ReactNode {
  const indicator = props.value ? (
    <Icon name="checkbox-marked" size="lg" color="accent" />
  ) : (
    <Icon name="checkbox-blank-outline" size="lg" color="outline" />
  );
  return <ToggleRow role="checkbox" trailing={indicator} {...props} />;
}

export function RadioRow(props: ToggleRowProps): ReactNode {
  const indicator = props.value ? (
    <Icon name="radiobox-marked" size="lg" color="accent" />
  ) : (
    <Icon name="radiobox-blank" size="lg" color="outline" />
  );
  return <ToggleRow role="radio" trailing={indicator} {...props} />;
}

const styles = StyleSheet.create({
  // The row takes the taps.
  indicator: { pointerEvents: 'none' },
});
