import type {Token} from './tokens';
import {buildWordSet} from './vocabulary';

// A two-word name is written with an underscore.
const PACKAGED_GOODS = buildWordSet(`
  parle parleg britannia sunfeast oreo bourbon monaco krackjack marie good_day goodday dark_fantasy
  maggi yippee top_ramen knorr kissan kellogg's kelloggs chocos lays lay's kurkure bingo haldiram
  haldirams haldiram's balaji cadbury dairy_milk kitkat munch 5_star bournvita horlicks boost complan
  cerelac nescafe bru red_label taj_mahal wagh_bakri society tata amul gowardhan mother_dairy nestle
  aashirvaad aashirvad ashirvad ashirwad fortune saffola gemini dhara india_gate daawat everest mdh
  suhana mtr lijjat patanjali dabur himalaya coke coca_cola pepsi sprite fanta limca thums_up
  thumbs_up 7_up maaza frooti bisleri kinley colgate pepsodent closeup close_up sensodyne lux dove
  pears santoor lifebuoy cinthol medimix dettol savlon godrej clinic_plus sunsilk pantene parachute
  vaseline nivea ponds pond's vicks surf ariel tide rin wheel ghadi nirma comfort vim pril harpic
  lizol colin
  पारले पार्ले पारलेजी पार्लेजी ब्रिटानिया मैगी मॅगी कुरकुरे हल्दीराम कैडबरी कॅडबरी डेयरी_मिल्क बोर्नविटा
  हॉर्लिक्स गुड_डे रेड_लेबल टाटा अमूल अमुल आशीर्वाद फॉर्च्यून एवरेस्ट एव्हरेस्ट पतंजलि पतंजली डाबर कोक पेप्सी
  स्प्राइट बिसलेरी कोलगेट लक्स संतूर लाइफबॉय डेटॉल पैराशूट पॅराशूट सर्फ एरियल टाइड रिन निरमा विम हार्पिक

  biscuit biscuits noodles ketchup sauce jam toothpaste shampoo soap facewash face_wash handwash
  hand_wash lotion deodorant cold_drink cooker bucket
  बिस्कुट बिस्किट बिस्कीट टूथपेस्ट शैम्पू शॅम्पू साबुन साबण सॉस कुकर बाल्टी बादली
`);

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
