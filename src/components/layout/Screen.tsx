import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../../theme/ThemeProvider';
import { SIZE, SPACING } from '../../theme/tokens';
import { Text } from '../content/Text';
import { IconButton } from '../controls/IconButton';
import { Row } from './Layout';

interface ScreenHeaderProps {
  title?: string;
  /** Forms show a cross, other screens an arrow. */
  backIcon?: 'arrow-left' | 'close';
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  backIcon = 'arrow-left',
  actions,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const padding = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <View
      style={[
        styles.header,
        padding,
        { backgroundColor: colors.card, borderColor: colors.divider },
      ]}
    >
      <Row justify="space-between" style={styles.bar}>
        <IconButton icon={backIcon} label={t('common.back')} onPress={navigation.goBack} />
        {title ? (
          <Text role="heading" variant="title" align="center" numberOfLines={2}>
            {title}
          </Text>
        ) : null}
        <View style={styles.actions}>{actions}</View>
      </Row>
    </View>
  );
}

/** The root of every screen. It shrinks above the keyboard, which edge-to-edge Android does not do itself. */
export function ScreenFrame({ children }: PropsWithChildren): ReactNode {
  const colors = useColors();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.frame, { backgroundColor: colors.page }]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

/** A screen with the standard header. */
export function Screen({
  children,
  ...headerProps
}: PropsWithChildren<ScreenHeaderProps>): ReactNode {
  return (
    <ScreenFrame>
      <ScreenHeader {...headerProps} />
      {children}
    </ScreenFrame>
  );
}

/** Keeps the status bar readable over a dark top edge while its screen has focus. */
export function LightStatusBar(): ReactNode {
  return useIsFocused() && <StatusBar barStyle="light-content" />;
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  header: { borderBottomWidth: 1 },
  bar: { padding: SPACING.xs, paddingBottom: SPACING.xs - 1 },
  actions: { flexDirection: 'row', minWidth: SIZE.touchTarget },
});
