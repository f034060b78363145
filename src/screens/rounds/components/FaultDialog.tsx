import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/content/Text';
import { Button } from '../../../components/controls/Button';
import { Dialog } from '../../../components/feedback/Dialog';
import { DividedRows } from '../../../components/layout/Card';
import { Column, Row } from '../../../components/layout/Layout';
import { LinkRow } from '../../../components/lists/ListRow';
import type { BoatCheck } from '../../../domain/rounds/boatAnswers';
import type { RoundDefect } from '../../../domain/rounds/round';
import { useAction } from '../../../hooks/useAction';
import { useSetDefectCheck } from '../../../hooks/useRound';

interface FaultDialogProps {
  boatCheck: BoatCheck<RoundDefect>;
  linkableDefects: readonly RoundDefect[];
  onNewDefect(): void;
  onClose(): void;
}

/** Shows the defects that keep a check at Fault, or else the defects that it can be linked to. */
export function FaultDialog({
  boatCheck: { check, defects },
  linkableDefects,
  onNewDefect,
  onClose,
}: FaultDialogProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const setDefectCheck = useSetDefectCheck();
  const { runTask } = useAction();
  const hasDefect = defects.length > 0;

  function saveLink(defect: RoundDefect, checkItemId: string | null): Promise<void> {
    return runTask(async () => {
      await setDefectCheck(defect.id, checkItemId);
      onClose();
    });
  }

  function openDefect({ id, craftId }: RoundDefect): void {
    onClose();
    navigation.navigate('DefectForm', { craftId, defectId: id });
  }

  function renderLinkedDefect(defect: RoundDefect): ReactNode {
    return (
      <Row key={defect.id} gap="md">
        <Column isFlexible>
          <LinkRow title={defect.title} onPress={() => openDefect(defect)} />
        </Column>
        <Button
          variant="text"
          label={t('inspections.round.fault.unlink')}
          accessibleName={t('inspections.round.fault.unlinkName', { title: defect.title })}
          onPress={() => saveLink(defect, null)}
        />
      </Row>
    );
  }

  function renderLinkableDefect(defect: RoundDefect): ReactNode {
    return (
      <LinkRow
        key={defect.id}
        title={defect.title}
        trailing={
          <Text variant="label" color="accent">
            {t('inspections.round.fault.link')}
          </Text>
        }
        onPress={() => saveLink(defect, check.id)}
      />
    );
  }

  return (
    <Dialog
      title={check.name}
      cancelLabel={t('common.close')}
      onCancel={onClose}
      action={<Button label={t('inspections.round.fault.newDefect')} onPress={onNewDefect} />}
    >
      <Column gap="xs">
        <Text color="secondaryText">
          {t(hasDefect ? 'inspections.round.fault.linkedBody' : 'inspections.round.fault.linkBody')}
        </Text>
        <DividedRows>
          {hasDefect ? defects.map(renderLinkedDefect) : linkableDefects.map(renderLinkableDefect)}
        </DividedRows>
      </Column>
    </Dialog>
  );
}
