import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/controls/IconButton';
import { OverflowMenu } from '../../../components/controls/OverflowMenu';
import { getNextIndex, type Round } from '../../../domain/rounds/round';
import { useChecklistLink } from '../useChecklistLink';

interface BoatActionsProps {
  round: Round;
  onMove(index: number): void;
}

/** The header actions of a boat: the company checklists, and moving without finishing the boat. */
export function BoatActions({ round, onMove }: BoatActionsProps): ReactNode {
  const { t } = useTranslation();
  const { openChecklists } = useChecklistLink();

  const items: ComponentProps<typeof OverflowMenu>['items'] = [
    {
      label: t('inspections.round.boat.previous'),
      icon: 'arrow-left',
      onPress: () => onMove(round.currentIndex - 1),
    },
    {
      label: t('inspections.round.boat.skip'),
      icon: 'arrow-right',
      onPress: () => onMove(getNextIndex(round)),
    },
    {
      label: t('inspections.round.boat.end'),
      icon: 'flag-checkered',
      onPress: () => onMove(round.boats.length),
    },
  ];
  return (
    <>
      <IconButton
        icon="file-document-outline"
        label={t('inspections.round.checklists')}
        onPress={openChecklists}
      />
      <OverflowMenu
        label={t('inspections.round.boat.menu')}
        items={round.currentIndex === 0 ? items.slice(1) : items}
      />
    </>
  );
}
