/** Conjunctions that usually begin a clause. Scripts without spaces have no entry. */
const CLAUSE_OPENERS = {
  ar: 'لكن ولكن لأن ثم لذلك عندما حيث بينما إذا',
  de: 'und aber denn weil dass wenn obwohl sondern während also',
  en: 'and but so because which when while if although however',
  es: 'y pero porque cuando aunque mientras entonces si donde',
  fr: 'et mais donc parce car quand lorsque puisque alors puis',
  hi: 'और लेकिन मगर क्योंकि इसलिए जब अगर',
  id: 'dan tetapi tapi karena sehingga ketika jika kalau jadi lalu',
  it: 'e ma però perché quando mentre quindi se poi',
  ko: '그리고 그런데 하지만 그러나 그래서 그러면 왜냐하면',
  nl: 'en maar want omdat dus als terwijl hoewel zodat',
  pl: 'i a ale bo ponieważ więc że kiedy gdy jeśli',
  pt: 'e mas porque quando embora enquanto então porém pois',
  ru: 'и а но потому поэтому когда если хотя чтобы',
  tr: 've ama fakat ancak çünkü eğer yani',
  uk: 'і а але бо тому коли якщо хоча щоб',
  vi: 'và nhưng vì nếu khi rồi',
};

/** Returns whether the lowercase word `key` usually begins a clause in `language`. */
export function isClauseOpener(key, language) {
  return ` ${CLAUSE_OPENERS[language] ?? ''} `.includes(` ${key} `);
}
