import type {Unit} from '../units';

/** Ignores letter case, a doubled "a", the nukta, and chandrabindu versus anusvara. */
export function normalizeWord(word: string): string {
  return word
    .toLowerCase()
    .replaceAll('aa', 'a')
    .replaceAll('\u093C', '')
    .replaceAll('\u0901', '\u0902');
}

export function buildWordSet(words: string): Set<string> {
  return new Set(normalizeWord(words.normalize('NFC')).trim().split(/\s+/));
}

export function buildWordMap<Value>(rows: [Value, string][]): Map<string, Value> {
  return new Map(
    rows.flatMap(([value, words]) => [...buildWordSet(words)].map(word => [word, value] as const)),
  );
}

const PAV_SPELLINGS = 'pav pao pau paw पाव';

/** A quarter, usually of a kilogram, and also a kind of bread. */
export const PAV_WORDS = buildWordSet(PAV_SPELLINGS);

export const NUMBER_WORDS = buildWordMap([
  [0.25, `quarter ${PAV_SPELLINGS}`],
  [0.5, 'half haf adha addha adhi adhe ardha ardhi ardhe हाफ आधा आधी आधे अर्धा अर्धी अर्धे अर्धं'],
  [0.75, 'paun pauna paune pawun पौन पौना पौने पाऊण पाउण'],
  [1, 'one ek एक'],
  [1.25, 'sava sawa savva sawwa सवा सव्वा'],
  [1.5, 'dedh ded dhed derh deed did didh deedh डेढ़ डेड देढ़ दीड दिड'],
  [2, 'two couple do don दो दोन'],
  [2.5, 'dhai adhai adich adeech ढाई अढ़ाई अडीच अडिच'],
  [3, 'three teen tin तीन तिन'],
  [4, 'four char चार'],
  [5, 'five panch pach पाँच पाच'],
  [6, 'six chhe chhey che chhah chah cheh saha छह छः छे छ सहा'],
  [7, 'seven sat सात'],
  [8, 'eight ath आठ'],
  [9, 'nine nau नौ नऊ'],
  [10, 'ten das dus daha दस दहा'],
  [11, 'eleven gyarah akra ग्यारह अकरा'],
  [12, 'twelve barah bara बारह बारा'],
  [14, 'fourteen chaudah chauda चौदह चौदा'],
  [15, 'fifteen pandrah pandra pandhra पंद्रह पंधरा'],
  [16, 'sixteen solah सोलह सोळा'],
  [18, 'eighteen atharah athra अठारह अठरा'],
  [20, 'twenty bees vees बीस वीस'],
  [24, 'chaubis chaubees chovis चौबीस चोवीस'],
  [25, 'pachees pachis panchvis पच्चीस पंचवीस'],
  [30, 'thirty tees तीस'],
  [40, 'forty chalis चालीस चाळीस'],
  [50, 'fifty pachas pannas पचास पन्नास'],
  [100, 'hundred sau shambhar सौ शंभर'],
]);

/** Added to the whole number that follows: "sava do" is 2.25 and "paune do" is 1.75. */
export const NUMBER_OFFSETS = buildWordMap([
  [-0.25, 'paune pavne pawne पौने पावणे'],
  [0.25, 'sava sawa savva sawwa सवा सव्वा'],
  [0.5, 'sadhe sade साढ़े साडे'],
]);

export const HUNDRED_WORDS = buildWordSet('hundred sau so she सौ शे');

export interface UnitWord {
  unit: Unit;
  /** The amount of `unit` in one of these. */
  factor: number;
}

