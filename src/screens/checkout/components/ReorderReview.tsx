import {formatMoney} from '@gallihaat/models/money';
import type {Order, OrderLine} from '@gallihaat/models/order';
import type {Quote} from '@gallihaat/models/quote';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {AppButton} from '../../../components/AppButton';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {LineSummary} from '../../../components/cart/LineSummary';
import {TotalActionRow} from '../../../components/cart/TotalActionRow';
import {FooterBar} from '../../../components/FooterBar';
import {QueryView} from '../../../components/QueryView';
import {ScrollContent} from '../../../components/ScrollContent';
import {SectionTitle} from '../../../components/SectionTitle';
import {
  buildRequestLine,
  countRequestLines,
  getLineInput,
  type CartLine,
} from '../../../features/cartLines';
import {useCartEditor} from '../../../hooks/useCartEditor';
import {useGetReorderQuoteQuery} from '../../../services/checkoutApi';
import {getCurrentLine, matchQuoteLines, type QuotedLine} from '../../../utils/quotedLines';
import {QuoteTotalsCard} from './QuoteTotalsCard';

function convertToCartLine(line: OrderLine): CartLine {
  const {storeItemId, globalProductId, name, qty, unit, note, unitPriceMinor} = line;
  return storeItemId
    ? {storeItemId, name, qty, unit, note, unitPriceMinor}
    : buildRequestLine(line, globalProductId);
}

function ReorderLine({line, quoteLine}: QuotedLine): React.JSX.Element {
  const {t} = useTranslation('checkout');
  const previousMinor = line.unitPriceMinor;
  const currentMinor = quoteLine?.unitPriceMinor ?? null;
  return (
    <LineSummary line={line} quoteLine={quoteLine}>
      {previousMinor !== null && currentMinor !== null && previousMinor !== currentMinor && (
        <AppText variant="caption" tone={currentMinor > previousMinor ? 'warning' : 'success'}>
          {t('price.changed', {
            previous: formatMoney(previousMinor),
            current: formatMoney(currentMinor),
          })}
        </AppText>
      )}
    </LineSummary>
  );
}

function ReorderSection({
  title,
  quotedLines,
}: {
  title: string;
  quotedLines: QuotedLine[];
}): React.JSX.Element | null {
  return quotedLines.length === 0 ? null : (
    <>
      <SectionTitle title={title} />
      <Card className="gap-3 p-3">
        {quotedLines.map((quotedLine, index) => (
          <ReorderLine key={index} {...quotedLine} />
        ))}
      </Card>
    </>
  );
}

interface ReorderReviewProps {
  order: Order;
  onAdded: () => void;
}

/** The lines of a past order at today's prices, with those that are gone listed first. */
export function ReorderReview({order, onAdded}: ReorderReviewProps): React.JSX.Element {
  const {t} = useTranslation('checkout');
  const navigation = useNavigation();
  const {addLines} = useCartEditor(order.storeId);
  const previousLines = order.lines.map(convertToCartLine);
  const quoteQuery = useGetReorderQuoteQuery({
    storeId: order.storeId,
    lines: previousLines.map(getLineInput),
  });

  function renderQuote(quote: Quote): React.JSX.Element {
    const quotedLines = matchQuoteLines(previousLines, quote);
    const unavailableLines = quotedLines.filter(({quoteLine}) => quoteLine?.isUnavailable);
    const availableLines = quotedLines.filter(({quoteLine}) => !quoteLine?.isUnavailable);
    const cartLines = availableLines.map(getCurrentLine);
    const isEstimate = quoteQuery.error !== undefined;
    return (
      <>
        <ScrollContent onRefresh={quoteQuery.refetch}>
          <ReorderSection title={t('reorder.unavailable')} quotedLines={unavailableLines} />
          <ReorderSection title={t('reorder.available')} quotedLines={availableLines} />
          {cartLines.length > 0 && (
            <QuoteTotalsCard
              totals={quote}
              isEstimate={isEstimate}
              requestLineCount={countRequestLines(cartLines)}
            />
          )}
          <AppButton
            variant="secondary"
            icon="storefront-outline"
            label={t('goToStore')}
            onPress={() => navigation.navigate('Storefront', {storeId: order.storeId})}
          />
        </ScrollContent>
        <FooterBar>
          <TotalActionRow
            lines={cartLines}
            totalMinor={quote.totalMinor}
            isEstimate={isEstimate}
            action={{
              label: t('addLines', {lineCount: cartLines.length}),
              isDisabled: cartLines.length === 0,
              onPress: () => addLines(cartLines) && onAdded(),
            }}
          />
        </FooterBar>
      </>
    );
  }

  return <QueryView query={quoteQuery}>{renderQuote}</QueryView>;
}
