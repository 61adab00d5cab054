import type { Language } from '@wayfellow/core/languages';

/** Each entry is a regular expression for one whole word in lower case. */
export interface WordList {
  /** Flagged in every message, so none may be an ordinary word of another language. */
  offensive: string[];
  /** Never flagged, although they resemble an English term. */
  ordinary: string[];
  /** Offensive in English, and not flagged when the sender uses this language. */
  homographs: string[];
}

/** English terms come from `obscenity`. */
export const WORD_LISTS: Partial<Record<Language, WordList>> = {
  es: {
    offensive: [
      'cabr[oó]n(a|as|es|azo)?',
      'ching(a|as|ar|ad[ao]s?|ate)',
      'cojones',
      'conch[ae](su|tu)madre',
      'coños?',
      'culer[ao]s?',
      'foll(ar|ando|arte)',
      'gilipoll(as|ez|eces)',
      'jod(er|ete|id[ao]s?)',
      'jódete',
      'malparid[ao]s?',
      'maric[oó]n(es|azo)?',
      '(come)?mierdas?',
      'pelotud[ao]s?',
      'pendej([ao]|ada)s?',
      '(hij[ao]de|hijue|hijo)?put[ao]s?',
      'sudacas?',
    ],
    ordinary: [
      '[fpr]anal(es)?',
      'p?añal(es)?',
      'bestial(es)?',
      'negros?',
      'rapé',
      'retardes?',
      'titíes',
    ],
    homographs: ['anales', 'fagot(es|s)?', 'fu', 'rapes?'],
  },
  de: {
    offensive: [
      'arsch(loch|löcher|gesicht|geige)?',
      'drecks(au|ack|kerl|stück)',
      '(ge|ver)?fick(e|en|er|st|t|te[mnrs]?)?',
      'fotzen?',
      'huren?(sohn|söhne)?',
      'kana(k|ck)en?',
      'missgeburt(en)?',
      'miststücke?',
      'neger(in|n)?',
      'schei(ß|ss)\\p{L}*',
      'beschissen(e[mnrs]?)?',
      'schlampen?',
      'schwuchteln?',
      'spast(en|is?)?',
      'wi(chs|x)ern?',
    ],
    ordinary: ['asse', 'dicke[rs]?', 'kanals?', 'kanäle', 'rappe', 'wanke'],
    homographs: ['abos?', 'ass(es)?', 'dick', 'wank'],
  },
};
