import {LANGUAGES, type Language} from '@gallihaat/models/language';
import type {Row} from '../../database/database';
import {getLocalizedName, type LocalizedNames} from '../../locales/localizedName';
import {buildKeyVariants, buildSearchKey, TERM_SEPARATOR} from '../../search/searchKey';
import type {ProductRow} from '../products/products.service';

/** The columns that follow from an item's name and product. */
export type ItemIdentity = Pick<
  Row<'storeItems'>,
  'globalProductId' | 'name' | 'nameHi' | 'nameMr' | 'searchKey' | 'searchTerms'
>;

export function listNames(
  names: LocalizedNames,
  languages: readonly Language[] = LANGUAGES,
): string[] {
  return languages.map(language => getLocalizedName(names, language));
}

function selectNames(
  name: string,
  product: ProductRow,
  languages: readonly Language[],
): LocalizedNames {
  const translations = {nameHi: product.nameHi, nameMr: product.nameMr};
  if (name.toLowerCase() === product.name.toLowerCase()) {
    return {name, ...translations};
  }
  if (listNames(product, languages).includes(name)) {
    return {name: product.name, ...translations};
  }
  return {name, nameHi: null, nameMr: null};
}

/**
 * The item takes the translations of `product` when `name` is the product's name in English or in
 * one of `languages`. Any other `name` is the seller's own, and shows as typed to every viewer.
 */
export function buildItemIdentity(
  name: string,
  product: ProductRow,
  languages: readonly Language[],
): ItemIdentity {
  if (name === product.name) {
    const {id: globalProductId, nameHi, nameMr, searchKey, searchTerms} = product;
    return {globalProductId, name, nameHi, nameMr, searchKey, searchTerms};
  }
  const nameKey = buildSearchKey(name);
  const isProductName =
    product.isDefault && listNames(product).map(buildSearchKey).includes(nameKey);
  const terms = new Set([...buildKeyVariants(name), ...product.searchTerms.split(TERM_SEPARATOR)]);
  return {
    ...selectNames(name, product, languages),
    globalProductId: product.id,
    searchKey: isProductName ? product.searchKey : nameKey,
    searchTerms: [...terms].join(TERM_SEPARATOR),
  };
}

/** Two items of a store are duplicates when this key is equal. */
export function getDuplicateKey(item: Pick<Row<'storeItems'>, 'searchKey' | 'unit'>): string {
  return `${item.unit} ${item.searchKey}`;
}
