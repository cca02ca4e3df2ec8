import {formatTimestamp} from '@gallihaat/models/calendar';
import {getLocaleTag, type Language} from '@gallihaat/models/language';
import {getEntryKind, type EntryKind} from '@gallihaat/models/ledger';
import {formatMoney} from '@gallihaat/models/money';
import {formatPhone} from '@gallihaat/models/phone';
import type {Timestamp} from '@gallihaat/models/primitives';
import fastq from 'fastq';
import type {TFunction} from 'i18next';
import {buffer} from 'node:stream/consumers';
import {setImmediate} from 'node:timers/promises';
import PDFDocument from 'pdfkit';
import {getTranslator} from '../../locales/translator';
import type {EntryRecord} from './entries.service';
import {
  drawText,
  measureTextHeight,
  registerFonts,
  type TextColumn,
  type TextStyle,
} from './pdfText';
import type {Statement} from './statement.service';

// Each running statement adds at most one page's work to every turn of the event loop.
const MAX_CONCURRENT_RENDER_COUNT = 2;

// Coordinates are points on an A4 page, 595 by 842.
const MARGIN = 40;
const CONTENT_WIDTH = 515;
const TABLE_BOTTOM = 780;
const FOOTER_TOP = 798;
const CELL_PADDING = 5;
const SUMMARY_HEIGHT = 72;
const TABLE_HEADER_HEIGHT = 26;

const FULL_WIDTH: TextColumn = {x: MARGIN, width: CONTENT_WIDTH};
const COLUMN_NAMES = ['date', 'details', 'increase', 'decrease', 'balance'] as const;
type ColumnName = (typeof COLUMN_NAMES)[number];
const COLUMNS: Record<ColumnName, TextColumn> = {
  date: {x: 48, width: 74},
  details: {x: 126, width: 168},
  increase: {x: 298, width: 74, align: 'right'},
  decrease: {x: 376, width: 74, align: 'right'},
  balance: {x: 454, width: 93, align: 'right'},
};

const STATEMENT_COLORS = {primary: '#4F46E5', tint: '#EEF2FF', border: '#CBD5E1'};
const STYLES = {
  title: {fontName: 'Mukta-SemiBold', fontSize: 22, color: STATEMENT_COLORS.primary},
  heading: {fontName: 'Mukta-SemiBold', fontSize: 13, color: '#0F172A'},
  strong: {fontName: 'Mukta-SemiBold', fontSize: 10, color: '#0F172A'},
  body: {fontName: 'Mukta-Regular', fontSize: 10, color: '#0F172A'},
  muted: {fontName: 'Mukta-Regular', fontSize: 10, color: '#475569'},
} satisfies Record<string, TextStyle>;

interface RenderContext {
  document: PDFKit.PDFDocument;
  t: TFunction<'ledger'>;
  kindLabels: Record<EntryKind, string>;
  formatDate: (timestamp: Timestamp) => string;
}

interface TableRow {
  cells: {text: string; column: TextColumn}[];
  height: number;
}

function formatBalance(t: TFunction<'ledger'>, balanceMinor: number): string {
  return balanceMinor < 0
    ? t('statement.advance', {amount: formatMoney(-balanceMinor)})
    : formatMoney(balanceMinor);
}

function drawHeading({document, t, formatDate}: RenderContext, statement: Statement): number {
  const {customerName, customerPhone} = statement;
  const period = t('statement.period', {
    startDate: formatDate(statement.startsAt),
    endDate: formatDate(statement.endsAt),
  });
  const customer = customerPhone ? `${customerName} · ${formatPhone(customerPhone)}` : customerName;

  document.rect(0, 0, document.page.width, 10).fill(STATEMENT_COLORS.primary);
  let y = drawText(document, statement.storeName, STYLES.title, FULL_WIDTH, MARGIN);
  y = drawText(document, `${t('statement.title')} · ${period}`, STYLES.body, FULL_WIDTH, y);
  y = drawText(document, t('statement.customer'), STYLES.muted, FULL_WIDTH, y + 14);
  return drawText(document, customer, STYLES.heading, FULL_WIDTH, y) + 12;
}

function drawSummary({document, t}: RenderContext, statement: Statement, top: number): number {
  const figures = [
    [t('statement.openingBalance'), formatBalance(t, statement.openingBalanceMinor)],
    [t('statement.increase'), formatMoney(statement.increaseMinor)],
    [t('statement.decrease'), formatMoney(statement.decreaseMinor)],
    [t('statement.closingBalance'), formatBalance(t, statement.closingBalanceMinor)],
  ] as const;
  const figureWidth = CONTENT_WIDTH / figures.length;

  document
    .roundedRect(MARGIN, top, CONTENT_WIDTH, SUMMARY_HEIGHT, 8)
    .stroke(STATEMENT_COLORS.border);
  figures.forEach(([label, amount], index) => {
    const column = {x: MARGIN + index * figureWidth + 12, width: figureWidth - 16};
    const y = drawText(document, label, STYLES.muted, column, top + 14);
    drawText(document, amount, STYLES.heading, column, y);
  });
  return top + SUMMARY_HEIGHT + 16;
}

