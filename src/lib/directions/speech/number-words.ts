const UNITS =
  `zero um dois três quatro cinco seis sete oito nove dez onze doze treze quatorze quinze dezesseis
  dezessete dezoito dezenove`.split(/\s+/);
const TENS = "vinte trinta quarenta cinquenta sessenta setenta oitenta noventa".split(" ");
const HUNDREDS = `cento duzentos trezentos quatrocentos quinhentos seiscentos setecentos oitocentos
  novecentos`.split(/\s+/);
const ORDINAL_UNITS = "primeiro segundo terceiro quarto quinto sexto sétimo oitavo nono".split(" ");
const ORDINAL_TENS = `décimo vigésimo trigésimo quadragésimo quinquagésimo sexagésimo septuagésimo octogésimo
  nonagésimo`.split(/\s+/);

function masculineCardinal(value: number): string {
  if (value < 20) return UNITS[value];
  if (value === 100) return "cem";
  if (value >= 1_000_000) return [...String(value)].map((digit) => UNITS[Number(digit)]).join(" ");
  const step = value < 100 ? 10 : value < 1000 ? 100 : 1000;
  const count = Math.floor(value / step);
  const rest = value % step;
  const thousands = count === 1 ? "mil" : `${masculineCardinal(count)} mil`;
  const head = step === 10 ? TENS[count - 2] : step === 100 ? HUNDREDS[count - 1] : thousands;
  if (rest === 0) return head;
  // "mil e cem" and "mil e vinte", but "mil cento e três".
  return `${head} ${rest > 100 && rest % 100 !== 0 ? "" : "e "}${masculineCardinal(rest)}`;
}

/** A whole number in Brazilian Portuguese. From a million up it is a code, and is read digit by digit. */
export function cardinalWords(value: number, isFeminine = false): string {
  const words = masculineCardinal(value);
  return isFeminine
    ? words
        .replace(/um$/, "uma")
        .replace(/dois$/, "duas")
        .replace(/entos\b/g, "entas")
    : words;
}

/** From the hundredth on, people say the cardinal. */
export function ordinalWords(value: number, isFeminine = false): string {
  if (value < 1 || value > 99) return cardinalWords(value);
  const words = [ORDINAL_TENS[Math.floor(value / 10) - 1], ORDINAL_UNITS[(value % 10) - 1]];
  const masculine = words.filter(Boolean).join(" ");
  return isFeminine ? masculine.replace(/o(?= |$)/g, "a") : masculine;
}
