const MASCULINE =
  /^(viaduto|t[uú]nel|largo|beco|acesso|eixo|corredor|elevado|anel|contorno|trevo|caminho|setor|parque|terminal)(?=\s|$)/i;

/** "no Viaduto" but "na Rua". A name without a type, or a road number, is feminine: a rua or rodovia is implied. */
export function isMasculineName(name: string): boolean {
  return MASCULINE.test(name);
}
