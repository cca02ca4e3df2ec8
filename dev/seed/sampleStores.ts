import type {StoreCategory} from '@gallihaat/models/categories';
import type {OpeningHours} from '@gallihaat/models/openingHours';
import type {SAMPLE_CATALOGS} from './sampleCatalogs';

function buildDailyHours(...periods: [opensAt: string, closesAt: string][]): OpeningHours {
  return [0, 1, 2, 3, 4, 5, 6].flatMap(weekday =>
    periods.map(([opensAt, closesAt]) => ({weekday, opensAt, closesAt})),
  );
}

const ALL_DAY = buildDailyHours(['00:00', '00:00']);
const DAYTIME = buildDailyHours(['08:00', '22:00']);
const SPLIT = buildDailyHours(['09:00', '13:00'], ['16:00', '21:00']);
const LATE = buildDailyHours(['11:00', '01:00']);

export type SampleStore = [
  name: string,
  category: StoreCategory,
  catalogName: keyof typeof SAMPLE_CATALOGS,
  distanceKm: number,
  hours: OpeningHours,
];

/** The first two belong to the seller test logins. */
export const SAMPLE_STORES: SampleStore[] = [
  ['Shree Ganesh Kirana', 'grocery', 'grocery', 0.25, ALL_DAY],
  ['माऊली भाजी केंद्र', 'vegetables_fruits', 'vegetables', 0.4, ALL_DAY],
  ['Annapurna Tiffin Service', 'home_chef', 'tiffin', 0.55, SPLIT],
  ['Jhanjhanit Misal House', 'restaurant', 'snacks', 0.7, DAYTIME],
  ['गोडवा मिठाईवाले', 'sweets_juice', 'sweets', 0.85, SPLIT],
  ['Taaza Fruit Stall', 'vegetables_fruits', 'fruits', 0.95, DAYTIME],
  ['Morpankh Sarees', 'clothes_footwear', 'clothes', 1.2, SPLIT],
  ['Shringar Ladies Corner', 'cosmetics', 'cosmetics', 1.4, DAYTIME],
  ['Mahalaxmi Super Market', 'grocery', 'grocery', 1.6, DAYTIME],
  ['Kshan Photo Studio', 'studio', 'studio', 1.9, SPLIT],
  ['Vidya Stationers', 'other', 'stationery', 2.1, SPLIT],
  ['Paud Road Juice Centre', 'sweets_juice', 'juices', 2.4, LATE],
  ['Kaveri Dosa Corner', 'restaurant', 'southIndian', 2.7, LATE],
  ['Paulvaat Footwear', 'clothes_footwear', 'footwear', 2.9, DAYTIME],
  ['आईचा डबा', 'home_chef', 'tiffin', 3.4, SPLIT],
  ['Sagwan Furniture Works', 'furniture', 'furniture', 3.9, DAYTIME],
  ['Ujala Electricals', 'other', 'electricals', 4.5, DAYTIME],
  ['Warje Shetkari Bazaar', 'vegetables_fruits', 'vegetables', 4.9, DAYTIME],
  ['Bavdhan Provision Stores', 'grocery', 'grocery', 6.5, SPLIT],
  ['Peth Mithai Bhandar', 'sweets_juice', 'sweets', 8.2, SPLIT],
];
