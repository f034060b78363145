import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/feedback/QueryView';
import { Screen } from '../../components/layout/Screen';
import type { DepartmentUsage } from '../../domain/defects/defectViews';
import { MAX_DEPARTMENT_NAME_LENGTH } from '../../domain/settings';
import { listOtherNames } from '../../domain/text/names';
import { buildUniqueNameSchema } from '../../domain/text/validation';
import { useDeleteDepartment, useDepartments, useSaveDepartment } from '../../hooks/useDepartments';
import type { FormScreen } from '../../hooks/useFormScreen';
import type { ScreenProps } from '../routes';
import { DeleteButton } from '../shared/DeleteButton';
import { SingleFieldForm } from '../shared/SingleFieldForm';

function DeleteDepartmentButton({
  department: { id, name, defectCount },
  formScreen,
}: {
  department: DepartmentUsage;
  formScreen: FormScreen;
}): ReactNode {
  const { t } = useTranslation();
  const deleteDepartment = useDeleteDepartment();

  async function deleteAndClose(): Promise<void> {
    await deleteDepartment(id);
    formScreen.closeScreen(t('common.deleted', { name }));
  }

  return (
    <DeleteButton
      formScreen={formScreen}
      question={t('common.deleteQuestion', { name })}
      consequence={t('departments.deleteBody', { count: defectCount })}
      onDelete={deleteAndClose}
    />
  );
}

export function DepartmentFormScreen({ route }: ScreenProps<'DepartmentForm'>): ReactNode {
  const { t } = useTranslation();
  const { departmentId } = route.params;
  const query = useDepartments();
  const saveDepartment = useSaveDepartment();
  const department = query.data?.find(({ id }) => id === departmentId);

  return (
    <Screen title={t(departmentId ? 'departments.edit' : 'departments.add')} backIcon="close">
      <QueryView query={query}>
        {departments => (
          <SingleFieldForm
            label={t('common.name')}
            schema={buildUniqueNameSchema(
              MAX_DEPARTMENT_NAME_LENGTH,
              listOtherNames(departments, departmentId),
            )}
            initialText={department?.name ?? ''}
            onSave={name => saveDepartment(departmentId, name)}
            renderActions={formScreen =>
              department && (
                <DeleteDepartmentButton department={department} formScreen={formScreen} />
              )
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
