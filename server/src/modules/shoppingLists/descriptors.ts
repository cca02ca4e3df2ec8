import type {ItemCategory} from '@gallihaat/models/categories';
import {buildKeyVariants} from '../../search/searchKey';

/** Words that can stand beside a product's name without naming another product. */
interface Descriptor {
  /** Compared by search key, so a Latin spelling covers the Devanagari one. */
  words: string;
  categories?: ItemCategory[];
  /** English names of default products, separated by "|". */
  products?: string;
}

export const POWDER_WORDS = 'powder pwd pwdr pawder pavdar paudar pud pisa pisi pise ground';

// A colour lists the products that usually have it: "red onion" is Onion, "green onion" is not.
const DESCRIPTORS: Descriptor[] = [
  {words: 'red lal', products: 'Onion|Tomato|Carrot|Apple|Masoor dal|Rajma|Red chilli powder'},
  {
    words: 'green hara hari hare hirva hirvi hirve hirvya हिरवं',
    products:
      'Green chilli|Green peas|Capsicum|Cabbage|Cucumber|Okra|Bottle gourd|Coriander leaves|Mint|' +
      'Spinach|Fenugreek leaves|French beans|Grapes|Cardamom|Whole moong',
  },
  {
    words: 'white safed pandhra pandhri pandhre व्हाइट',
    products: 'Sugar|Salt|Rice|Urad dal|Kabuli chana|Eggs|Bread|Poha|Sesame seeds|Semolina',
  },
  {
    words: 'yellow peela peeli peele pivla pivli pivle',
    products: 'Moong dal|Toor dal|Chana dal|Banana|Lemon|Jaggery',
  },
  {words: 'black kala kali kale', products: 'Mustard seeds|Brinjal|Whole urad'},
  {
    words: 'whole sabut akha akhi akhe',
    categories: ['dry_fruits'],
    products: 'Cumin|Mustard seeds|Cardamom|Black pepper|Cloves|Cinnamon|Wheat flour|Moth beans',
  },
  {
    words: 'seed seeds dana dane giri',
    categories: ['dry_fruits'],
    products: 'Peanuts|Mustard seeds|Cumin|Carom seeds|Fennel seeds|Sesame seeds',
  },
  {
    words: 'leaf leaves patta patti patte pane saag bhaji',
    products: 'Coriander leaves|Mint|Spinach|Fenugreek leaves|Curry leaves|Dill leaves|Bathua',
  },
  {
    words: POWDER_WORDS,
    products:
      'Turmeric powder|Red chilli powder|Asafoetida|Garam masala|Tea powder|Coffee powder|' +
      'Dry mango powder|Detergent powder',
  },
  {words: 'raw kacha kachi kache kaccha kacche', products: 'Peanuts|Rice|Milk|Eggs|Semolina'},
  {words: 'ola ole', products: 'Coconut|Green peas'},
  {words: 'malai soft ghatta gadha gadhi', products: 'Paneer|Curd'},
  {words: 'chitra jammu', products: 'Rajma'},
  {words: 'bharta bharte bharit kateri', products: 'Brinjal'},
  {words: 'wada surti lachkari', products: 'Kolam rice'},
  {words: 'kashmiri shimla kinnaur', products: 'Apple|Rajma|Walnuts'},
  {words: 'refined filtered filter ghani ghana kachi kacchi lakdi', categories: ['oils']},
  {words: 'polished unpolished', categories: ['pulses', 'grains']},
  {words: 'long grain lamba', products: 'Basmati rice'},
  {words: 'full cream toned', products: 'Milk'},
  {words: 'sour khatta khatti khatte ambat', products: 'Tamarind|Curd|Tomato|Buttermilk'},
  {words: 'tukda tukdi broken american california mamra', categories: ['dry_fruits']},
  {
    words: 'nashik nasik agra indore nagpur talegaon satara ooty',
    categories: ['vegetables', 'fruits'],
  },
  {words: 'meetha meethi meethe god juicy', categories: ['fruits']},
  {words: 'phali fali shenga', products: 'Green peas|Cluster beans|French beans|Drumstick'},
  {words: 'flour atta pith', products: 'Maida|Gram flour'},
  {words: 'vrat upvas upvasacha upvasachi upvasache', products: 'Sabudana|Barnyard millet|Peanuts'},
  {
    words: 'bottle botal batli box बॉक्स jar tin dabba dibba',
    categories: ['packaged_food', 'snacks', 'oils', 'pooja'],
  },
  {words: 'iodised iodized', products: 'Salt'},
  {
    words: 'round long gol lamba lambi lambe tender kovli kovla kovle kadak naram pahadi hybrid',
    categories: ['vegetables'],
  },
  {words: 'spicy teekhi tikhat', products: 'Green chilli|Red chilli powder'},
  {
    words: `desi deshi gavran gavthi local organic ऑर्गेनिक sendriya सेंद्रिय pure shuddh plain sada sadi sadha sadhi
      regular normal premium best good quality new old naya nayi naye nava navin purana purane juna
      juni june size साइज़ wala wali wale`,
    categories: [
      'vegetables',
      'fruits',
      'grains',
      'pulses',
      'oils',
      'staples',
      'spices',
      'dairy',
      'bakery',
      'dry_fruits',
    ],
  },
];

export function buildWordMatcher(words: string): (word: string) => boolean {
  const keys = new Set(words.split(/\s+/).flatMap(buildKeyVariants));
  return word => buildKeyVariants(word).some(key => keys.has(key));
}

const DESCRIPTOR_RULES = DESCRIPTORS.map(({words, categories = [], products}) => ({
  hasWord: buildWordMatcher(words),
  categories,
  productNames: products?.split('|') ?? [],
}));

export const isDescriptor = buildWordMatcher(DESCRIPTORS.map(({words}) => words).join(' '));

/** True when `word` beside the name of `product` still means that product. */
export function isDescriptorOf(
  word: string,
  product: {name: string; category: ItemCategory},
): boolean {
  return DESCRIPTOR_RULES.some(
    ({hasWord, categories, productNames}) =>
      (categories.includes(product.category) || productNames.includes(product.name)) &&
      hasWord(word),
  );
}
