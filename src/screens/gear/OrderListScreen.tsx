import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, Text } from '../../components/content/Text';
import { Button } from '../../components/controls/Button';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { InlineEmptyState } from '../../components/feedback/EmptyState';
import { Notice } from '../../components/feedback/Notice';
import { QueryView } from '../../components/feedback/QueryView';
import { EqualColumns } from '../../components/layout/EqualColumns';
import { Column } from '../../components/layout/Layout';
import { Screen } from '../../components/layout/Screen';
import { ScreenFooter } from '../../components/layout/ScreenContent';
import { GroupedList } from '../../components/lists/GroupedList';
import { ListRow } from '../../components/lists/ListRow';
import type { VesselGear } from '../../domain/gear/gearViews';
import {
  buildOrderList,
  ORDER_MONTH_COUNTS,
  type OrderItem,
  type OrderList,
} from '../../domain/gear/orderList';
import { formatDate } from '../../domain/time/dates';
import { useAction } from '../../hooks/useAction';
import { useVesselGear } from '../../hooks/useGear';
import { useLocalDay } from '../../hooks/useLocalDay';
import { useServices } from '../../hooks/useServices';
import { getCraftLabels } from '../../i18n/format';
import { describeCraftOrders, describeUncertainty, formatUnit } from '../../i18n/gearText';
import { shareOrderCsv, shareOrderPdf } from '../../services/gear/orderListExport';
import type { ScreenProps } from '../routes';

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
      <Caption>{formatUnit(totalQty, unit)}</Caption>
    </Column>
  );
}

function OrderListContent({ gear }: { gear: VesselGear }): ReactNode {
  const { t } = useTranslation();
  const [monthCount, setMonthCount] = useState(DEFAULT_MONTH_COUNT);
  const orderList = buildOrderList(gear, useLocalDay().today, monthCount);
  const { items, endDate, uncertainItems } = orderList;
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
      {uncertainItems.length > 0 && (
        <Notice
          icon="help-circle-outline"
          title={t('gear.order.uncertainCount', { count: uncertainItems.length })}
          body={t('gear.order.uncertainBody')}
        />
      )}
    </>
  );

  return (
    <>
      <GroupedList
        sections={[
          { rows: items.map(item => ({ item, isOrdered: true })) },
          {
            title: t('gear.order.uncertainTitle'),
            rows: uncertainItems.map(item => ({ item, isOrdered: false })),
          },
        ]}
        getKey={({ item, isOrdered }) => `${item.gearItemId}/${isOrdered}`}
        renderRow={({ item, isOrdered }) =>
          isOrdered ? (
            <ListRow
              title={item.name}
              subtitle={describeCraftOrders(item, craftLabels)}
              trailing={<OrderQuantity {...item} />}
            />
          ) : (
            <ListRow title={item.name} subtitle={describeUncertainty(item, craftLabels)} />
          )
        }
        header={header}
        emptyState={
          <InlineEmptyState
            icon="cart-check"
            title={t('gear.order.emptyTitle')}
            body={t('gear.order.emptyBody')}
          />
        }
      />
      {items.length + uncertainItems.length > 0 && <ShareButtons orderList={orderList} />}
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
