import { union } from 'es-toolkit';
import Papa from 'papaparse';
import type { OrderItem, OrderList } from '../../domain/gear/orderList';
import { toFileNameSegment } from '../../domain/text/fileNames';
import { formatDate } from '../../domain/time/dates';
import { getCraftLabels } from '../../i18n/format';
import { describeCraftOrders, describeUncertainty, formatUnit } from '../../i18n/gearText';
import { t } from '../../i18n/i18n';
import type { PlatformServices } from '../../types/platform';
import {
  renderDocument,
  renderEmptyTable,
  renderHeader,
  renderTable,
  type TableColumn,
} from '../pdf/blocks';
import { isolateText, safeHtml } from '../pdf/html';
import { parseDocument, PDF_MIME_TYPE, printHtml, savePdfFile } from '../pdf/pdfFile';
import { writeShareableFile } from '../storage/shareableFile';

/** Excel reads a CSV file as UTF-8 only if it starts with this character. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Papa Parse's default pattern misses text with a line break or leading white space. */
const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]/;

function getBaseName({ craftList, today, endDate }: OrderList): string {
  return `Order-list-${toFileNameSegment(craftList[0].vesselName)}-${today}-to-${endDate}`;
}

/** One row for each item and one column for each craft. A last column names what is unknown. */
function renderOrderCsv({ craftList, items, uncertainItems }: OrderList): string {
  const craftLabels = getCraftLabels(craftList);
  const fields = [
    t('gear.item'),
    t('gear.unit'),
    t('gear.order.quantity'),
    ...craftLabels.values(),
    ...(uncertainItems.length > 0 ? [t('gear.order.unknown')] : []),
  ];
  const data = union(items, uncertainItems).map(item => [
    item.name,
    item.unit,
    item.totalQty > 0 ? item.totalQty : undefined,
    ...craftList.map(craft => item.craftOrders.find(order => order.craftId === craft.id)?.quantity),
    ...(uncertainItems.length > 0 ? [describeUncertainty(item, craftLabels)] : []),
  ]);
  return BYTE_ORDER_MARK + Papa.unparse({ fields, data }, { escapeFormulae: FORMULA_PATTERN });
}

function renderOrderHtml({ craftList, today, endDate, items, uncertainItems }: OrderList): string {
  const craftLabels = new Map(
    Array.from(getCraftLabels(craftList), ([craftId, label]) => [craftId, isolateText(label)]),
  );
  const title = t('gear.order.horizon', { date: formatDate(endDate) });
  const nameColumn: TableColumn<OrderItem> = {
    title: t('gear.item'),
    widthPercent: 32,
    renderCell: item => item.name,
  };
  const orderColumns: TableColumn<OrderItem>[] = [
    nameColumn,
    {
      title: t('gear.order.quantity'),
      widthPercent: 16,
      renderCell: ({ totalQty, unit }) =>
        safeHtml`<b>${totalQty}</b> ${formatUnit(totalQty, unit)}`,
    },
    {
      title: t('gear.order.forCraft'),
      layout: 'prose',
      renderCell: item => describeCraftOrders(item, craftLabels),
    },
  ];
  const uncertaintyColumns: TableColumn<OrderItem>[] = [
    nameColumn,
    {
      title: t('gear.order.unknown'),
      layout: 'prose',
      renderCell: item => describeUncertainty(item, craftLabels),
    },
  ];
  return renderDocument([
    renderHeader(t('gear.order.title'), craftList[0].vesselName, [formatDate(today)]),
    items.length > 0
      ? renderTable(title, orderColumns, items)
      : renderEmptyTable(title, t('gear.order.noneKnown')),
    uncertainItems.length > 0 &&
      renderTable(t('gear.order.uncertainTitle'), uncertaintyColumns, uncertainItems),
  ]);
}

export async function shareOrderCsv(
  services: PlatformServices,
  orderList: OrderList,
): Promise<void> {
  const path = await writeShareableFile(
    services,
    `${getBaseName(orderList)}.csv`,
    renderOrderCsv(orderList),
    'utf8',
  );
  await services.shareSheet.shareFile(path, 'text/csv');
}

export async function shareOrderPdf(
  services: PlatformServices,
  orderList: OrderList,
): Promise<void> {
  const document = await parseDocument(await printHtml(services, renderOrderHtml(orderList)));
  const { path } = await savePdfFile(services, document, getBaseName(orderList));
  await services.shareSheet.shareFile(path, PDF_MIME_TYPE);
}
