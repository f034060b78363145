import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/content/Badge';
import type { IconName } from '../../../components/content/Icon';
import { ListCard } from '../../../components/layout/Card';
import { LinkRow } from '../../../components/lists/ListRow';
import type { Finding } from '../../../domain/rounds/roundSummary';
import { getCraftLabels } from '../../../i18n/format';
import type { StatusTone } from '../../../theme/colors';
import type { Craft } from '../../../types/entities';
import { getRequiredValue } from '../../../utils/collections';

const FINDING_APPEARANCE: Record<Finding['kind'], { tone: StatusTone; icon?: IconName }> = {
  NEW_FAULT: { tone: 'danger' },
  OPEN_FAULT: { tone: 'warning' },
  NOT_DONE: { tone: 'neutral', icon: 'cancel' },
  SKIPPED: { tone: 'neutral', icon: 'arrow-right' },
};

interface FindingsCardProps {
  findings: readonly Finding[];
  craftList: readonly Craft[];
  onOpenBoat(craftId: string): void;
}

function FindingBadge({ kind, isCompleted }: Finding): ReactNode {
  const { t } = useTranslation();
  return isCompleted ? (
    <Badge tone="success" label={t('inspections.round.summary.completed')} />
  ) : (
    <Badge label={t(`inspections.round.summary.findings.${kind}`)} {...FINDING_APPEARANCE[kind]} />
  );
}

/** A row opens its defect, or else its boat. */
export function FindingsCard({ findings, craftList, onOpenBoat }: FindingsCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const craftLabels = getCraftLabels(craftList);

  function openFinding({ craftId, defectId }: Finding): void {
    if (defectId) {
      navigation.navigate('DefectForm', { craftId, defectId });
    } else {
      onOpenBoat(craftId);
    }
  }

  return (
    <ListCard>
      {findings.map((finding, index) => (
        <LinkRow
          key={index}
          title={getRequiredValue(craftLabels, finding.craftId)}
          subtitle={
            finding.kind === 'SKIPPED' ? t('inspections.round.summary.skippedHint') : finding.text
          }
          trailing={<FindingBadge {...finding} />}
          onPress={() => openFinding(finding)}
        />
      ))}
    </ListCard>
  );
}
