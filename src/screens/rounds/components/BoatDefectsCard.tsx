import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/content/Badge';
import { Button } from '../../../components/controls/Button';
import { ListCard } from '../../../components/layout/Card';
import { LinkRow, ListRow } from '../../../components/lists/ListRow';
import type { RoundDefect } from '../../../domain/rounds/round';

const FOLDED_DEFECT_COUNT = 3;

interface BoatDefectsCardProps {
  craftId: string;
  /** The active defects, critical ones first. */
  defects: readonly RoundDefect[];
}

export function BoatDefectsCard({ craftId, defects }: BoatDefectsCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleDefects = isExpanded ? defects : defects.slice(0, FOLDED_DEFECT_COUNT);
  const hiddenCount = defects.length - visibleDefects.length;
  return (
    <ListCard>
      <ListRow
        icon="wrench-outline"
        title={t('inspections.round.boat.defectCount', { count: defects.length })}
        trailing={
          <Button
            variant="text"
            label={t('inspections.round.boat.addDefect')}
            onPress={() => navigation.navigate('DefectForm', { craftId })}
          />
        }
      />
      {visibleDefects.map(({ id, title, isCritical }) => (
        <LinkRow
          key={id}
          title={title}
          trailing={
            isCritical ? (
              <Badge tone="danger" icon="alert" label={t('defects.critical')} />
            ) : undefined
          }
          onPress={() => navigation.navigate('DefectForm', { craftId, defectId: id })}
        />
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="text"
          label={t('inspections.round.boat.moreDefects', { count: hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ListCard>
  );
}
