import type {Token} from './tokens';
import {buildWordMap, buildWordSet, normalizeWord} from './vocabulary';

// In these lists a two-word name is written with an underscore.

/** Other ways to write a brand, by the spelling on its packs. */
const BRAND_SPELLINGS = {
  aashirvaad: 'आशीर्वाद आशिर्वाद',
  amul: 'अमूल अमुल',
  ariel: 'एरियल',
  bisleri: 'बिसलेरी',
  bournvita: 'बोर्नविटा बोर्नव्हिटा',
  britannia: 'britania brittania ब्रिटानिया',
  cadbury: 'कैडबरी कॅडबरी',
  clinic_plus: 'क्लिनिक_प्लस',
  coke: 'कोक',
  colgate: 'कोलगेट',
  dabur: 'डाबर',
  dairy_milk: 'डेयरी_मिल्क डेअरी_मिल्क',
  dettol: 'डेटॉल डिटॉल',
  dove: 'डव',
  everest: 'एवरेस्ट एव्हरेस्ट',
  excel: 'एक्सेल एक्सल',
  fortune: 'फॉर्चून फार्च्यून फॉर्च्यून फॉर्च्युन',
  good_day: 'goodday गुड_डे गुडडे',
  haldiram: "haldirams haldiram's हल्दीराम हल्दिराम",
  harpic: 'harpik हार्पिक हारपिक',
  horlicks: 'हॉर्लिक्स',
  kissan: 'kisan किसान',
  kurkure: 'कुरकुरे',
  lifebuoy: 'लाइफबॉय लाईफबॉय',
  lijjat: 'lijat लिज्जत',
  lux: 'लक्स',
  maggi: 'maggie maggy magi मैगी मॅगी मेगी',
  marie_gold: 'mariegold मारी_गोल्ड मैरी_गोल्ड मेरी_गोल्ड',
  marie: 'mari मारी मैरी',
  nescafe: 'nescafé नेसकैफे नेस्कॅफे नेस्कैफे नेसकॅफे',
  nirma: 'निरमा',
  parachute: 'पैराशूट पॅराशूट',
  parle_g: 'parleg पारलेजी पार्लेजी पारले_जी पार्ले_जी',
  parle: 'पारले पार्ले',
  patanjali: 'पतंजलि पतंजली',
  pepsi: 'पेप्सी',
  red_label: 'redlabel red_lable रेड_लेबल',
  rin: 'रिन',
  santoor: 'संतूर',
  sprite: 'स्प्राइट',
  surf_excel: 'surfexcel',
  surf: 'sarf सर्फ',
  tata: 'टाटा',
  thums_up: 'thumbs_up thumps_up thumsup thumbsup थम्सअप थम्स_अप',
  tide: 'टाइड',
  vim: 'विम व्हिम',
  wheel: 'व्हील',
};

/** Brands of one kind of product, so that the brand alone identifies it. */
const PRODUCT_BRANDS = buildWordSet(`
  parle_g oreo bourbon monaco krackjack marie good_day dark_fantasy yippee top_ramen chocos lays
  lay's kurkure dairy_milk kitkat munch 5_star bournvita horlicks boost complan cerelac nescafe
  bru red_label taj_mahal wagh_bakri thums_up maaza frooti bisleri kinley clinic_plus surf ariel
  tide harpic lizol colin
`);

/** Companies whose name a catalog omits before a product brand: "Britannia Good Day". */
const MANUFACTURERS = buildWordSet('britannia brooke_bond cadbury nestle');

/** Brands that a catalog lists without the product's name, by that default product. */
const BRANDS_BY_PRODUCT = new Map([
  ['Detergent powder', ['Surf Excel', 'Ariel', 'Tide', 'Nirma']],
  ['Toilet cleaner', ['Harpic']],
  ['Floor cleaner', ['Lizol']],
  ['Marie biscuits', ['Marie Gold']],
  ['Tea powder', ['Red Label', 'Taj Mahal', 'Wagh Bakri']],
  ['Coffee powder', ['Nescafe', 'Bru']],
]);

const PACKAGED_GOODS = buildWordSet(`
  parle britannia sunfeast maggi knorr kissan kellogg's kelloggs bingo haldiram balaji cadbury
  society tata amul gowardhan mother_dairy nestle aashirvaad aashirvad ashirvad ashirwad fortune
  saffola gemini dhara india_gate daawat everest mdh suhana mtr lijjat patanjali dabur himalaya
  coke coca_cola pepsi sprite fanta limca 7_up colgate pepsodent closeup close_up sensodyne lux
  dove pears santoor lifebuoy cinthol medimix dettol savlon godrej sunsilk pantene parachute
  vaseline nivea ponds pond's vicks rin wheel ghadi nirma comfort vim pril
  ${[...PRODUCT_BRANDS, ...MANUFACTURERS].join(' ')}
  ${Object.values(BRAND_SPELLINGS).join(' ')}

  biscuit biscuits noodles ketchup sauce jam toothpaste shampoo soap facewash face_wash handwash
  hand_wash lotion deodorant cold_drink cooker bucket
  बिस्कुट बिस्किट बिस्कीट टूथपेस्ट शैम्पू शॅम्पू साबुन साबण सॉस कुकर बाल्टी बादली
`);

export const BRAND_NAMES = Object.keys(BRAND_SPELLINGS).map(brand => brand.replace('_', ' '));

const BRANDS_BY_SPELLING = buildWordMap(Object.entries(BRAND_SPELLINGS));
const MILK_WORDS = buildWordSet('milk doodh dudh दूध दुध');

/** True for a brand or kind of product that comes in fixed sizes. */
export function isPackagedGood(tokens: Token[]): boolean {
  const words = tokens.map(token => token.word);
  if (words.some((word, index) => PACKAGED_GOODS.has(`${word}_${words[index + 1]}`))) {
    return true;
  }
  // Milk is ordered by the litre, whatever its brand.
  return words.some(word => PACKAGED_GOODS.has(word)) && !words.some(word => MILK_WORDS.has(word));
}

/** Spells the brands in `name` as their packs do: "सर्फ एक्सेल" becomes "surf excel". */
export function standardizeBrands(name: string): string {
  let paddedName = ` ${name.toLowerCase()} `;
  for (const [spelling, brand] of BRANDS_BY_SPELLING) {
    paddedName = paddedName.replace(
      ` ${spelling.replace('_', ' ')} `,
      ` ${brand.replace('_', ' ')} `,
    );
  }
  return paddedName.trim();
}

export function isManufacturer(name: string): boolean {
  return MANUFACTURERS.has(name.replace(' ', '_'));
}

export function listProductBrands(productName: string): string[] {
  return BRANDS_BY_PRODUCT.get(productName) ?? [];
}

export function isProductBrand(name: string): boolean {
  return PRODUCT_BRANDS.has(normalizeWord(name).replace(/[ -]/, '_'));
}
