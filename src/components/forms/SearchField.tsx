import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useColors } from '../../theme/ThemeProvider';
import { RADIUS, SIZE, SPACING } from '../../theme/tokens';
import { Icon } from '../content/Icon';
import { IconButton } from '../controls/IconButton';
import { Row } from '../layout/Layout';
import { PlainInput } from './TextField';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange(value: string): void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const borderColor = isFocused ? colors.text : colors.divider;
  return (
    <Row style={[styles.box, { backgroundColor: colors.card, borderColor }]}>
      <Icon name="magnify" color="secondaryText" />
      <PlainInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          color="secondaryText"
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { paddingLeft: SPACING.md, borderWidth: 1, borderRadius: RADIUS.card },
  input: { flex: 1, minHeight: SIZE.touchTarget },
});
