import {z} from 'zod';

export const STORE_CATEGORIES = [
  'grocery',
  'vegetables_fruits',
  'home_chef',
  'restaurant',
  'sweets_juice',
  'clothes_footwear',
  'cosmetics',
  'furniture',
  'studio',
  'other',
] as const;
export const storeCategorySchema = z.enum(STORE_CATEGORIES);
export type StoreCategory = z.infer<typeof storeCategorySchema>;

/** A catalog lists its sections in this order. */
export const ITEM_CATEGORIES = [
  'vegetables',
  'fruits',
  'grains',
  'pulses',
  'oils',
  'spices',
  'staples',
  'dairy',
  'eggs_meat',
  'bakery',
  'snacks',
  'packaged_food',
  'dry_fruits',
  'meals',
  'sweets',
  'beverages',
  'personal_care',
  'cosmetics',
  'household',
  'pooja',
  'stationery',
  'sarees',
  'clothing',
  'footwear',
  'furniture',
  'electricals',
  'services',
  'other',
] as const;
export const itemCategorySchema = z.enum(ITEM_CATEGORIES);
export type ItemCategory = z.infer<typeof itemCategorySchema>;
