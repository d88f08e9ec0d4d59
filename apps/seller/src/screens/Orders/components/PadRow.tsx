import { exceedsStock, inCases, nextBreak, priceAt, type Product } from '@sfr/domain';
import { selectLine, selectOrderOffers } from '@sfr/offline';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '../../../components';
import { useAppSelector, useT } from '../../../hooks';
import { CORNER, SPACE, tintOf, useColors } from '../../../theme';
import { BlockBadge, productWords, useProductTexts } from '../../Products';
import { lineWords } from '../words';

/** One object for the life of the editor, so that it redraws no row. */
export interface PadActions {
  open: (product: Product) => void;
  type: (product: Product) => void;
  step: (product: Product, by: 1 | -1) => void;
}

interface Props {
  orderId: string;
  product: Product;
  /** What this shop took before, newest first. */
  lastQuantities: readonly number[] | undefined;
  /** The keypad types into this row. */
  active: boolean;
  actions: PadActions;
}

/** It selects its own line, so an edit draws this row and no other. */
export const PadRow = memo(({ orderId, product, lastQuantities, active, actions }: Props) => {
  const t = useT();
  const colors = useColors();
  const texts = useProductTexts();
  const line = useAppSelector((state) => selectLine(state, orderId, product.id));
  const { stock, block, taxRate, ...pricing } = useAppSelector((state) => selectOrderOffers(state, orderId))(
    product.id,
  );

  const qty = line?.qty ?? 0;
  const price = priceAt(pricing, qty);
  const cheaper = nextBreak(pricing, qty);
  const cases = inCases(qty, product.caseQty);
  const inCasesOrCase = cases ? t(cases) : texts.caseOf(product);
  const isShort = stock <= 0 || exceedsStock(qty, stock);
  const terms = [
    price !== null && `${texts.price(price, taxRate)} ${texts.per(product)}`,
    line?.discountPct ? t(lineWords.off, { discount: line.discountPct }) : null,
    texts.content(product),
  ];
  const before = lastQuantities ? t(lineWords.last, { quantities: lastQuantities }) : product.code;
  const named = { product: product.name };

  return (
    <View
      style={[styles.row, { borderBottomColor: colors.line, borderLeftColor: line ? colors.success : 'transparent' }]}
    >
      <Touchable onPress={() => actions.open(product)} style={styles.about}>
        <Text variant="name" numberOfLines={3}>
          {product.name}
        </Text>
        <Text variant="detail">{terms.filter(Boolean).join(' · ')}</Text>
        <Text variant="detail" tone={isShort ? 'warning' : 'muted'}>
          {`${before} · ${t(productWords.inStock, { stock })}`}
        </Text>
      </Touchable>
      <View style={styles.side}>
        {block ? (
          <BlockBadge block={block} />
        ) : (
          <View style={styles.stepper}>
            <Touchable
              repeatable
              aria-label={t(lineWords.fewer, named)}
              disabled={qty === 0}
              onPress={() => actions.step(product, -1)}
              style={styles.key}
            >
              <Icon name="minus" />
            </Touchable>
            <Touchable
              aria-label={t(lineWords.quantityOf, { ...named, qty })}
              aria-expanded={active}
              onPress={() => actions.type(product)}
              style={[
                styles.key,
                styles.box,
                {
                  borderColor: colors[active ? 'mark' : 'line'],
                  backgroundColor: active ? tintOf(colors.mark) : colors.surface,
                },
              ]}
            >
              <Text variant="name" tone={qty > 0 ? 'text' : 'muted'} maxFontSizeMultiplier={1.2}>
                {qty}
              </Text>
            </Touchable>
            <Touchable
              repeatable
              aria-label={t(lineWords.more, named)}
              onPress={() => actions.step(product, 1)}
              style={styles.key}
            >
              <Icon name="plus" />
            </Touchable>
          </View>
        )}
        {inCasesOrCase && (
          <Text variant="caption" tone={cases ? 'success' : 'muted'} align="center" style={cases && styles.bold}>
            {inCasesOrCase}
          </Text>
        )}
        {cheaper && !block && (
          <Text variant="caption" tone="info" align="center">
            {texts.priceBreak(cheaper, taxRate)}
          </Text>
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderBottomWidth: StyleSheet.hairlineWidth, borderLeftWidth: SPACE.xs },
  about: { flex: 1, padding: SPACE.sm, paddingRight: 0 },
  // From the top, so that the plus stays under the thumb when the row grows.
  side: { width: 152, alignItems: 'center', paddingVertical: SPACE.sm },
  bold: { fontWeight: '700' },
  stepper: { flexDirection: 'row' },
  key: { alignItems: 'center', justifyContent: 'center', borderRadius: CORNER },
  box: { width: 56, borderWidth: 2 },
});
