import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useColors } from '../../theme/ThemeProvider';
import { RADIUS, SIZE, SPACING } from '../../theme/tokens';
import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';
import { CraftMark } from '../craft/CraftMark';
import { Column } from '../layout/Layout';
import { ContentColumn } from '../layout/ScreenContent';

interface EmptyStateProps {
  title: string;
  body: string;
  /** Without an icon, the picture is the lifeboat mark. */
  icon?: IconName;
}

/** In a short viewport, such as a device in landscape, the picture would push the actions out of view. */
const MIN_HEIGHT_FOR_PICTURE = 500;

function EmptyPicture({ icon }: Pick<EmptyStateProps, 'icon'>): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.picture, { width: icon ? 120 : 176, backgroundColor: colors.accentTint }]}>
      {icon ? (
        <Icon name={icon} size="xl" color="accent" />
      ) : (
        <CraftMark type="LIFEBOAT" width={124} background="accentTint" />
      )}
    </View>
  );
}

/** A picture and a message, with `children` as the actions, for use inside a list. */
export function InlineEmptyState({
  title,
  body,
  icon,
  children,
}: PropsWithChildren<EmptyStateProps>): ReactNode {
  const { height } = useWindowDimensions();
  return (
    <Column gap="sm" align="center" style={styles.content}>
      {height >= MIN_HEIGHT_FOR_PICTURE && <EmptyPicture icon={icon} />}
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="secondaryText" align="center">
        {body}
      </Text>
      <Column gap="sm" style={styles.actions}>
        {children}
      </Column>
    </Column>
  );
}

/** Centres an `InlineEmptyState` in the free space, and scrolls when it does not fit. */
export function EmptyState({
  header,
  ...props
}: PropsWithChildren<EmptyStateProps & { header?: ReactNode }>): ReactNode {
  return (
    <ScrollView contentContainerStyle={styles.container}>
      {header && (
        <View style={styles.header}>
          <ContentColumn>{header}</ContentColumn>
        </View>
      )}
      <View style={styles.center}>
        <InlineEmptyState {...props} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingBottom: SIZE.fabClearance },
  header: { paddingTop: SPACING.lg },
  center: { flexGrow: 1, justifyContent: 'center' },
  content: { width: '100%', maxWidth: 360, alignSelf: 'center', padding: SPACING.xl },
  picture: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.md,
    borderRadius: RADIUS.pill,
  },
  actions: { minWidth: 232, marginTop: SPACING.sm },
});
