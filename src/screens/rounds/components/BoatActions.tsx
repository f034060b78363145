import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/controls/IconButton';
import { OverflowMenu } from '../../../components/controls/OverflowMenu';
import { getNextIndex } from '../../../domain/rounds/round';
import type { RoundDraft } from '../../../hooks/useRound';
import { useChecklistLink } from '../useChecklistLink';

/** The header actions of a boat: the company checklists, and moving without saving. */
export function BoatActions({ draft: { round, setRound } }: { draft: RoundDraft }): ReactNode {
  const { t } = useTranslation();
  const { openChecklists } = useChecklistLink();

  function moveTo(currentIndex: number): void {
    setRound(previous => ({ ...previous, currentIndex }));
  }

  const items: ComponentProps<typeof OverflowMenu>['items'] = [
    {
      label: t('inspections.round.boat.previous'),
      icon: 'arrow-left',
      onPress: () => moveTo(round.currentIndex - 1),
    },
    {
      label: t('inspections.round.boat.skip'),
      icon: 'arrow-right',
      onPress: () => moveTo(getNextIndex(round)),
    },
    {
      label: t('inspections.round.boat.end'),
      icon: 'flag-checkered',
      onPress: () => moveTo(round.boats.length),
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
