import { plainText } from "../search/letters";
import { STREET_TYPE_SPELLINGS } from "../search/vocabulary";

const CEP = /\b\d{5}-\d{3}\b|\bcep\W{0,3}\d{2}\.?\d{3}-?\d{3}\b/i;
/** Where the address ends and the talk goes on: a time, a new sentence, or a word that no address has. */
const TALK =
  /[!?]|(?:\d|[a-zà-ú]{6})\.\s|[\s,]+(?:[àa]s\s+\d|\d{1,2}(?:h|:\d\d)|(?:hoje|amanh[ãa]|depois|antes|que|pra|t[áa]|ok|blz|obrigad[oa]|valeu|te|me|vem|venha|traz|perto|pr[óo]ximo|em frente|ao lado|esquina|tel|fone|at|on|tomorrow|today|near|thanks|see)(?=[\s,.:!?]|$))/i;
/** In running text these are ordinary words: "via Pix", "largo tudo", "est". */
const DOUBTFUL_TYPES = new Set([
  "r",
  "al",
  "est",
  "via",
  "tv",
  "pc",
  "bc",
  "lg",
  "vd",
  "serv",
  "passagem",
  "largo",
]);

function isStreetType(word: string, next: string): boolean {
  const plain = plainText(word.replace(/\.$/, ""));
  return (
    STREET_TYPE_SPELLINGS.has(plain) &&
    (!DOUBTFUL_TYPES.has(plain) || word.endsWith(".") || /^[A-ZÀ-Ú]/.test(next))
  );
}

function untilTalk(text: string): string {
  const talk = TALK.exec(text);
  const end = !talk
    ? text.length
    : talk.index + (/^\w.*\.\s$|^[à-ú].*\.\s$/.test(talk[0]) ? talk[0].length - 2 : 0);
  return text.slice(0, end).replace(/[\s,.-]{1,5}$/, "");
}

/** The parts of a message that may be an address or a place, the likeliest first. */
export function addressesIn(message: string): string[] {
  const lines = message
    .split("\n")
    .map((line) => line.trim())
    .filter(Boolean);
  const streets: string[] = [];
  lines.forEach((line, row) => {
    const words = line.split(/\s+/);
    words.forEach((word, i) => {
      if (!isStreetType(word.replace(/^.*[:(]/, ""), words[i + 1] ?? "")) return;
      // The lines below may hold the neighbourhood, town and CEP.
      const rest = [
        words
          .slice(i)
          .join(" ")
          .replace(/^\S*[:(]/, ""),
        ...lines.slice(row + 1, row + 3),
      ];
      streets.push(untilTalk(rest.join(", ")));
    });
  });
  if (streets.length > 0) return streets.sort((a, b) => Number(/\d/.test(b)) - Number(/\d/.test(a)));
  const cep = CEP.exec(message)?.[0];
  const afterPreposition = /\s(?:n[oa]|em|pr[oa]|at|to)\s+(?:the\s+)?([A-ZÀ-Ú].*)/.exec(message)?.[1];
  const guesses = [lines.join(", "), afterPreposition && untilTalk(afterPreposition), cep];
  return guesses.filter((guess): guess is string => !!guess);
}
