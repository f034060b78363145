import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '../../components/content/Text';
import { Button } from '../../components/controls/Button';
import { ChoiceChips } from '../../components/controls/ChoiceChips';
import { IconButton } from '../../components/controls/IconButton';
import { InlineEmptyState } from '../../components/feedback/EmptyState';
import { QueryView } from '../../components/feedback/QueryView';
import { ListCard } from '../../components/layout/Card';
import { Column, Row } from '../../components/layout/Layout';
import { Screen } from '../../components/layout/Screen';
import { ScreenContent } from '../../components/layout/ScreenContent';
import { LinkRow } from '../../components/lists/ListRow';
import { selectChecksOfKind } from '../../domain/inspections/checkItems';
import { useAction } from '../../hooks/useAction';
import { useCheckItems, useMoveCheckItem } from '../../hooks/useCheckItems';
import { joinDetails } from '../../i18n/format';
import { getKindLabel } from '../../i18n/inspectionText';
import { SPACING } from '../../theme/tokens';
import { INSPECTION_KINDS, type CheckItem } from '../../types/entities';
import type { ScreenProps } from '../routes';

function CheckItemRow({ checks, index }: { checks: CheckItem[]; index: number }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const moveCheckItem = useMoveCheckItem();
  const { runTask } = useAction();
  const check = checks[index];
  const { name, craftTypes, isEnabled } = check;
  return (
    <Row style={styles.row}>
      <Column isFlexible>
        <LinkRow
          icon={isEnabled ? 'pencil-outline' : 'eye-off-outline'}
          title={name}
          subtitle={joinDetails([
            !isEnabled && t('inspections.checks.disabled'),
            craftTypes.length === 1 &&
              t('inspections.checks.typeOnly', { type: t(`craft.types.${craftTypes[0]}`) }),
          ])}
          trailing={false}
          onPress={() =>
            navigation.navigate('CheckItemForm', {
              kind: check.inspectionKind,
              checkItemId: check.id,
            })
          }
        />
      </Column>
      <IconButton
        label={t('inspections.checks.moveUp', { name })}
        icon="arrow-up"
        onPress={() => runTask(() => moveCheckItem(check, index - 1))}
        isDisabled={index === 0}
      />
      <IconButton
        label={t('inspections.checks.moveDown', { name })}
        icon="arrow-down"
        onPress={() => runTask(() => moveCheckItem(check, index + 1))}
        isDisabled={index === checks.length - 1}
      />
    </Row>
  );
}

function CheckItemList({ checks }: { checks: CheckItem[] }): ReactNode {
  const { t } = useTranslation();
  if (checks.length === 0) {
    return (
      <InlineEmptyState
        icon="format-list-checks"
        title={t('inspections.checks.emptyTitle')}
        body={t('inspections.checks.emptyBody')}
      />
    );
  }
  return (
    <>
      <ListCard>
        {checks.map((check, index) => (
          <CheckItemRow key={check.id} checks={checks} index={index} />
        ))}
      </ListCard>
      <Text color="secondaryText">{t('inspections.checks.hint')}</Text>
    </>
  );
}

export function CheckItemsScreen({ navigation, route }: ScreenProps<'CheckItems'>): ReactNode {
  const { t } = useTranslation();
  const [kind, setKind] = useState(route.params?.kind ?? 'ROUTINE');
  const addButton = (
    <Button
      icon="plus"
      label={t('inspections.checks.add')}
      onPress={() => navigation.navigate('CheckItemForm', { kind })}
    />
  );
  return (
    <Screen title={t('inspections.checks.title')}>
      <QueryView query={useCheckItems()}>
        {({ checkItems, craftList }) => (
          <ScreenContent footer={addButton}>
            <ChoiceChips
              options={INSPECTION_KINDS}
              value={kind}
              getLabel={option => getKindLabel(option, craftList)}
              onChange={option => setKind(option)}
            />
            <CheckItemList checks={selectChecksOfKind(checkItems, kind)} />
          </ScreenContent>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0, marginRight: -SPACING.md },
});
