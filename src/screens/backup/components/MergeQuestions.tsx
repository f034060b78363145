import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/content/Text';
import { Chip, ChipGroup } from '../../../components/controls/Chip';
import { CheckboxRow } from '../../../components/controls/ToggleRows';
import { Notice } from '../../../components/feedback/Notice';
import { Card, ListCard } from '../../../components/layout/Card';
import type { NameCollision } from '../../../domain/merge/nameCollisions';
import type { UnknownVessel, Vessel } from '../../../domain/merge/vesselJoins';
import { formatDate } from '../../../domain/time/dates';
import { toLocalDate } from '../../../domain/time/localTime';
import { useLocalDay } from '../../../hooks/useLocalDay';
import { formatList } from '../../../i18n/format';
import { t as translate } from '../../../i18n/i18n';
import { formatCraftNames } from '../backupText';
import { DeletedCraftCards } from './DeletedCraftCards';
import type { MergeCardProps } from './MergeCardProps';

/** Names the first question that has no default and no answer, or returns null. */
export function getBlockingMessage({ preview, decisions }: MergeCardProps): string | null {
  if (preview.futureStamp && decisions.isDateConfirmed === null) {
    return translate('backup.merge.date.required');
  }
  if (
    preview.unknownVessels.some(
      ({ key, isAmbiguous }) => isAmbiguous && !decisions.vessels.has(key),
    )
  ) {
    return translate('backup.merge.vessel.required');
  }
  if (preview.unnamedVesselCraft.length > 0 && !decisions.isUnnamedJoinConfirmed) {
    return translate('backup.merge.sameCraftRequired');
  }
  const undecided = preview.deletedCraft.find(({ craft }) => !decisions.deletions[craft.id]);
  return undecided
    ? translate('backup.merge.decisionRequired', {
        name: formatCraftNames([undecided.craft], preview.craftList),
      })
    : null;
}

function DateCard({ preview: { futureStamp }, decisions }: MergeCardProps): ReactNode {
  const { t } = useTranslation();
  const { today, timeZone } = useLocalDay();
  const { isDateConfirmed, updateDecisions } = decisions;
  return (
    futureStamp && (
      <Card title={t('backup.merge.date.title', { date: formatDate(today) })}>
        <Text color="secondaryText">
          {t('backup.merge.date.body', { date: formatDate(toLocalDate(futureStamp, timeZone)) })}
        </Text>
        <ChipGroup>
          {[true, false].map(isRight => (
            <Chip
              key={String(isRight)}
              label={t(isRight ? 'backup.merge.date.yes' : 'backup.merge.date.no')}
              isSelected={isDateConfirmed === isRight}
              onPress={() => updateDecisions({ isDateConfirmed: isRight })}
            />
          ))}
        </ChipGroup>
        {isDateConfirmed === false && (
          <Notice tone="warning" icon="clock-alert-outline" title={t('backup.merge.date.advice')} />
        )}
      </Card>
    )
  );
}

function VesselCard({ vessel, decisions }: MergeCardProps & { vessel: UnknownVessel }): ReactNode {
  const { t } = useTranslation();
  const { key, name, candidates, isAmbiguous } = vessel;
  const defaultKey = isAmbiguous ? undefined : null;
  const selectedKey = decisions.vessels.has(key) ? decisions.vessels.get(key) : defaultKey;
  const selectKey = (localKey: string | null): void =>
    decisions.updateDecisions({ vessels: new Map(decisions.vessels).set(key, localKey) });
  const getLabel = (candidate: Vessel): string =>
    candidate.name
      ? t('backup.merge.vessel.sameAs', { name: candidate.name })
      : t('backup.merge.vessel.sameAsUnnamed');

  const title = t(isAmbiguous ? 'backup.merge.vessel.title' : 'backup.merge.vessel.otherTitle');
  const source = name ? t('backup.merge.vessel.named', { name }) : t('backup.merge.vessel.unnamed');
  const body = `${source} ${t(isAmbiguous ? 'backup.merge.vessel.body' : 'backup.merge.vessel.otherBody')}`;
  if (candidates.length === 0) {
    return <Notice tone="warning" icon="ferry" title={title} body={body} />;
  }
  return (
    <Card title={title}>
      <Text color="secondaryText">{body}</Text>
      <ChipGroup>
        {candidates.map(candidate => (
          <Chip
            key={candidate.key}
            label={getLabel(candidate)}
            isSelected={selectedKey === candidate.key}
            onPress={() => selectKey(candidate.key)}
          />
        ))}
        <Chip
          label={t('backup.merge.vessel.other')}
          isSelected={selectedKey === null}
          onPress={() => selectKey(null)}
        />
      </ChipGroup>
    </Card>
  );
}

function CollisionCard({
  collision: { id, name, renamedCraft },
  decisions: { joinedCollisionIds, updateDecisions },
}: MergeCardProps & { collision: NameCollision }): ReactNode {
  const { t } = useTranslation();
  const isJoined = joinedCollisionIds.includes(id);
  const otherIds = joinedCollisionIds.filter(otherId => otherId !== id);
  const newNames = formatList(renamedCraft.map(craft => craft.name));
  return (
    <Card title={t('backup.merge.collision.title', { name })}>
      <Text color="secondaryText">{t('backup.merge.collision.body', { newNames })}</Text>
      <ChipGroup>
        <Chip
          label={t('backup.merge.collision.separate')}
          isSelected={!isJoined}
          onPress={() => updateDecisions({ joinedCollisionIds: otherIds })}
        />
        <Chip
          label={t('backup.merge.collision.join')}
          isSelected={isJoined}
          onPress={() => updateDecisions({ joinedCollisionIds: [...otherIds, id] })}
        />
      </ChipGroup>
    </Card>
  );
}

/** The order is that in which one answer can raise the next question. */
export function MergeQuestions(props: MergeCardProps): ReactNode {
  const { t } = useTranslation();
  const { preview, decisions } = props;
  return (
    <>
      <DateCard {...props} />
      {preview.unknownVessels.map(vessel => (
        <VesselCard key={vessel.key} {...props} vessel={vessel} />
      ))}
      {preview.unnamedVesselCraft.length > 0 && (
        <ListCard>
          <CheckboxRow
            title={t('backup.merge.sameCraft')}
            subtitle={t('backup.merge.sameCraftHint', {
              craftNames: formatCraftNames(preview.unnamedVesselCraft, preview.craftList),
            })}
            value={decisions.isUnnamedJoinConfirmed}
            onChange={isUnnamedJoinConfirmed =>
              decisions.updateDecisions({ isUnnamedJoinConfirmed })
            }
          />
        </ListCard>
      )}
      <DeletedCraftCards {...props} />
      {preview.nameCollisions.map(collision => (
        <CollisionCard key={collision.id} {...props} collision={collision} />
      ))}
    </>
  );
}