function drawTableHeader({document, t}: RenderContext, top: number): number {
  document.rect(MARGIN, top, CONTENT_WIDTH, TABLE_HEADER_HEIGHT).fill(STATEMENT_COLORS.tint);
  for (const name of COLUMN_NAMES) {
    drawText(document, t(`statement.${name}`), STYLES.strong, COLUMNS[name], top + CELL_PADDING);
  }
  return top + TABLE_HEADER_HEIGHT;
}

function formatCells(
  {t, kindLabels, formatDate}: RenderContext,
  entry: EntryRecord,
): Record<ColumnName, string> {
  const kind = kindLabels[getEntryKind(entry)];
  const label = entry.orderNumber
    ? t('statement.orderEntry', {kind, number: entry.orderNumber})
    : kind;
  return {
    date: formatDate(entry.createdAt),
    details: entry.note ? `${label}: ${entry.note}` : label,
    increase: entry.direction === 'increase' ? formatMoney(entry.amountMinor) : '',
    decrease: entry.direction === 'decrease' ? formatMoney(entry.amountMinor) : '',
    balance: formatBalance(t, entry.runningBalanceMinor),
  };
}

function measureRow(context: RenderContext, entry: EntryRecord): TableRow {
  const texts = formatCells(context, entry);
  const cells = COLUMN_NAMES.filter(name => texts[name] !== '').map(name => ({
    text: texts[name],
    column: COLUMNS[name],
  }));
  const cellHeights = cells.map(({text, column}) =>
    measureTextHeight(context.document, text, STYLES.body, column),
  );
  return {cells, height: Math.max(...cellHeights) + 2 * CELL_PADDING};
}

/** The rows of each page. A footer needs the page count, so this precedes the drawing. */
async function paginateEntries(
  context: RenderContext,
  entries: EntryRecord[],
  firstTableTop: number,
): Promise<TableRow[][]> {
  let pageRows: TableRow[] = [];
  const pages = [pageRows];
  let y = firstTableTop + TABLE_HEADER_HEIGHT;
  for (const entry of entries) {
    const row = measureRow(context, entry);
    if (y + row.height > TABLE_BOTTOM) {
      pageRows = [];
      pages.push(pageRows);
      y = MARGIN + TABLE_HEADER_HEIGHT;
    }
    pageRows.push(row);
    y += row.height;
    // Measuring shapes the text, which is synchronous; other requests run between rows.
    await setImmediate();
  }
  return pages;
}

function drawTable(context: RenderContext, rows: TableRow[], top: number): void {
  const {document, t} = context;
  let y = drawTableHeader(context, top);
  if (rows.length === 0) {
    drawText(document, t('statement.empty'), STYLES.muted, COLUMNS.details, y + CELL_PADDING);
  }
  for (const {cells, height} of rows) {
    for (const {text, column} of cells) {
      drawText(document, text, STYLES.body, column, y + CELL_PADDING);
    }
    y += height;
    document.rect(MARGIN, y, CONTENT_WIDTH, 0.5).fill(STATEMENT_COLORS.border);
  }
}

function drawFooter(
  {document, t, formatDate}: RenderContext,
  statement: Statement,
  page: {number: number; total: number},
): void {
  const footer = t('statement.footer', {date: formatDate(statement.createdAt)});
  const pageLabel = t('statement.page', page);
  drawText(document, footer, STYLES.muted, FULL_WIDTH, FOOTER_TOP);
  drawText(document, pageLabel, STYLES.muted, {...FULL_WIDTH, align: 'right'}, FOOTER_TOP);
}

async function renderDocument({
  statement,
  language,
}: {
  statement: Statement;
  language: Language;
}): Promise<Buffer> {
  const t = getTranslator(language, 'ledger');
  const document = new PDFDocument({
    size: 'A4',
    margin: 0,
    lang: getLocaleTag(language),
    info: {Title: t('statement.title'), CreationDate: new Date(statement.createdAt)},
  });
  registerFonts(document);
  const context: RenderContext = {
    document,
    t,
    kindLabels: t('entryKinds', {returnObjects: true}),
    formatDate: timestamp => formatTimestamp(timestamp, 'date', language),
  };

  const firstTableTop = drawSummary(context, statement, drawHeading(context, statement));
  const pages = await paginateEntries(context, statement.entries, firstTableTop);
  for (const [pageIndex, rows] of pages.entries()) {
    if (pageIndex > 0) {
      document.addPage();
    }
    drawTable(context, rows, pageIndex === 0 ? firstTableTop : MARGIN);
    drawFooter(context, statement, {number: pageIndex + 1, total: pages.length});
    await setImmediate();
  }
  document.end();
  return buffer(document);
}

const renderQueue = fastq.promise(renderDocument, MAX_CONCURRENT_RENDER_COUNT);

export function renderStatementPdf(statement: Statement, language: Language): Promise<Buffer> {
  return renderQueue.push({statement, language});
}
