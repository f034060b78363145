import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/feedback/QueryView';
import { FormCraftSelector, FormTextField } from '../../components/forms/FormFields';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { EMPTY_DEFECT_FILTER } from '../../domain/defects/defectFilter';
import {
  reportFormSchema,
  toReportRequest,
  type ReportFormValues,
} from '../../domain/reports/reportForm';
import type { ReportData } from '../../domain/reports/reportModel';
import { useFormScreen } from '../../hooks/useFormScreen';
import { useLocalDay } from '../../hooks/useLocalDay';
import { useReportData } from '../../hooks/useReports';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { usePreference, useStores } from '../../hooks/useStores';
import type { Craft, CraftSide } from '../../types/entities';
import { listIds } from '../../utils/collections';
import type { RouteParams, ScreenProps } from '../routes';
import { FormContent } from '../shared/FormContent';
import { FilterNotice } from './components/FilterNotice';
import { PeriodCard } from './components/PeriodCard';
import { ReportEstimate } from './components/ReportEstimate';
import { ReportSwitchesCard } from './components/ReportSwitchesCard';

/** A craft of another side is not offered, because the filter would hide all of its defects. */
function listSelectableCraft({ overviews }: ReportData, side: CraftSide | null): Craft[] {
  return overviews.map(({ craft }) => craft).filter(craft => side === null || craft.side === side);
}

function ReportOptionsForm({
  data,
  params,
}: {
  data: ReportData;
  params: RouteParams['ReportOptions'];
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { today } = useLocalDay();
  const { preferences } = useStores();
  const { craftId, defectFilter = params.workList?.filter ?? EMPTY_DEFECT_FILTER } = params;
  const options = usePreference('reportOptions');
  const form = useSchemaForm(reportFormSchema, {
    inspectorName: usePreference('inspectorName'),
    content: {
      craftIds:
        params.craftIds ??
        (craftId ? [craftId] : listIds(listSelectableCraft(data, defectFilter.side))),
      options: {
        ...options,
        includesCompleted: params.includesCompleted || options.includesCompleted,
      },
      customPeriod: params.period ?? null,
      defectFilter,
    },
  });
  const { side } = useWatch({ control: form.control, name: 'content.defectFilter' });
  const formScreen = useFormScreen(false);

  function openPreview(values: ReportFormValues): void {
    // The list of completed defects turns that switch on for this report only.
    const { includesCompleted } = params.includesCompleted ? options : values.content.options;
    // Craft, custom dates and filters are not remembered, so they cannot drop records next time.
    preferences.setState({
      inspectorName: values.inspectorName,
      reportOptions: { ...values.content.options, includesCompleted },
    });
    navigation.navigate('ReportPreview', toReportRequest(values, today));
  }

  return (
    <FormContent
      formScreen={formScreen}
      submitLabel={t('reports.create')}
      onSubmit={form.handleSubmit(openPreview)}
      footerAccessory={<ReportEstimate form={form} data={data} />}
    >
      <FilterNotice form={form} data={data} />
      <Card>
        <FormCraftSelector
          form={form}
          name="content.craftIds"
          title={t('craft.title')}
          craftList={listSelectableCraft(data, side)}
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
      <ReportSwitchesCard form={form} data={data} />
      <PeriodCard form={form} />
    </FormContent>
  );
}

export function ReportOptionsScreen({
  route: { params },
}: ScreenProps<'ReportOptions'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('reports.title')}>
      <QueryView query={useReportData(params.vesselKey)}>
        {data => <ReportOptionsForm data={data} params={params} />}
      </QueryView>
    </Screen>
  );
}
