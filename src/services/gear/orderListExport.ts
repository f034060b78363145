import Papa from 'papaparse';
import type { OrderList } from '../../domain/gear/orderList';
import { toFileNameSegment } from '../../domain/text/fileNames';
import { formatDate } from '../../domain/time/dates';
import { getCraftLabels } from '../../i18n/format';
import { describeCraftOrders } from '../../i18n/gearText';
import { t } from '../../i18n/i18n';
import type { PlatformServices } from '../../types/platform';
import { renderDocument, renderHeader, renderTable } from '../pdf/blocks';
import { safeHtml } from '../pdf/html';
import { PDF_MIME_TYPE, printDocument, writePdfFile } from '../pdf/pdfFile';
import { writeShareableFile } from '../storage/shareableFile';

/** Excel reads a CSV file as UTF-8 only if it starts with this character. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Papa Parse's default pattern misses text with a line break or leading white space. */
const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]/;

function getBaseName({ craftList, today }: OrderList): string {
  return `Order-list-${toFileNameSegment(craftList[0].vesselName)}-${today}`;
}

/** One row for each item and one column for each craft. */
function renderOrderCsv({ craftList, items }: OrderList): string {
  const fields = [
    t('gear.item'),
    t('gear.unit'),
    t('gear.order.quantity'),
    ...getCraftLabels(craftList).values(),
  ];
  const data = items.map(({ name, unit, totalQty, craftOrders }) => [
    name,
    unit,
    totalQty,
    ...craftList.map(craft => craftOrders.find(order => order.craftId === craft.id)?.quantity),
  ]);
  return BYTE_ORDER_MARK + Papa.unparse({ fields, data }, { escapeFormulae: FORMULA_PATTERN });
}

function renderOrderHtml({
  craftList,
  today,
  endDate,
  items,
  dateMissingCount,
}: OrderList): string {
  const craftLabels = getCraftLabels(craftList);
  const dateWarning =
    dateMissingCount > 0 ? t('gear.order.dateMissing', { count: dateMissingCount }) : '';
  return renderDocument([
    renderHeader(t('gear.order.title'), craftList[0].vesselName, [formatDate(today), dateWarning]),
    renderTable(
      t('gear.order.horizon', { date: formatDate(endDate) }),
      [
        { title: t('gear.item'), widthPercent: 32, renderCell: item => item.name },
        {
          title: t('gear.order.quantity'),
          widthPercent: 16,
          renderCell: item => safeHtml`<b>${item.totalQty}</b> ${item.unit}`,
        },
        {
          title: t('gear.order.forCraft'),
          renderCell: item => describeCraftOrders(item, craftLabels),
        },
      ],
      items,
    ),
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
  const document = await printDocument(services, renderOrderHtml(orderList));
  const { path } = await writePdfFile(services, [document], getBaseName(orderList));
  await services.shareSheet.shareFile(path, PDF_MIME_TYPE);
}
