import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/content/Text';
import { ChoiceChips } from '../../../components/controls/ChoiceChips';
import { Notice } from '../../../components/feedback/Notice';
import { FieldFrame } from '../../../components/forms/Field';
import { Card } from '../../../components/layout/Card';
import { DATE_ANSWERS, type DateAnswer } from '../../../domain/backup/backupForms';
import { formatDate } from '../../../domain/time/dates';
import { toLocalDate } from '../../../domain/time/localTime';
import { useLocalDay } from '../../../hooks/useLocalDay';
import type { Instant } from '../../../types/entities';

interface RestoreDateQuestionProps {
  futureStamp: Instant;
  answer: DateAnswer | null;
  error?: string;
  onChange(answer: DateAnswer): void;
}

/** Asks which clock is wrong when a backup holds changes that are dated in the future. */
export function RestoreDateQuestion({
  futureStamp,
  answer,
  error,
  onChange,
}: RestoreDateQuestionProps): ReactNode {
  const { t } = useTranslation();
  const { today, timeZone } = useLocalDay();
  return (
    <Card>
      <FieldFrame error={error}>
        <Text role="heading" variant="heading">
          {t('recovery.clock.title', { today: formatDate(today) })}
        </Text>
        <Text color="secondaryText">
          {t('recovery.clock.body', { date: formatDate(toLocalDate(futureStamp, timeZone)) })}
        </Text>
        <ChoiceChips
          options={DATE_ANSWERS}
          value={answer}
          getLabel={option =>
            t(option === 'RIGHT' ? 'recovery.clock.confirm' : 'recovery.clock.deny')
          }
          onChange={onChange}
        />
      </FieldFrame>
      {answer === 'WRONG' && (
        <Notice
          tone="warning"
          icon="clock-alert-outline"
          title={t('recovery.clock.wrongTitle')}
          body={t('recovery.clock.wrongBody')}
        />
      )}
    </Card>
  );
}
