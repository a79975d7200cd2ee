const SENTENCE_MARK = /[!?…。．｡！？؟۔।॥]/;
const CLAUSE_MARK = /[,;:、，､；：،؛—–]/;

/** Languages that write an ordinal as a number and a period. */
const PERIOD_ORDINAL_LANGUAGES = ['de', 'pl', 'tr'];

/** Abbreviations that seldom end a sentence, besides the shared ones. */
const ABBREVIATIONS = {
  de: 'abs bspw bzw evtl fr ggf hr inkl mio mrd nr sog str usw vgl',
  en: 'approx ave co corp dept fig gen gov inc jr ltd mt rep rev sen sr',
  es: 'aprox av avda dra dña ee lic núm pág sr sra sres srta ud uds uu',
  fr: 'av bd cf env ex mgr mlle mm mme pr ste',
  hi: 'डॉ प्रो श्री',
  id: 'bpk dll dsb hj ir jl no sdr tn ny yth',
  it: 'avv dott ecc es ing on pag sig sigg',
  nl: 'bijv blz dhr drs enz ir mevr mw nr',
  pl: 'al godz inż itd itp mgr np nr ok tj tzn tzw ul św',
  pt: 'av dra eng ex pág profa sr sra srta',
  ru: 'гг др им млн млрд проф руб см стр тыс ул',
  tr: 'av cad doç sn sok vb örn',
  uk: 'вул грн див ім млн млрд проф стор тис',
  vi: 'gs pgs ths tp ts',
};
const SHARED_ABBREVIATIONS = 'ca dr etc mr mrs ms prof st vs';

function isAbbreviation(key, language) {
  const isInitial = /^[a-zа-яіء-ي]$/.test(key);
  const hasInnerPeriod = /\D\.\D/.test(key);
  const abbreviations = ` ${SHARED_ABBREVIATIONS} ${ABBREVIATIONS[language] ?? ''} `;
  return isInitial || hasInnerPeriod || abbreviations.includes(` ${key} `);
}

function isOrdinal(key, language) {
  return PERIOD_ORDINAL_LANGUAGES.includes(language) && /^\d{1,3}$/.test(key);
}

/** Returns `sentence`, `clause` or null for the `separator` that follows the word `key`. */
export function classifyPunctuation(key, separator, language) {
  const hasFullStop =
    separator.includes('.') &&
    !isAbbreviation(key, language) &&
    !isOrdinal(key, language);
  if (hasFullStop || SENTENCE_MARK.test(separator)) {
    return 'sentence';
  }
  return CLAUSE_MARK.test(separator) ? 'clause' : null;
}
