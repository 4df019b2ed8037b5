// Unicode lays out the nine Indic scripts from Devanagari to Malayalam in parallel blocks of 128
// code points, so one Devanagari table reads them all.
const INDIC_WORD_PATTERN = /[\u0900-\u0963\u0970-\u0d7f]+/g;
const DEVANAGARI_START = 0x900;
const BLOCK_SIZE = 0x80;

// Scripts below this code point (Devanagari to Gujarati) leave a word's last vowel unspoken.
const ORIYA_START = 0xb00;

const parseTable = entries => Object.fromEntries(entries.split(' ').map(entry => entry.split(':')));

const CONSONANTS = parseTable(
  'क:k ख:kh ग:g घ:gh ङ:n च:ch छ:chh ज:j झ:jh ञ:n ट:t ठ:th ड:d ढ:dh ण:n त:t थ:th द:d ध:dh न:n ' +
    'प:p फ:ph ब:b भ:bh म:m य:y र:r ल:l ळ:l व:v श:sh ष:sh स:s ह:h'
);
const NUKTA_CONSONANTS = parseTable('ज:z फ:f');
const VOWELS = parseTable('अ:a आ:a इ:i ई:i उ:u ऊ:u ऋ:ri ऍ:e ऎ:e ए:e ऐ:ai ऑ:o ऒ:o ओ:o औ:au ॐ:om');
const VOWEL_SIGNS = parseTable('ा:a ि:i ी:i ु:u ू:u ृ:ri ॅ:e ॆ:e े:e ै:ai ॉ:o ॊ:o ो:o ौ:au ्:');
const CODAS = parseTable('ँ:n ं:n ः:h ॰:.');
const NUKTA = '़';
const DIGITS = '०१२३४५६७८९';

const toDevanagari = character =>
  String.fromCharCode(DEVANAGARI_START + (character.charCodeAt(0) % BLOCK_SIZE));

const parseSyllables = characters => {
  const syllables = [];
  characters.forEach((character, index) => {
    const previous = syllables[syllables.length - 1];
    if (character in CONSONANTS) {
      const nuktaForm = characters[index + 1] === NUKTA ? NUKTA_CONSONANTS[character] : undefined;
      const onset = nuktaForm ?? CONSONANTS[character];
      syllables.push({ onset, vowel: 'a', coda: '', isVowelInherent: true });
    } else if (character in VOWELS) {
      syllables.push({ onset: '', vowel: VOWELS[character], coda: '' });
    } else if (DIGITS.includes(character)) {
      syllables.push({ onset: '', vowel: '', coda: String(DIGITS.indexOf(character)) });
    } else if (previous && character in VOWEL_SIGNS) {
      Object.assign(previous, { vowel: VOWEL_SIGNS[character], isVowelInherent: false });
    } else if (previous && character in CODAS) {
      Object.assign(previous, { coda: CODAS[character], isVowelInherent: false });
    }
  });
  return syllables;
};

/** Drops the inherent vowel at a word's end and between two spoken syllables: Kamla, not Kamala. */
const deleteSilentVowels = syllables => {
  for (let index = syllables.length - 1; index > 0; index -= 1) {
    const [previous, current, next] = syllables.slice(index - 1, index + 2);
    const isSilent = next
      ? previous.vowel && !previous.coda && next.onset && next.vowel
      : previous.vowel || !['r', 'y', 'v', 'n'].includes(current.onset);
    if (current.isVowelInherent && isSilent) {
      current.vowel = '';
    }
  }
};

const transliterateWord = word => {
  const syllables = parseSyllables([...word.normalize('NFD')].map(toDevanagari));
  if (word.charCodeAt(0) < ORIYA_START) {
    deleteSilentVowels(syllables);
  }
  const latin = syllables.map(({ onset, vowel, coda }) => onset + vowel + coda).join('');
  return latin.charAt(0).toUpperCase() + latin.slice(1);
};

/** Respells Indic words in Latin letters as people write names, and keeps all other text. */
export const transliterateIndicText = text =>
  text
    .replace(/डॉ(?=[.॰ ])/g, 'Dr')
    .replace(/[\u0966-\u096f]/g, digit => DIGITS.indexOf(digit))
    .replace(INDIC_WORD_PATTERN, transliterateWord);
