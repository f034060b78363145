import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../components/layout/Card';
import { LinkRow } from '../../../components/lists/ListRow';
import { SIGNERS } from '../../../domain/reports/signatures';
import type { ReportOptionsParams } from '../routes';
import { SignatureDrawing } from './SignatureDrawing';

const THUMBNAIL_SIZE = { width: 80, height: 40 };

export function SignaturesCard({ params }: { params: ReportOptionsParams }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListCard>
      {SIGNERS.map(signer => {
        const signature = params.signatures?.[signer];
        return (
          <LinkRow
            key={signer}
            icon="draw"
            title={t(`reports.signature.titles.${signer}`)}
            subtitle={t(signature ? 'reports.signature.signed' : 'reports.signature.unsigned')}
            trailing={signature && <SignatureDrawing signature={signature} size={THUMBNAIL_SIZE} />}
            onPress={() =>
              navigation.navigate('ReportSignature', { signer, optionsParams: params })
            }
          />
        );
      })}
    </ListCard>
  );
}
