import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup } from '../../../components/controls/Chip';
import { ChoiceChips } from '../../../components/controls/ChoiceChips';
import { Card } from '../../../components/layout/Card';
import { LinkRow } from '../../../components/lists/ListRow';
import type { UnknownCraft } from '../../../domain/spreadsheets/craftResolver';
import type { ImportAnswers } from '../../../domain/spreadsheets/planImport';
import { describeCraft, getCraftLabels, joinDetails } from '../../../i18n/format';
import type { ImportPreview } from '../../../services/spreadsheets/importSpreadsheet';
import { MergeList } from '../../backup/components/MergeList';
import { OptionDialog } from './OptionDialog';

interface QuestionProps {
  preview: ImportPreview;
  answers: ImportAnswers;
  onChange(changes: Partial<ImportAnswers>): void;
}

function OtherVesselCard({
  preview: { otherVesselName, shownVesselName },
  answers,
  onChange,
}: QuestionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t('spreadsheets.review.vesselQuestion', { vesselName: otherVesselName })}>
      <ChipGroup>
        <Chip
          label={t('spreadsheets.review.addVessel')}
          isSelected={!answers.ignoresFileVessel}
          onPress={() => onChange({ ignoresFileVessel: false })}
        />
        <Chip
          label={t(`spreadsheets.review.${shownVesselName ? 'useVessel' : 'useUnnamedVessel'}`, {
            vesselName: shownVesselName,
          })}
          isSelected={answers.ignoresFileVessel}
          onPress={() => onChange({ ignoresFileVessel: true })}
        />
      </ChipGroup>
    </Card>
  );
}

function UnknownCraftRow({
  unknownCraft,
  preview,
  answers,
  onChange,
}: QuestionProps & { unknownCraft: UnknownCraft }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { key, name, outcome, craft } = unknownCraft;
  const labels = getCraftLabels(preview.storedCraft);

  function describeOutcome(): string {
    if (!craft) {
      return t('spreadsheets.review.ambiguousCraft');
    }
    return outcome === 'MATCHED'
      ? t('spreadsheets.review.matchedCraft', { name: labels.get(craft.id) })
      : joinDetails([t('spreadsheets.review.newCraft'), describeCraft(craft)]);
  }

  return (
    <>
      <LinkRow title={name} subtitle={describeOutcome()} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionDialog
          title={t('spreadsheets.review.matchQuestion', { name })}
          options={[
            { value: null, title: t('spreadsheets.review.noneOfThese') },
            ...preview.storedCraft.map(stored => ({
              value: stored.id,
              title: stored.name,
              subtitle: joinDetails([describeCraft(stored), stored.vesselName]),
            })),
          ]}
          value={answers.matchedCraftIds[key] ?? null}
          onChange={craftId =>
            onChange({
              matchedCraftIds: { ...answers.matchedCraftIds, [key]: craftId ?? undefined },
            })
          }
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** The choices about the file's vessel and craft. Each has a default, so none blocks the import. */
export function CraftQuestions(props: QuestionProps): ReactNode {
  const { t } = useTranslation();
  const { preview, answers, onChange } = props;
  const { otherVesselName, storedCraft, unknownCraft } = preview;
  return (
    <>
      {otherVesselName !== null && <OtherVesselCard {...props} />}
      {storedCraft.length > 0 && unknownCraft.length > 0 && (
        <Card title={t('spreadsheets.review.unknownCraft')}>
          <MergeList
            items={unknownCraft}
            renderItem={item => <UnknownCraftRow unknownCraft={item} {...props} />}
          />
        </Card>
      )}
      {unknownCraft.some(({ isSideFromNumber }) => isSideFromNumber) && (
        <Card title={t('spreadsheets.review.oddSideQuestion')}>
          <ChoiceChips
            options={['PORT', 'STBD']}
            value={answers.oddNumberSide}
            getLabel={side => t(`craft.sides.${side}`)}
            onChange={oddNumberSide => onChange({ oddNumberSide })}
          />
        </Card>
      )}
    </>
  );
}
