import {formatTimestamp} from '@gallihaat/models/calendar';
import {getLocaleTag, type Language} from '@gallihaat/models/language';
import {getEntryKind} from '@gallihaat/models/ledger';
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

// Each running statement adds one row's work to every turn of the event loop.
const MAX_CONCURRENT_RENDER_COUNT = 2;

// Coordinates are points on an A4 page, 595 by 842.
const MARGIN = 40;
const CONTENT_WIDTH = 515;
const TABLE_BOTTOM = 780;
const FOOTER_TOP = 798;
const CELL_PADDING = 5;
const SUMMARY_HEIGHT = 72;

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
  formatDate: (timestamp: Timestamp) => string;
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
  const height = 26;
  document.rect(MARGIN, top, CONTENT_WIDTH, height).fill(STATEMENT_COLORS.tint);
  for (const name of COLUMN_NAMES) {
    drawText(document, t(`statement.${name}`), STYLES.strong, COLUMNS[name], top + CELL_PADDING);
  }
  return top + height;
}

function formatCells(
  {t, formatDate}: RenderContext,
  entry: EntryRecord,
): Record<ColumnName, string> {
  const kind = t(`entryKinds.${getEntryKind(entry)}`);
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

/** Draws the row at `y`, or on a new page if it does not fit, and returns the y below it. */
function drawEntryRow(context: RenderContext, entry: EntryRecord, y: number): number {
  const {document} = context;
  const cells = formatCells(context, entry);
  const filledColumnNames = COLUMN_NAMES.filter(name => cells[name] !== '');
  const cellHeights = filledColumnNames.map(name =>
    measureTextHeight(document, cells[name], STYLES.body, COLUMNS[name]),
  );
  const height = Math.max(...cellHeights) + 2 * CELL_PADDING;

  let top = y;
  if (top + height > TABLE_BOTTOM) {
    document.addPage();
    top = drawTableHeader(context, MARGIN);
  }
  for (const name of filledColumnNames) {
    drawText(document, cells[name], STYLES.body, COLUMNS[name], top + CELL_PADDING);
  }
  document.rect(MARGIN, top + height, CONTENT_WIDTH, 0.5).fill(STATEMENT_COLORS.border);
  return top + height;
}

async function drawFooters(
  {document, t, formatDate}: RenderContext,
  statement: Statement,
): Promise<void> {
  const pageCount = document.bufferedPageRange().count;
  const footer = t('statement.footer', {date: formatDate(statement.createdAt)});
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    const pageLabel = t('statement.page', {number: pageIndex + 1, total: pageCount});
    document.switchToPage(pageIndex);
    drawText(document, footer, STYLES.muted, FULL_WIDTH, FOOTER_TOP);
    drawText(document, pageLabel, STYLES.muted, {...FULL_WIDTH, align: 'right'}, FOOTER_TOP);
    await setImmediate();
  }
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
    bufferPages: true,
    lang: getLocaleTag(language),
    info: {Title: t('statement.title'), CreationDate: new Date(statement.createdAt)},
  });
  registerFonts(document);
  const context: RenderContext = {
    document,
    t,
    formatDate: timestamp => formatTimestamp(timestamp, 'date', language),
  };

  let y = drawHeading(context, statement);
  y = drawSummary(context, statement, y);
  y = drawTableHeader(context, y);
  if (statement.entries.length === 0) {
    drawText(document, t('statement.empty'), STYLES.muted, COLUMNS.details, y + CELL_PADDING);
  }
  for (const entry of statement.entries) {
    y = drawEntryRow(context, entry, y);
    // Text shaping is synchronous; other requests run between rows.
    await setImmediate();
  }
  await drawFooters(context, statement);
  document.end();
  return buffer(document);
}

const renderQueue = fastq.promise(renderDocument, MAX_CONCURRENT_RENDER_COUNT);

export function renderStatementPdf(statement: Statement, language: Language): Promise<Buffer> {
  return renderQueue.push({statement, language});
}
