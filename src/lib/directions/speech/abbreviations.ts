function table(pairs: string): Map<string, string> {
  return new Map(
    pairs.split(/\s+/).flatMap((pair) => {
      const [shortForms, long] = pair.split("=");
      return shortForms.split(",").map((short): [string, string] => [short, long]);
    }),
  );
}

/** Not words or names in their own right, so they are expanded with or without a full stop. */
const ALWAYS = table(`av,avd=Avenida trav,trv=Travessa pç,pça,pca=Praça rod=Rodovia estr=Estrada
  lgo,lg=Largo vd,vdto=Viaduto elev=Elevado pq,pque=Parque jd,jdm=Jardim vl=Vila cj,conj=Conjunto qd=Quadra
  lt=Lote ltm,loteam=Loteamento bl=Bloco km=quilômetro hosp=Hospital inst=Instituto univ=Universidade
  cond,cdo=Condomínio aerop=Aeroporto dr=Doutor dra,drª=Doutora prof,profº=Professor profa,profª=Professora
  eng,engº=Engenheiro engª=Engenheira arq=Arquiteto sr=Senhor sra,srª=Senhora sta,stª=Santa sto,stº=Santo
  cel=Coronel ten=Tenente sgt,sgto,sarg=Sargento maj=Major alm,almte=Almirante brig=Brigadeiro
  cmte,cmt,comte=Comandante pres=Presidente gov=Governador dep=Deputado pref=Prefeito desemb=Desembargador
  mons=Monsenhor visc=Visconde jr=Júnior nº=número`);

/** Also words, names or state codes, so they need their full stop. */
const WITH_STOP =
  table(`al=Alameda est=Estrada pte=Ponte pc=Praça tv,tr=Travessa lot=Loteamento res=Residencial
  term=Terminal faz=Fazenda ind=Industrial mun=Municipal marg=Marginal pe=Padre fr=Frei gen,gal=General mal=Marechal
  cap=Capitão sd=Soldado cb=Cabo sen=Senador ver=Vereador min=Ministro des=Desembargador emb=Embaixador
  cons=Conselheiro com,comend=Comendador marq=Marquês bar=Barão pr=Pastor jorn=Jornalista pesc=Pescador
  exp=Expedicionário ma=Maria`);

/** Street types that are only recognised as a name's first word. */
const LEADING = table("r=Rua q=Quadra z=Zona b=Bairro v=Vila");

const SAINTS =
  `Bento|Bernardo|Caetano|Carlos|Crist[oó]vão|Domingos|Francisco|Gabriel|Gonçalo|João|Joaquim|Jorge
  |José|Judas|Lourenço|Lu[ií][sz]|Marcos|Mateus|Miguel|Paulo|Pedro|Roque|Sebastião|Vicente`.replace(
    /\s/g,
    "",
  );

/** Short forms whose meaning depends on the next word. */
const PHRASES: [RegExp, string][] = [
  [/^(R|Al|Tr|T[Vv]) (?=\D\D|\d+ de )/, "$1. "],
  [/\bQ (?=\d)/, "Quadra "],
  [/\bProf\.? (?=[A-ZÀ-Ú]\S+a )/, "Professora "],
  [/\b(Dom Pedro) ([12])$/, "$1 $2º"],
  [/\b([A-ZÀ-Ú][a-zà-ú]+(?:te|ta|to|tos)) E (?=[A-ZÀ-Ú][a-zà-ú])/, "$1 e "],
  [/\bN(\.|ª|sa\.?)? ?S(ra|rª|ª)\.?(?= )|\bN\. S\.(?= )/gi, "Nossa Senhora"],
  [/^(\S+) (Mal|Gen|Gal|Cap|Sen|Ver|Pe) (?=[A-ZÀ-Ú])/, "$1 $2. "],
  [/\bS\. (?=Hoteleiro|Comercial|Bancário|Ind|Policial|Militar)/g, "Setor "],
  [new RegExp(`^(\\S+ )?S\\. (?=${SAINTS})`), "$1São "],
  [/^(\S+ )?D\. (?=Pedro|João|José|Bosco|Lu[ií][sz]|Manuel)/, "$1Dom "],
  [/^(\S+ )?D\. (?=\S+a( |$))/, "$1Dona "],
];

function expandWord(word: string, index: number): string {
  const hasStop = word.endsWith(".");
  const key = (hasStop ? word.slice(0, -1) : word).toLowerCase();
  const long = ALWAYS.get(key) ?? (hasStop ? WITH_STOP.get(key) : undefined);
  return long ?? (hasStop && index === 0 ? LEADING.get(key) : undefined) ?? word;
}

/** "Av. Dr. Arnaldo" becomes "Avenida Doutor Arnaldo". Initials and unknown short forms are left. */
export function expandAbbreviations(name: string): string {
  const spaced = name.replace(/\.(?=[ºª])/g, "").replace(/([^\d\s])\.-?(?=\S)/g, "$1. ");
  return PHRASES.reduce((text, [pattern, long]) => text.replace(pattern, long), spaced)
    .split(" ")
    .map(expandWord)
    .join(" ");
}
