import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { InlineEmptyState } from '../../components/feedback/EmptyState';
import { QueryView } from '../../components/feedback/QueryView';
import { ListCard } from '../../components/layout/Card';
import { Column, Row } from '../../components/layout/Layout';
import { Screen } from '../../components/layout/Screen';
import { ScreenContent } from '../../components/layout/ScreenContent';
import { LinkRow } from '../../components/lists/ListRow';
import type { DepartmentUsage } from '../../domain/defects/defectViews';
import { useAction } from '../../hooks/useAction';
import { useDepartments, useMoveDepartment } from '../../hooks/useDepartments';
import { SPACING } from '../../theme/tokens';
import type { ScreenProps } from '../routes';

interface DepartmentRowProps {
  department: DepartmentUsage;
  index: number;
  isLast: boolean;
}

function DepartmentRow({
  department: { id, name, defectCount },
  index,
  isLast,
}: DepartmentRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const moveDepartment = useMoveDepartment();
  const { runTask } = useAction();
  return (
    <Row style={styles.row}>
      <Column isFlexible>
        <LinkRow
          icon="pencil-outline"
          title={name}
          subtitle={t('common.defectCount', { count: defectCount })}
          trailing={false}
          onPress={() => navigation.navigate('DepartmentForm', { departmentId: id })}
        />
      </Column>
      <IconButton
        icon="arrow-up"
        label={t('departments.moveUp', { name })}
        isDisabled={index === 0}
        onPress={() => runTask(() => moveDepartment(id, index - 1))}
      />
      <IconButton
        icon="arrow-down"
        label={t('departments.moveDown', { name })}
        isDisabled={isLast}
        onPress={() => runTask(() => moveDepartment(id, index + 1))}
      />
    </Row>
  );
}

export function DepartmentsScreen({ navigation }: ScreenProps<'Departments'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('departments.title')}>
      <QueryView query={useDepartments()}>
        {departments => (
          <ScreenContent
            footer={
              <Button
                icon="plus"
                label={t('departments.add')}
                onPress={() => navigation.navigate('DepartmentForm', {})}
              />
            }
          >
            {departments.length === 0 ? (
              <InlineEmptyState
                icon="account-group-outline"
                title={t('departments.emptyTitle')}
                body={t('departments.emptyBody')}
              />
            ) : (
              <ListCard>
                {departments.map((department, index) => (
                  <DepartmentRow
                    key={department.id}
                    department={department}
                    index={index}
                    isLast={index === departments.length - 1}
                  />
                ))}
              </ListCard>
            )}
          </ScreenContent>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0, marginRight: -SPACING.md },
});
