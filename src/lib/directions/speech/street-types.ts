import { memoise } from "../memoise";
import { expandAbbreviations } from "./abbreviations";

const MASCULINE_TYPES = new Set(
  `acesso anel antigo arco atalho balão beco binário bloco boulevard bulevar cais calçadão caminho complexo
  condomínio conjunto contorno corredor desvio dique eixão eixinho eixo elevado entroncamento estacionamento
  ferry jardim largo lote loteamento mergulhão minhocão novo parque passeio passo pátio pontilhão
  prolongamento quilômetro ramal residencial rodoanel setor shopping sistema terminal travessão trecho trevo
  tunel túnel vale viaduto`.split(/\s+/),
);
const MASCULINE_ORDINAL = /^(\d+ ?[º°]|(primeiro|segundo|terceiro|quarto|quinto) )/i;

/** "no Viaduto" but "na Rua". A road number or a name without a type is feminine: a rodovia or rua is implied. */
export const isMasculineName = memoise((name) => {
  const [first, second = ""] = expandAbbreviations(name).toLowerCase().split(" ");
  // "2º Anel" is masculine, but "1º de Maio" is a rua.
  return MASCULINE_TYPES.has(MASCULINE_ORDINAL.test(name) ? second : first);
});
