import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Caption } from '../../components/content/Text';
import { Button } from '../../components/controls/Button';
import { EqualColumns } from '../../components/layout/EqualColumns';
import { Column } from '../../components/layout/Layout';
import { Screen } from '../../components/layout/Screen';
import { ScreenFooter, useSidePadding } from '../../components/layout/ScreenContent';
import { useFormScreen } from '../../hooks/useFormScreen';
import { SPACING } from '../../theme/tokens';
import type { ScreenProps } from '../routes';
import { SignaturePad } from './components/SignaturePad';

export function SignatureScreen({ navigation, route }: ScreenProps<'ReportSignature'>): ReactNode {
  const { t } = useTranslation();
  const { signer, optionsParams } = route.params;
  const [initialSignature] = useState(optionsParams.signatures?.[signer] ?? []);
  const [signature, setSignature] = useState(initialSignature);
  const formScreen = useFormScreen(signature !== initialSignature);

  function returnSignature(): void {
    const signatures = {
      ...optionsParams.signatures,
      [signer]: signature.length > 0 ? signature : undefined,
    };
    formScreen.closeScreen(undefined, () =>
      navigation.popTo('ReportOptions', { ...optionsParams, signatures }),
    );
  }

  return (
    <Screen title={t(`reports.signature.titles.${signer}`)} backIcon="close">
      <Column isFlexible gap="md" style={[styles.content, useSidePadding()]}>
        <Caption align="center">{t('reports.signature.hint')}</Caption>
        <SignaturePad signature={signature} onChange={setSignature} />
      </Column>
      <ScreenFooter>
        <EqualColumns>
          <Button
            variant="outlined"
            label={t('reports.signature.clear')}
            isDisabled={signature.length === 0}
            onPress={() => setSignature([])}
          />
          <Button label={t('common.done')} onPress={returnSignature} />
        </EqualColumns>
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: SPACING.md },
});
