import type { Book } from './book';

/** What stands beside a number to say what it counts, as parts of regular expressions. */
export interface Markers {
  /** Words that mean nothing else, even in the name of an office document. */
  spelled: string;
  short: string;
  /** Japanese, Chinese and Korean put theirs after the number. */
  after: string;
}

export const MARKERS = {
  volume: {
    spelled: 'volumen?|volumes|vols?|tomes?|tomo|band|book|livre|libro|buch|том|книга|卷|巻',
    short: 'bd|bk|tpb|v|t|т',
    after: '[巻卷권册冊]',
  },
  chapter: {
    spelled: 'chapters?|chapitre|chap|cap[ií]tulo|kapitel|[eé]pisode|episodio|folge|глава|эпизод',
    short: 'chp|ch|cap|kap|ep|гл|c',
    after: '[話话章回화장회]',
  },
  issue: {
    spelled: 'issues?|heft|ausgabe|выпуск',
    short: 'num[eé]ro|número|no|nr|n[°º]|#|№',
    after: '[号號期集호]',
  },
} satisfies Record<string, Markers>;

const NAMES_A_VOLUME = new RegExp(
  String.raw`(?<![\p{Lu}\p{Ll}])(?:${MARKERS.volume.spelled}|${MARKERS.volume.short})[ ._#-]{0,3}\d|${MARKERS.volume.after}`,
  'iu',
);

/** The volume field also holds issue numbers. It is a volume where the user or the file's name says so. */
export const countsVolumes = ({ chapter, editedFields, fileName }: Book) =>
  chapter !== null || editedFields.includes('volume') || NAMES_A_VOLUME.test(fileName);