/** Units that are also part of product names, such as "lunch box" and "gram flour". */
export const AMBIGUOUS_UNIT_WORDS = buildWordMap<UnitWord>([
  [{unit: 'kg', factor: 1}, 'k कि ser sher सेर शेर'],
  [{unit: 'kg', factor: 0.001}, 'g gram grams ग्राम'],
  [{unit: 'l', factor: 1}, 'l'],
  [{unit: 'metre', factor: 1}, 'm mtr'],
  [{unit: 'plate', factor: 1}, 'plate plates प्लेट'],
  [
    {unit: 'piece', factor: 1},
    `no bottle bottles botal btl batli can cans tin tins jar jars bar bars tube tubes roll rolls cup
     cups glass tikiya tikki vadi बोतल बोतलें बॉटल बाटली बाटल्या कप गिलास ग्लास टिकिया टिक्की वडी वड्या`,
  ],
  [
    {unit: 'pack', factor: 1},
    `box boxes bag bags tray trays dabba dabbe dibba dibbe peti thaili pishvi डिब्बा डिब्बे डब्बा डबा
     डबे बॉक्स पेटी थैली थैलियाँ पिशवी पिशव्या ट्रे dabi dabbi dibbi theli katta bori डबी डब्बी
     डिब्बी कट्टा बोरी पोते`,
  ],
]);

export const UNIT_WORDS = buildWordMap<UnitWord>([
  [{unit: 'kg', factor: 100}, 'quintal quintals क्विंटल'],
  [
    {unit: 'kg', factor: 1},
    `kg kgs kg's k.g kilo kilos killo keelo kilogram kilograms किलो कीलो किलोग्राम किलोग्रॅम केजी किग्रा
     kgm kilogramme कि.ग्रा कि.ग्रॅ कि.लो`,
  ],
  [{unit: 'kg', factor: 0.05}, 'chatak chhatak छटाक छटाँक'],
  [{unit: 'kg', factor: 0.01}, 'tola tole तोला तोले तोळा तोळे'],
  [{unit: 'kg', factor: 0.001}, 'gm gms gramm gr grm grms ग्रॅम ग्रम ग्रैम ग्रा ग्रॅ'],
  [
    {unit: 'l', factor: 1},
    'lt lts ltr ltrs lit litre litres liter liters litter litar लीटर लिटर लि ली',
  ],
  [
    {unit: 'l', factor: 0.001},
    'ml mls mili milli millilitre millilitres milliliter मिली मि.ली मि.लि मिलीलीटर मिलिलिटर एमएल',
  ],
  [{unit: 'piece', factor: 1}, 'pc pcs piece pieces peice pis nos nag नग पीस'],
  [
    {unit: 'dozen', factor: 1},
    'dz dzn doz dozen dozens dozan dozon dzen darjen darjan darzan dazan dajan दर्जन डझन डजन',
  ],
  [
    {unit: 'pack', factor: 1},
    `pk pkt pckt pkts pack packs packet packets paket pakit pakite packit pouch pouches sachet sachets
     loaf loaves puda pude pudi pudiya ladi पैकेट पैकिट पैक पॅक पॅकेट पाकीट पाकिट पाकिटे पाकिटं पुडा
     पुडे पुडी पुड्या पुड़िया पाउच लादी लाद्या pakket peket पॅकेट्स पैकेट्स`,
  ],
  [
    {unit: 'bunch', factor: 1},
    `bunch bunches bundle bundles judi judya gaddi gaddiyan guchha pendi जुडी जूड़ी जुड्या गड्डी
     गड्डियाँ गड्ड्या गुच्छा गुच्छे पेंडी पेंढी बंडल guchhi gucchi guccha gucche guchhe गुच्छी पेंड्या`,
  ],
  [{unit: 'pair', factor: 1}, 'pair pairs jodi jod जोड़ी जोड जोड़े जोड्या'],
  [{unit: 'metre', factor: 1}, 'mtrs metre metres meter meters मीटर मिटर'],
]);

export const MULTIPLIER_WORDS = buildWordSet('x × qty quantity');

export const CURRENCY_WORDS = buildWordSet(`
  ₹ @ /- rs inr rupee rupees rupay rupaye rupye rupiya rupayacha rupayachi rupayache rupayanchi रु रू
  रुपये रुपए रुपया रुपयाचा रुपयाची रुपयाचे रुपयांचा रुपयांची रुपयांचे रुपयांचं
`);

/** After a bare number these make it a price: "10 wala". */
export const PRICE_SUFFIXES = buildWordSet(
  'wala wali wale vala vali vale ka ki वाला वाली वाले का की चा ची चे',
);

