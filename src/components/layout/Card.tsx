import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Divider } from 'react-native-paper';
import { useColors } from '../../theme/ThemeProvider';
import { RADIUS, SHADOW, SPACING } from '../../theme/tokens';
import { Text } from '../content/Text';
import { Touchable, type TouchableProps } from '../controls/Touchable';

function useCardStyle(): StyleProp<ViewStyle> {
  const colors = useColors();
  return [styles.card, { backgroundColor: colors.card, borderColor: colors.divider }];
}

export function Card({ title, children }: PropsWithChildren<{ title?: string }>): ReactNode {
  return (
    <View style={useCardStyle()}>
      {title !== undefined && (
        <Text role="heading" variant="heading">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

export function TouchableCard({ style, ...props }: TouchableProps): ReactNode {
  return <Touchable style={[useCardStyle(), styles.touchable, style]} {...props} />;
}

/** List rows with a divider between them. */
export function DividedRows({ children }: PropsWithChildren): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider bold />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

export function ListCard({ children }: PropsWithChildren): ReactNode {
  return (
    <View style={[useCardStyle(), styles.list]}>
      <DividedRows>{children}</DividedRows>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: SPACING.lg,
    gap: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    boxShadow: SHADOW.card,
  },
  touchable: { flexGrow: 1, justifyContent: 'flex-start' },
  list: { paddingVertical: 0 },
});
