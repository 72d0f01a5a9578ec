import { emailSchema } from '../contract';

export interface AddressList {
  /** Distinct and in lower case. */
  addresses: string[];
  repeats: number;
  unreadable: { line: number; text: string }[];
}

const INVISIBLE = /\p{Cf}/gu;
const LINE_BREAK = /\r\n|[\n\r\v\u2028\u2029]/;
const CELL_BREAK = /[,;\t|،؛、]/;
const WORD_BREAK = /[\s<>()[\]"“”«»:]+/;
const PUNCTUATION_AROUND = /^['•*-]{1,3}|['.]{1,3}$/g;
const HEADING = /mail|address/i;
/** In "asha rao@college.edu" the space may be a slip, and "rao@" someone else. */
const SPLIT_ADDRESS = /(?:^|\s)(?!and )[a-z][\w.-]* [\w.+-]+@/;

/** Finds the addresses in pasted text. Names, other columns and a heading are passed over. */
export function readAddressList(pasted: string): AddressList {
  const found: string[] = [];
  const unreadable: AddressList['unreadable'] = [];
  const plain = pasted.normalize('NFKC').replace(INVISIBLE, '').replace(/[‘’]/g, "'");

  plain.split(LINE_BREAK).forEach((row, index) => {
    const report = (text: string): number =>
      unreadable.push({ line: index + 1, text: text.trim() });
    if (!row.includes('@')) {
      const isHeading = found.length === 0 && HEADING.test(row) && !/\.[a-z]{2}/.test(row);
      if (!isHeading && /[\p{L}\p{N}]/u.test(row)) {
        report(row);
      }
      return;
    }
    const domain = /@([\w.-]{1,253})/.exec(row)?.[1]?.toLowerCase();
    for (const cell of row.split(CELL_BREAK)) {
      if (SPLIT_ADDRESS.test(cell)) {
        report(cell);
        continue;
      }
      const words = cell.split(WORD_BREAK).filter(word => isMeantAsAddress(word, domain));
      const addresses = words.map(
        word => emailSchema.safeParse(word.replace(PUNCTUATION_AROUND, '')).data,
      );
      if (words.length > 0 && !addresses.some(Boolean)) {
        report(cell);
        continue;
      }
      words.forEach((word, place) => {
        const address = addresses[place];
        return address ? found.push(address) : report(word);
      });
    }
  });

  const addresses = [...new Set(found)];
  return { addresses, repeats: found.length - addresses.length, unreadable };
}

/** One that lost its @ still ends like its neighbours, or like a domain. */
function isMeantAsAddress(word: string, domain: string | undefined): boolean {
  return (
    word.includes('@') ||
    /\.(?:com|edu|org|net|ac\.[a-z]{2})$/i.test(word) ||
    (domain !== undefined && domain.includes('.') && word.toLowerCase().endsWith(domain))
  );
}
