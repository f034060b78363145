import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { Card } from '../../../components/layout/Card';
import { Row } from '../../../components/layout/Layout';
import { SPACING } from '../../../theme/tokens';
import { MergeListRow, type MergeListProps } from './MergeListRow';

const MAX_ROW_COUNT = 3;
const MAX_VALUE_LINE_COUNT = 2;

/** Shows the start of one list of the summary, and opens the whole list. */
export function MergeListCard({ listName, summary }: MergeListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = summary[listName].length;
  const isCapped = count > MAX_ROW_COUNT;
  if (count === 0) {
    return null;
  }
  return (
    <Card title={t(`backup.merge.lists.${listName}`)}>
      {Array.from({ length: Math.min(count, MAX_ROW_COUNT) }, (_, index) => (
        <MergeListRow
          key={index}
          listName={listName}
          summary={summary}
          index={index}
          maxLineCount={isCapped ? MAX_VALUE_LINE_COUNT : undefined}
        />
      ))}
      {isCapped && (
        <Row justify="flex-end" style={styles.buttonRow}>
          <Button
            variant="text"
            label={t('backup.merge.showAll', { count })}
            onPress={() => navigation.navigate('MergeDetails', { listName })}
          />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Offsets the empty part of the text button's touch target.
  buttonRow: { marginVertical: -SPACING.md },
});
