import type {LocalizedNames} from '../../locales/localizedName';

/** India's states and union territories by GeoNames admin1 code. */
const STATE_NAMES = new Map<string, [english: string, hindi: string, marathi: string]>([
  ['01', ['Andaman and Nicobar', 'अंडमान और निकोबार', 'अंदमान आणि निकोबार']],
  ['02', ['Andhra Pradesh', 'आंध्र प्रदेश', 'आंध्र प्रदेश']],
  ['03', ['Assam', 'असम', 'आसाम']],
  ['05', ['Chandigarh', 'चंडीगढ़', 'चंदीगड']],
  ['07', ['Delhi', 'दिल्ली', 'दिल्ली']],
  ['09', ['Gujarat', 'गुजरात', 'गुजरात']],
  ['10', ['Haryana', 'हरियाणा', 'हरियाणा']],
  ['11', ['Himachal Pradesh', 'हिमाचल प्रदेश', 'हिमाचल प्रदेश']],
  ['12', ['Jammu and Kashmir', 'जम्मू और कश्मीर', 'जम्मू आणि काश्मीर']],
  ['13', ['Kerala', 'केरल', 'केरळ']],
  ['14', ['Lakshadweep', 'लक्षद्वीप', 'लक्षद्वीप']],
  ['16', ['Maharashtra', 'महाराष्ट्र', 'महाराष्ट्र']],
  ['17', ['Manipur', 'मणिपुर', 'मणिपूर']],
  ['18', ['Meghalaya', 'मेघालय', 'मेघालय']],
  ['19', ['Karnataka', 'कर्नाटक', 'कर्नाटक']],
  ['20', ['Nagaland', 'नागालैंड', 'नागालँड']],
  ['21', ['Odisha', 'ओडिशा', 'ओडिशा']],
  ['22', ['Puducherry', 'पुदुचेरी', 'पुदुच्चेरी']],
  ['23', ['Punjab', 'पंजाब', 'पंजाब']],
  ['24', ['Rajasthan', 'राजस्थान', 'राजस्थान']],
  ['25', ['Tamil Nadu', 'तमिलनाडु', 'तमिळनाडू']],
  ['26', ['Tripura', 'त्रिपुरा', 'त्रिपुरा']],
  ['28', ['West Bengal', 'पश्चिम बंगाल', 'पश्चिम बंगाल']],
  ['29', ['Sikkim', 'सिक्किम', 'सिक्कीम']],
  ['30', ['Arunachal Pradesh', 'अरुणाचल प्रदेश', 'अरुणाचल प्रदेश']],
  ['31', ['Mizoram', 'मिज़ोरम', 'मिझोराम']],
  ['33', ['Goa', 'गोवा', 'गोवा']],
  ['34', ['Bihar', 'बिहार', 'बिहार']],
  ['35', ['Madhya Pradesh', 'मध्य प्रदेश', 'मध्य प्रदेश']],
  ['36', ['Uttar Pradesh', 'उत्तर प्रदेश', 'उत्तर प्रदेश']],
  ['37', ['Chhattisgarh', 'छत्तीसगढ़', 'छत्तीसगड']],
  ['38', ['Jharkhand', 'झारखंड', 'झारखंड']],
  ['39', ['Uttarakhand', 'उत्तराखंड', 'उत्तराखंड']],
  ['40', ['Telangana', 'तेलंगाना', 'तेलंगणा']],
  ['41', ['Ladakh', 'लद्दाख', 'लडाख']],
  [
    '52',
    [
      'Dadra and Nagar Haveli and Daman and Diu',
      'दादरा और नगर हवेली और दमन और दीव',
      'दादरा आणि नगर हवेली आणि दमण आणि दीव',
    ],
  ],
]);

/** The name is empty for the few places to which GeoNames assigns no state. */
export function getStateNames(stateCode: string): LocalizedNames {
  const [name = '', nameHi = null, nameMr = null] = STATE_NAMES.get(stateCode) ?? [];
  return {name, nameHi, nameMr};
}
