import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/content/Text';
import { Card } from '../../components/layout/Card';

export function SupportToolNotice(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t('onboarding.noticeTitle')}>
      <Text color="secondaryText">{t('onboarding.noticeBody')}</Text>
    </Card>
  );
}
