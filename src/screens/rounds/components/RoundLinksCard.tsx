import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../components/layout/Card';
import { LinkRow } from '../../../components/lists/ListRow';
import { selectCraftChecks } from '../../../domain/inspections/checkItems';
import type { CheckItem, Craft, InspectionKind } from '../../../types/entities';
import { useChecklistLink } from '../useChecklistLink';

interface RoundLinksCardProps {
  checkItems: readonly CheckItem[];
  kinds: readonly InspectionKind[];
  /** Not empty. */
  craftList: readonly Craft[];
}

/** Leads from a new round to its checks and to the company checklists. */
export function RoundLinksCard({ checkItems, kinds, craftList }: RoundLinksCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { checklistNames, openChecklists } = useChecklistLink();
  const checkCounts = craftList.map(
    ({ type }) => selectCraftChecks(checkItems, kinds, type).length,
  );
  const minCount = Math.min(...checkCounts);
  const maxCount = Math.max(...checkCounts);
  return (
    <ListCard>
      <LinkRow
        icon="format-list-checks"
        title={
          minCount === maxCount
            ? t('inspections.round.checkCount', { count: maxCount })
            : t('inspections.round.checkCountRange', { minCount, maxCount })
        }
        subtitle={t('inspections.round.changeChecks')}
        onPress={() => navigation.navigate('CheckItems', { kind: kinds.at(0) ?? 'ROUTINE' })}
      />
      <LinkRow
        icon="file-document-outline"
        title={t('inspections.round.checklists')}
        subtitle={checklistNames.join(', ') || t('inspections.round.noChecklists')}
        onPress={openChecklists}
      />
    </ListCard>
  );
}
