import type {Language} from '@gallihaat/models/language';
import type {UpdateItemInput} from '@gallihaat/models/storeItem';
import type {Database} from '../../database/database';
import {buildSearchKey} from '../../search/searchKey';
import {findProductsByIds, findProductsByNames} from '../products/products.service';
import {listNames, type ItemIdentity} from './itemIdentity';
import {buildNewItems, type CatalogStore, type ItemRow} from './itemWrites';

/**
 * `productId`, when it is a default product that `newName` still describes: "Nashik onion" remains
 * Onion and keeps its aliases, while "Garlic paste" and "Spring onion" do not.
 */
async function findRetainedProductId(
  transaction: Database,
  productId: string | null,
  newName: string,
): Promise<string | null> {
  const product = productId && (await findProductsByIds(transaction, [productId])).get(productId);
  const namedProduct = (await findProductsByNames(transaction, [newName])).get(newName);
  if (!product || !product.isDefault || namedProduct?.isDefault) {
    return null;
  }
  const productWords = product.searchTerms.split(' ');
  const nameWords = buildSearchKey(newName).split(' ');
  return nameWords.some(word => productWords.includes(word)) ? product.id : null;
}

/** The identity of `item` after `input`. Its name in any language is not a rename. */
export async function resolveEditedIdentity(
  transaction: Database,
  store: CatalogStore,
  item: ItemRow,
  input: UpdateItemInput,
  language: Language,
): Promise<ItemIdentity> {
  const {name = item.name, unit = item.unit, category = item.category} = input;
  const isRelinked =
    Boolean(input.globalProductId) && input.globalProductId !== item.globalProductId;
  if (!isRelinked && listNames(item).includes(name)) {
    return item;
  }
  const globalProductId =
    input.globalProductId ?? (await findRetainedProductId(transaction, item.globalProductId, name));
  const draft = {...item, name, unit, category, globalProductId};
  const [renamedItem = item] = await buildNewItems(transaction, store, [draft], [language]);
  return renamedItem;
}
