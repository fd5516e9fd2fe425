/** Reads "full:short,short full:short" into a map from each spelling to its full word. */
function spellings(table: string): Map<string, string> {
  const fullWords = new Map<string, string>();
  for (const group of table.split(/\s+/)) {
    const [full, ...shorts] = group.split(/[:,]/);
    for (const spelling of [full, ...shorts]) fullWords.set(spelling, full);
  }
  return fullWords;
}

/** Optional in a query. Packages store the position of each, so new types go last. */
export const STREET_TYPE_SPELLINGS = spellings(
  `rua:r avenida:av,ave,avd,avda,aven travessa:tv,trav,trv alameda:al,alam praca:pc,pca,prc rodovia:rod
  estrada:est,estr largo:lg,lgo viela beco:bc via viaduto:vd,viad ladeira:lad servidao:serv passagem:psg
  boulevard:blvd,bulevar`,
);
export const STREET_TYPES = [...new Set(STREET_TYPE_SPELLINGS.values())];

/** Ranks and titles, which people shorten or leave out. */
export const TITLES = spellings(
  `doutor:dr,dout doutora:dra professor:prof professora:profa,profra engenheiro:eng,engo presidente:pres
  governador:gov senador:sen deputado:dep vereador:ver prefeito:pref ministro:min desembargador:des,desemb
  marechal:mal,mchal general:gal,gen coronel:cel major:maj capitao:cap tenente:ten,tte sargento:sgt,sarg
  almirante:alm brigadeiro:brig comandante:cmte,cmt comendador:com,comend conselheiro:cons embaixador:emb
  visconde:visc barao marques:marq padre:pe monsenhor:mons frei:fr dom dona jornalista:jorn`,
);

export const ABBREVIATIONS = spellings(
  `santo:sto santa:sta senhora:sra nossa:nsa jardim:jd,jrd,jard vila:vl parque:pq,pque conjunto:cj,conj
  quadra:qd,qda bloco:bl lote:lt condominio:cond edificio:ed,edif residencial:res hospital:hosp junior:jr
  chacara:chac fazenda:faz`,
);

export const CONNECTIVES = new Set(["de", "da", "do", "das", "dos"]);

/** With the word after it, each names a part of a building or road, which the map does not hold. */
export const UNIT_WORDS = new Set(
  "ap apt apto apartamento sala sl loja lj bloco casa lote quadra conjunto torre box km andar".split(" "),
);

/** Words that say nothing of where: "nº", "s/n", "perto de mim". */
export const IDLE_WORDS = new Set(
  `n no nr num numero s sn cep bairro brasil brazil fundos terreo em na perto proximo proxima mais mim aqui
  near nearest nearby me in`.split(/\s+/),
);

/** By IBGE's number, which also starts the code of each municipality. */
export const STATES: readonly { ibge: string; code: string; name: string }[] =
  `11 RO Rondônia,12 AC Acre,13 AM Amazonas,14 RR Roraima,15 PA Pará,16 AP Amapá,17 TO Tocantins,21 MA Maranhão,
  22 PI Piauí,23 CE Ceará,24 RN Rio Grande do Norte,25 PB Paraíba,26 PE Pernambuco,27 AL Alagoas,28 SE Sergipe,
  29 BA Bahia,31 MG Minas Gerais,32 ES Espírito Santo,33 RJ Rio de Janeiro,35 SP São Paulo,41 PR Paraná,
  42 SC Santa Catarina,43 RS Rio Grande do Sul,50 MS Mato Grosso do Sul,51 MT Mato Grosso,52 GO Goiás,
  53 DF Distrito Federal`
    .split(/,\s*/)
    .map((state) => ({ ibge: state.slice(0, 2), code: state.slice(3, 5), name: state.slice(6) }));
