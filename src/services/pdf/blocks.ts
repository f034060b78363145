import { chunk } from 'es-toolkit';
import { CRAFT_MARK_SIZE, CRAFT_MARKS } from '../../assets/craftMarks';
import { t } from '../../i18n/i18n';
import { LIGHT_COLORS } from '../../theme/colors';
import { safeHtml, type Html, type HtmlContent } from './html';
import { STYLESHEET } from './stylesheet';

const MAX_TABLE_CHUNK_ROW_COUNT = 14;

/** Each mark has its own shape, so that it reads in black and white. */
const STATUS_MARKS = {
  alert: {
    tone: 'danger',
    pathData: 'M3.5 0h5L12 3.5v5L8.5 12h-5L0 8.5v-5zM5 2.5V7h2V2.5zM5 8v1.8h2V8z',
  },
  clock: {
    tone: 'warning',
    pathData:
      'M6 0a6 6 0 0 0 0 12A6 6 0 0 0 6 0zm0 1.3a4.7 4.7 0 0 1 0 9.4a4.7 4.7 0 0 1 0-9.4zM5.3 3v3.6L8 8.2l.6-1-2.1-1.3V3z',
  },
  arrow: { tone: 'neutral', pathData: 'M4 1h4v5h3l-5 5.5L1 6h3z' },
  square: { tone: 'neutral', pathData: 'M1 1h10v10H1zm1.5 3v5.5h7V4z' },
};

export type StatusMark = keyof typeof STATUS_MARKS;

export interface TableColumn<Row> {
  title: string;
  /** One column of a table leaves it out and takes the remaining width. */
  widthPercent?: number;
  renderCell(row: Row): HtmlContent;
}

/** The content security policy also blocks scripts and network requests. */
export function renderDocument(body: HtmlContent): string {
  return safeHtml`<!doctype html><html lang="en"><head><meta charset="utf-8">
    <meta http-equiv="Content-Security-Policy"
      content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
    <style>${{ source: STYLESHEET }}</style></head><body>${body}</body></html>`.source;
}

function renderLogo(): Html {
  const paths = CRAFT_MARKS.LIFEBOAT.map(({ pathData, strokeWidth, isCutout }) => {
    const color = isCutout ? LIGHT_COLORS.card : LIGHT_COLORS.mark;
    return strokeWidth
      ? safeHtml`<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${strokeWidth}"/>`
      : safeHtml`<path d="${pathData}" fill="${color}"/>`;
  });
  const { width, height } = CRAFT_MARK_SIZE;
  return safeHtml`<svg width="54pt" height="32pt" viewBox="0 0 ${width} ${height}"
    stroke-linecap="round">${paths}</svg>`;
}

/** `details` are the lines at the right, of which the first is bold. */
export function renderHeader(
  title: string,
  subtitle: string,
  [firstDetail, ...otherDetails]: string[],
): Html {
  const otherLines = otherDetails.map(detail => safeHtml`<p>${detail}</p>`);
  return safeHtml`<table class="header"><tr>
    <td style="width: 64pt">${renderLogo()}</td>
    <td><h1>${title}</h1><p>${subtitle}</p></td>
    <td class="end" style="width: 165pt"><p><b>${firstDetail}</b></p>${otherLines}</td>
  </tr></table>`;
}

export function renderStatus(mark: StatusMark, label: string): Html {
  const { tone, pathData } = STATUS_MARKS[mark];
  const icon = safeHtml`<svg class="icon" viewBox="0 0 12 12">
    <path d="${pathData}" fill="currentColor" fill-rule="evenodd"/></svg>`;
  return safeHtml`<b class="${tone}">${icon}${label}</b>`;
}

export function renderHeading(title: string): Html {
  return safeHtml`<h3>${title}</h3>`;
}

/** Keeps each block on one page. `heading` is inside the first, or WebKit can break after it. */
export function renderBlocks(heading: HtmlContent, blocks: readonly HtmlContent[]): Html[] {
  return blocks.map(
    (block, index) => safeHtml`<div class="unbroken">${index === 0 && heading}${block}</div>`,
  );
}

/** WebKit does not repeat `<thead>` on a new page, so each chunk of rows has its own titles. */
export function renderTable<Row>(
  title: string,
  columns: readonly TableColumn<Row>[],
  rows: readonly Row[],
): Html[] {
  const titleCells = columns.map(column => {
    const width = column.widthPercent ? `${column.widthPercent}%` : 'auto';
    return safeHtml`<th style="width: ${width}">${column.title}</th>`;
  });
  const renderRow = (row: Row): Html =>
    safeHtml`<tr>${columns.map(column => safeHtml`<td>${column.renderCell(row)}</td>`)}</tr>`;
  const chunkCount = Math.ceil(rows.length / MAX_TABLE_CHUNK_ROW_COUNT);
  const tables = chunk(rows, Math.ceil(rows.length / chunkCount)).map(
    chunk => safeHtml`<table class="data"><tr>${titleCells}</tr>${chunk.map(renderRow)}</table>`,
  );
  const caption = safeHtml`<p class="continued secondary">${t('pdf.continued', { title })}</p>`;
  return renderBlocks(
    renderHeading(title),
    tables.map((table, index) => [index > 0 && caption, table]),
  );
}
