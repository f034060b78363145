import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Caption, Text } from '../../../components/content/Text';
import { Button } from '../../../components/controls/Button';
import { Column, Row } from '../../../components/layout/Layout';
import type { RecordLabel } from '../../../domain/merge/recordLabels';
import { SPACING } from '../../../theme/tokens';
import type { Craft } from '../../../types/entities';
import { formatRecordLabel } from '../backupText';

const INITIAL_ROW_COUNT = 3;
/** The rows are not virtualised, so a long list unfolds in pages. */
const PAGE_ROW_COUNT = 50;
const MIN_LABEL_WIDTH = 110;

interface MergeListProps<Item> {
  items: readonly Item[];
  /** `isFolded` is true until the user asks for more rows. */
  renderItem(item: Item, isFolded: boolean): ReactNode;
}

/** Shows the start of a list of the review, and more of it on request. */
export function MergeList<Item>({ items, renderItem }: MergeListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(INITIAL_ROW_COUNT);
  const hiddenCount = items.length - shownCount;
  const isFolded = hiddenCount > 0 && shownCount === INITIAL_ROW_COUNT;
  return (
    <>
      {items.slice(0, shownCount).map((item, index) => (
        <Fragment key={index}>{renderItem(item, isFolded)}</Fragment>
      ))}
      {hiddenCount > 0 && (
        <Row justify="flex-end" style={styles.buttonRow}>
          <Button
            variant="text"
            label={
              hiddenCount > PAGE_ROW_COUNT
                ? t('backup.merge.showMore', { count: PAGE_ROW_COUNT, totalCount: items.length })
                : t('backup.merge.showAll', { count: items.length })
            }
            onPress={() => setShownCount(shownCount + PAGE_ROW_COUNT)}
          />
        </Row>
      )}
    </>
  );
}

interface MergeRecordRowProps {
  record: RecordLabel;
  craftList: readonly Craft[];
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** Names a record and its kind. `trailing` moves below them if the row is too narrow. */
export function MergeRecordRow({
  record,
  craftList,
  leading,
  trailing,
}: MergeRecordRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="md" isWrapping justify="flex-end" style={styles.row}>
      {leading}
      <Column style={styles.label}>
        <Text variant="label">{formatRecordLabel(record, craftList)}</Text>
        <Caption>{t(`backup.recordKinds.${record.tableName}`)}</Caption>
      </Column>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Offsets the empty part of the text button's touch target.
  buttonRow: { marginVertical: -SPACING.md },
  row: { rowGap: 0 },
  label: { flexGrow: 1, flexBasis: MIN_LABEL_WIDTH },
});
