import { toPrintableText } from './printableText';

test.each([
  ['₹1,234.50', 'Rs.1,234.50'],
  ['−0.39', '-0.39'],
  ['Crêpe 4” × 2', 'Crepe 4" x 2'],
  ['Thyroxine 50 µg', 'Thyroxine 50 mcg'],
  ['Bandage 2½ inch', 'Bandage 2 1/2 inch'],
  ['a\x1b@\x1dV\x00b', 'a @ V b'],
])('prints %j as %j', (text, expectedText) => {
  expect(toPrintableText(text)).toBe(expectedText);
});

test.each([
  ['रमेश कुमार शर्मा', 'Ramesh Kumar Sharma'],
  ['कमला देवी', 'Kamla Devi'],
  ['निर्मल मेडिकल', 'Nirmal Medikal'],
  ['राजेंद्र प्रसाद', 'Rajendra Prasad'],
  ['फ़रज़ाना', 'Farzana'],
  ['डॉ. अंजली', 'Dr. Anjali'],
  ['पैरासिटामोल ६५०mg', 'Pairasitamol 650mg'],
  ['ભરત પટેલ', 'Bharat Patel'],
  ['ರಮೇಶ್', 'Ramesh'],
])('transliterates %s as %s', (text, expectedText) => {
  expect(toPrintableText(text)).toBe(expectedText);
});
