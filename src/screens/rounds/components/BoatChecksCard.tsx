import { useNavigation } from '@react-navigation/native';
import { Fragment, useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../components/layout/Card';
import { SectionHeading } from '../../../components/layout/SectionHeading';
import { LinkRow } from '../../../components/lists/ListRow';
import type { BoatCheck } from '../../../domain/rounds/boatAnswers';
import type { RoundDefect } from '../../../domain/rounds/round';
import { getKindTitle } from '../../../i18n/inspectionText';
import type { CheckItem, CheckOutcome, Craft } from '../../../types/entities';
import { groupBy } from '../../../utils/collections';
import type { BoatForm } from '../useBoatForm';
import { CheckRow } from './CheckRow';
import { FaultDialog } from './FaultDialog';

interface BoatChecksCardProps {
  form: BoatForm;
  craft: Craft;
  boatChecks: readonly BoatCheck<RoundDefect>[];
  linkableDefects: readonly RoundDefect[];
}

export function BoatChecksCard({
  form,
  craft,
  boatChecks,
  linkableDefects,
}: BoatChecksCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { field } = useController({ control: form.control, name: 'outcomes' });
  const [dialogCheck, setDialogCheck] = useState<BoatCheck<RoundDefect> | null>(null);
  const checksByKind = groupBy(boatChecks, ({ check }) => check.inspectionKind);

  function openNewDefect(check: CheckItem): void {
    setDialogCheck(null);
    navigation.navigate('DefectForm', {
      craftId: craft.id,
      title: check.name,
      checkItemId: check.id,
    });
  }

  function answerCheck(boatCheck: BoatCheck<RoundDefect>, outcome: CheckOutcome): void {
    if (boatCheck.defects.length > 0) {
      setDialogCheck(boatCheck);
      return;
    }
    field.onChange({ ...field.value, [boatCheck.check.id]: outcome });
    if (outcome !== 'FAULT') {
      return;
    }
    if (linkableDefects.length > 0) {
      setDialogCheck(boatCheck);
    } else {
      openNewDefect(boatCheck.check);
    }
  }

  if (boatChecks.length === 0) {
    return (
      <ListCard>
        <LinkRow
          icon="format-list-checks"
          title={t('inspections.round.boat.noChecks')}
          subtitle={t('inspections.round.changeChecks')}
          onPress={() => navigation.navigate('CheckItems')}
        />
      </ListCard>
    );
  }
  return (
    <>
      {Array.from(checksByKind, ([kind, kindChecks]) => (
        <Fragment key={kind}>
          {checksByKind.size > 1 && <SectionHeading title={getKindTitle(kind, [craft])} />}
          <ListCard>
            {kindChecks.map(boatCheck => (
              <CheckRow
                key={boatCheck.check.id}
                boatCheck={boatCheck}
                onAnswer={outcome => answerCheck(boatCheck, outcome)}
              />
            ))}
          </ListCard>
        </Fragment>
      ))}
      {dialogCheck && (
        <FaultDialog
          boatCheck={dialogCheck}
          linkableDefects={linkableDefects}
          onNewDefect={() => openNewDefect(dialogCheck.check)}
          onClose={() => setDialogCheck(null)}
        />
      )}
    </>
  );
}