/** A bare number after one of these describes the product: "size 7". */
export const DESCRIPTOR_PREFIXES = buildWordSet(
  'size no number of stage spf class std साइज़ साईज नंबर नं',
);

/** A number before one of these describes the product: "5 Star", "9 watt". */
export const DESCRIPTOR_SUFFIXES = buildWordSet(`
  star up roses minute minutes min w watt watts volt page pages inch mm cm ft feet ply number size
  mantra % स्टार अप मिनट वॉट वाट वॅट पेज पानी इंच फूट नंबर
`);

export const LARGE_WORDS = buildWordSet(`
  big bigger large jumbo family bada badi bade motha mothi mothe बड़ा बड़ी बड़े मोठा मोठी मोठे मोठं मोठ्या
`);

export const SMALL_WORDS = buildWordSet(`
  small smaller mini chota choti chote chhota chhoti chhote lahan छोटा छोटी छोटे छोटं छोट्या लहान
`);

/** Words about the goods' condition or grade, which a catalog name does not have. */
export const QUALITY_WORDS = buildWordSet(`
  fresh medium ripe loose taza taze tazi taja taje taji pake pakke achhe
  ache khula ताज़ा ताज़े ताज़ी ताजं पके अच्छे अच्छा अच्छी चांगले खुला सुटे
  thick thin fine barik bareek mota patla jad patal dhuli धुली बारीक मोटा पतला जाड पातळ
  acha achi achha achhi accha acchi acche badhiya changla changli changle pikleli pikle khuli moti mote
  jada jade बढ़िया चांगला चांगली पिकलेली पिकलेले पिकलेला खुली सुटा सुटी मोटी मोटे जाडे जाडा
  ${[...LARGE_WORDS, ...SMALL_WORDS].join(' ')}
`);

export const CONJUNCTIONS = buildWordSet('and & + aur ani और आणि आणी व तथा');

/** Removed from both ends of a name. */
export const FILLER_WORDS = buildWordSet(`
  a an the some of also only about approx around worth i we me need want get send bring buy add give
  please pls plz kindly bhaiya bhaiyya bhai kaka mujhe hume mala chahiye chaiye dena dijiye lana
  bhejna bhejo bhej bhi pahije hava havi dya pathva aana bhar wala wali wale ka ki ke cha chi कृपया
  प्लीज़ भैया भैय्या भाई काका मुझे हमें मला चाहिए चाहिये देना दीजिए लाना भेजना भेजो भेज भी पाहिजे पाहिजेत
  हवा हवी हवे हवेत द्या पाठवा आणा सुद्धा भर वाला वाली वाले का की के चा ची चे
  uncle aunty dada didi bhau tai sir अंकल आंटी दादा दीदी भाऊ ताई
  ok okay thoda thodi thode tha thi hota hoti hote थोड़ा थोड़ी थोड़े थोडं था थी होता होती होते होतं
  us just needed required order deliver urgent urgently asap today tomorrow thanks thx pl plss bhaia
  de le lao lena aao dijiyega dijie bhejiye bhijwa bhijva dedo chahie hai jaldi aaj kal subah zara
  lagbhag karib दे ले लाओ लेना आना दीजिये दीजिएगा दें भेजिए भेजें भिजवा है जल्दी आज कल सुबह ज़रा लगभग करीब
  pathvun pathwun anun pathav pathwa pahijet havet aahe udya sakali lavkar पाठवून पाठव आण आणून हवं हव्यात आहे आहेत
  उद्या सकाळी लवकर साधारण
`);

/** A line of only these and filler words is a greeting or a heading, not an entry. */
export const MESSAGE_WORDS = buildWordSet(`
  hi hello good morning evening namaste namaskar ji thanks thank you ok this these
  my for today today's tomorrow monthly shopping grocery groceries vegetables list items order kirana
  saman yadi ye yeh he aaj kal jaldi ghar नमस्ते नमस्कार जी धन्यवाद किराना किराणा सामान
  लिस्ट सूची यादी ये यह हे आज आजची कल उद्या जल्दी लवकर घर घरी
`);
