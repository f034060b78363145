import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';

export function SupportToolNotice(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t('onboarding.noticeTitle')}>
      <Text color="secondaryText">{t('onboarding.noticeBody')}</Text>
    </Card>
  );
}
