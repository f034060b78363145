import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/feedback/QueryView';
import { FormCraftSelector, FormTextField } from '../../components/forms/FormFields';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import {
  reportFormSchema,
  toReportRequest,
  type ReportFormValues,
} from '../../domain/reports/reportForm';
import type { WorkList } from '../../domain/reports/reportOptions';
import { useVesselCraft } from '../../hooks/useCraft';
import { useFormScreen } from '../../hooks/useFormScreen';
import { useLocalDay } from '../../hooks/useLocalDay';
import { useReportData } from '../../hooks/useReports';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { usePreference, useStores } from '../../hooks/useStores';
import type { Craft } from '../../types/entities';
import { listIds } from '../../utils/collections';
import type { ScreenProps } from '../routes';
import { FormContent } from '../shared/FormContent';
import { PeriodCard } from './components/PeriodCard';
import { ReportEstimate } from './components/ReportEstimate';
import { ReportKindControl } from './components/ReportKindControl';
import { ReportSwitchesCard } from './components/ReportSwitchesCard';
import { SignaturesCard } from './components/SignaturesCard';
import { WorkListNotice } from './components/WorkListNotice';
import type { ReportOptionsParams } from './routes';

/** A craft of another side is not offered, because the filter would hide all of its defects. */
function listSelectableCraft(craftList: Craft[], workList: WorkList | null | undefined): Craft[] {
  const side = workList?.filter.side;
  return side ? craftList.filter(craft => craft.side === side) : craftList;
}

function getInitialCraftIds(craftList: Craft[], params: ReportOptionsParams): string[] {
  if (params.craftId) {
    return [params.craftId];
  }
  return params.craftIds ?? listIds(listSelectableCraft(craftList, params.workList));
}

function ReportOptionsForm({
  craftList,
  params,
}: {
  craftList: Craft[];
  params: ReportOptionsParams;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { today } = useLocalDay();
  const { preferences } = useStores();
  // Only the counts and the estimate wait for this.
  const { data } = useReportData(params.vesselKey);
  const form = useSchemaForm(reportFormSchema, {
    inspectorName: usePreference('inspectorName'),
    content: {
      craftIds: getInitialCraftIds(craftList, params),
      options: usePreference('reportOptions'),
      customPeriod: params.period ?? null,
      isRecordsOnly: false,
      workList: params.workList ?? null,
    },
  });
  const { control } = form;
  const workList = useWatch({ control, name: 'content.workList' });
  const isRecordsOnly = useWatch({ control, name: 'content.isRecordsOnly' });
  const { submitCount } = useFormState({ control });
  const formScreen = useFormScreen(false);

  function removeWorkList(): void {
    form.setValue('content.workList', null);
    form.setValue('content.craftIds', listIds(craftList));
  }

  function openPreview(values: ReportFormValues): void {
    // The kind, craft and custom dates are not remembered, so they cannot drop records next time.
    preferences.setState({
      inspectorName: values.inspectorName,
      reportOptions: values.content.options,
    });
    navigation.navigate('ReportPreview', toReportRequest(values, today, params.signatures));
  }

  return (
    <FormContent
      formScreen={formScreen}
      submitLabel={t('reports.create')}
      onSubmit={form.handleSubmit(openPreview)}
      footerAccessory={<ReportEstimate form={form} data={data} />}
    >
      {workList ? (
        <WorkListNotice
          workList={workList}
          departments={data?.departments ?? []}
          onRemove={removeWorkList}
        />
      ) : (
        <ReportKindControl form={form} />
      )}
      <Card>
        <FormCraftSelector
          // A field scrolls to its error when it mounts, so each submit shows the error again.
          key={submitCount}
          form={form}
          name="content.craftIds"
          title={t('craft.title')}
          craftList={listSelectableCraft(craftList, workList)}
        />
        <FormTextField
          form={form}
          name="inspectorName"
          label={t('inspections.inspector')}
          placeholder={t('inspections.inspectorPlaceholder')}
          autoCapitalize="words"
          returnKeyType="done"
        />
      </Card>
      {!isRecordsOnly && <ReportSwitchesCard form={form} data={data} />}
      {!workList && <PeriodCard form={form} />}
      <SignaturesCard params={params} />
    </FormContent>
  );
}

export function ReportOptionsScreen({
  route: { params },
}: ScreenProps<'ReportOptions'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('reports.title')}>
      <QueryView query={useVesselCraft(params.vesselKey)}>
        {craftList => <ReportOptionsForm craftList={craftList} params={params} />}
      </QueryView>
    </Screen>
  );
}
