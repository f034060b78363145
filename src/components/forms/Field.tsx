import { useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useColors } from '../../theme/ThemeProvider';
import { RADIUS, SIZE, SPACING } from '../../theme/tokens';
import { useVoiceOverAnnouncement } from '../../utils/useVoiceOverAnnouncement';
import { Icon } from '../content/Icon';
import { Caption, Text } from '../content/Text';
import { Row } from '../layout/Layout';
import { useScrollIntoView } from './FormScrollView';

export interface FieldProps {
  label: string;
  /** Shown at the end of the label line, such as a character count. */
  counter?: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
}

export function FieldError({ error }: Pick<FieldProps, 'error'>): ReactNode {
  useVoiceOverAnnouncement(error);
  if (!error) {
    return null;
  }
  return (
    <Row gap="xs" role="alert" aria-live="polite">
      <Icon name="alert-circle" size="xs" tone="danger" />
      <Text variant="captionStrong" tone="danger">
        {error}
      </Text>
    </Row>
  );
}

/**
 * A text field scrolls into view when it has the focus, which a form gives to its first invalid one.
 * Other fields leave `isFocused` undefined, and scroll into view when they get an error.
 */
export function FieldFrame({
  isFocused,
  error,
  children,
}: PropsWithChildren<{ isFocused?: boolean; error?: string }>): ReactNode {
  const scrollIntoView = useScrollIntoView();
  const viewRef = useRef<View>(null);

  useEffect(() => {
    if (isFocused ?? error) {
      scrollIntoView(viewRef);
    }
  }, [isFocused, error, scrollIntoView]);

  return (
    <View
      ref={viewRef}
      collapsable={false}
      onLayout={() => isFocused && scrollIntoView(viewRef)}
      style={styles.field}
    >
      {children}
      <FieldError error={error} />
    </View>
  );
}

/** Puts a label above a control and its hint or error below it. */
export function Field({
  label,
  counter,
  hint,
  error,
  isFocused,
  children,
}: PropsWithChildren<FieldProps & { isFocused?: boolean }>): ReactNode {
  return (
    <FieldFrame isFocused={isFocused} error={error}>
      <Row justify="space-between">
        <Text variant="label">{label}</Text>
        {counter ? <Caption>{counter}</Caption> : null}
      </Row>
      {children}
      {hint && !error ? <Caption>{hint}</Caption> : null}
    </FieldFrame>
  );
}

/** Returns the outlined box that text and date inputs share. */
export function useInputBoxStyle(hasError: boolean, isFocused = false): StyleProp<ViewStyle> {
  const colors = useColors();
  const focusColor = hasError ? colors.errorOutline : colors.text;
  return [
    styles.box,
    {
      backgroundColor: colors.card,
      borderColor: hasError || isFocused ? focusColor : colors.outline,
      // Only the width changes. If the outline is added on focus, Android replaces the input's
      // background and the padding is lost. With `overflow: 'hidden'`, iOS would drop the focus.
      outlineStyle: 'solid',
      outlineColor: focusColor,
      outlineWidth: isFocused ? 1 : 0,
    },
  ];
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm - 2 },
  box: {
    minHeight: SIZE.touchTarget,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.field,
  },
});
