import type { Road } from "../map-package/road";
import { memoise } from "./memoise";

const RETORNO = /^(alça de |acesso (ao|para o) )?retorno\b/i;
/** What mappers put in `name` to say what a road is for, or that it has no name. */
const DESCRIPTION = new RegExp(
  [
    "^(acesso|alça|saída|entrada|desvio|rotatória|rótula|ligação|s/[dn])( temporári[oa]| provisóri[oa])?$",
    "^(antigo )?(acesso|saída|ligação|conversão) (aos?|[aàá]s?|para|av\\.?|[a-z]{2,3}-\\d+)( |$)",
    "^alça de ",
    "(^| )sem (nome|denom)",
  ].join("|"),
  "i",
);
const ROAD_NUMBER = /^[A-Z]{1,4}[- ]?\d+/;

const isStreetName = memoise((name) => !RETORNO.test(name) && !DESCRIPTION.test(name));

export function namesRetorno(text: string | undefined): boolean {
  return text !== undefined && RETORNO.test(text);
}

/** The items of a tag such as "BR-116;SP-330", without blanks or repeats. */
export function listedValues(tag = ""): string[] {
  const values = tag.split(";").map((value) => value.replace(/_/g, " ").trim());
  return values.filter((value, index) => value && values.indexOf(value) === index);
}

/** Federal numbers first: they are the ones on the signs. */
export const roadNumbers = memoise((ref) => {
  const numbers = listedValues(ref).filter((value) => ROAD_NUMBER.test(value));
  return numbers.sort((a, b) => Number(b.startsWith("BR")) - Number(a.startsWith("BR")));
});

/** "Acesso das Tulipas" is an address in Porto Alegre, but on a link any "Acesso" is a description. */
export function streetNameOf({ name, isLink }: Road): string | undefined {
  if (!name || !isStreetName(name) || (isLink && /^acesso/i.test(name))) return undefined;
  return name.includes(";") ? listedValues(name)[0] : name;
}

export function roadNumberOf({ ref }: Road): string | undefined {
  return ref ? roadNumbers(ref)[0] : undefined;
}

/** A name before a road number, and one number only. */
export function labelOf(road: Road): string | undefined {
  return streetNameOf(road) ?? roadNumberOf(road);
}

export function isSameRoad(a: Road, b: Road): boolean {
  if (a.name && a.name === b.name) return true;
  if (!a.ref || !b.ref) return false;
  const others = roadNumbers(b.ref);
  return a.ref === b.ref || roadNumbers(a.ref).some((number) => others.includes(number));
}
