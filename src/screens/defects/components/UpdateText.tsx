import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../../../components/content/Icon';
import { Caption, Text } from '../../../components/content/Text';
import { Column, Row } from '../../../components/layout/Layout';
import type { UpdateLine } from '../../../domain/defects/defectUpdates';
import { formatCompactDate } from '../../../domain/time/dates';
import { useLocalDay } from '../../../hooks/useLocalDay';
import { getUpdateLabel, getUpdateText } from '../../../i18n/defectText';
import { joinDetails } from '../../../i18n/format';
import { useColors } from '../../../theme/ThemeProvider';
import { SPACING } from '../../../theme/tokens';
import type { DefectUpdateKind } from '../../../types/entities';

export const UPDATE_ICONS: Record<DefectUpdateKind, IconName> = {
  NOTE: 'message-text-outline',
  SPARE_ORDERED: 'cart-outline',
  TEMPORARY_REPAIR: 'hammer-wrench',
  COMPLETED: 'check',
  REOPENED: 'restore',
  MOVED: 'swap-horizontal',
  REPLACED_NOTES: 'call-merge',
};

interface UpdateTextProps {
  update: UpdateLine;
  maxLineCount?: number;
}

/** The date, the author and the kind of an update, above its text. */
export function UpdateText({ update, maxLineCount }: UpdateTextProps): ReactNode {
  const { today } = useLocalDay();
  const label = getUpdateLabel(update);
  const text = getUpdateText(update);
  return (
    <Column>
      <Caption>
        {joinDetails([formatCompactDate(update.writtenAt, today), update.authorName])}
        {label && ' · '}
        {label && <Caption variant="captionStrong">{label}</Caption>}
      </Caption>
      {text ? <Text numberOfLines={maxLineCount}>{text}</Text> : null}
    </Column>
  );
}

/** The foot of a defect's card. */
export function LatestUpdate({ update }: { update: UpdateLine }): ReactNode {
  const colors = useColors();
  return (
    <Row align="flex-start" style={[styles.latestUpdate, { borderColor: colors.divider }]}>
      <Icon name={UPDATE_ICONS[update.kind]} size="sm" color="secondaryText" />
      <Column isFlexible>
        <UpdateText update={update} maxLineCount={2} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  latestUpdate: { paddingTop: SPACING.sm, borderTopWidth: 1 },
});
