import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { InlineEmptyState } from '../../components/EmptyState';
import { EqualColumns } from '../../components/EqualColumns';
import { GroupedList } from '../../components/GroupedList';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenFooter } from '../../components/ScreenContent';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Caption, Text } from '../../components/Text';
import type { VesselGear } from '../../database/vesselGearQueries';
import { formatDate } from '../../domain/dates';
import {
  buildOrderList,
  ORDER_MONTH_COUNTS,
  type OrderItem,
  type OrderList,
} from '../../domain/orderList';
import { useAction } from '../../hooks/useAction';
import { useVesselGear } from '../../hooks/useGear';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { describeCraftOrders } from '../../i18n/descriptions';
import { formatList, getCraftLabels } from '../../i18n/format';
import { shareOrderCsv, shareOrderPdf } from '../../services/orderListExport';
import type { ScreenProps } from '../../types/routes';

const DEFAULT_MONTH_COUNT = 3;

function ShareButtons({ orderList }: { orderList: OrderList }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const csvAction = useAction();
  const pdfAction = useAction();
  return (
    <ScreenFooter>
      <EqualColumns>
        <Button
          variant="outlined"
          icon="table"
          label={t('gear.order.shareCsv')}
          isBusy={csvAction.isPending}
          isDisabled={pdfAction.isPending}
          onPress={() => csvAction.runTask(() => shareOrderCsv(services, orderList))}
        />
        <Button
          icon="file-document-outline"
          label={t('gear.order.sharePdf')}
          isBusy={pdfAction.isPending}
          isDisabled={csvAction.isPending}
          onPress={() => pdfAction.runTask(() => shareOrderPdf(services, orderList))}
        />
      </EqualColumns>
    </ScreenFooter>
  );
}

function OrderQuantity({ totalQty, unit }: OrderItem): ReactNode {
  return (
    <Column align="flex-end">
      <Text variant="title">{totalQty}</Text>
      <Caption>{unit}</Caption>
    </Column>
  );
}

function OrderListContent({ gear }: { gear: VesselGear }): ReactNode {
  const { t } = useTranslation();
  const [monthCount, setMonthCount] = useState(DEFAULT_MONTH_COUNT);
  const orderList = buildOrderList(gear, useToday().today, monthCount);
  const { items, endDate, dateMissingCount, undatedItemNames } = orderList;
  const craftLabels = getCraftLabels(gear.craftList);

  const header = (
    <>
      <SegmentedControl<number>
        segments={ORDER_MONTH_COUNTS.map(count => ({
          value: count,
          label: t('gear.order.months', { count }),
        }))}
        value={monthCount}
        onChange={setMonthCount}
      />
      <Text color="secondaryText">{t('gear.order.horizon', { date: formatDate(endDate) })}</Text>
      {dateMissingCount > 0 && (
        <Notice
          icon="help-circle-outline"
          title={t('gear.order.dateMissing', { count: dateMissingCount })}
          body={t('gear.order.dateMissingBody', { names: formatList(undatedItemNames) })}
        />
      )}
    </>
  );

  return (
    <>
      <GroupedList
        sections={[{ rows: items }]}
        getKey={item => item.gearItemId}
        renderRow={item => (
          <ListRow
            title={item.name}
            subtitle={describeCraftOrders(item, craftLabels)}
            trailing={<OrderQuantity {...item} />}
          />
        )}
        header={header}
        emptyState={
          <InlineEmptyState
            icon="cart-check"
            title={t('gear.order.emptyTitle')}
            body={t('gear.order.emptyBody')}
          />
        }
      />
      {items.length > 0 && <ShareButtons orderList={orderList} />}
    </>
  );
}

export function OrderListScreen({ route }: ScreenProps<'OrderList'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('gear.order.title')}>
      <QueryView query={useVesselGear(route.params.vesselKey)}>
        {gear => <OrderListContent gear={gear} />}
      </QueryView>
    </Screen>
  );
}
