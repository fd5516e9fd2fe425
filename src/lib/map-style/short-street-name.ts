/** As street signs shorten them, so that more names fit on a block. */
const SHORT_WORDS = new Map(
  Object.entries({
    Rua: "R.",
    Avenida: "Av.",
    Alameda: "Al.",
    Travessa: "Tv.",
    Rodovia: "Rod.",
    Estrada: "Estr.",
    Doutor: "Dr.",
    Doutora: "Dra.",
    Professor: "Prof.",
    Professora: "Profa.",
    Presidente: "Pres.",
    Governador: "Gov.",
    Senador: "Sen.",
    Deputado: "Dep.",
    Desembargador: "Des.",
    Engenheiro: "Eng.",
    Marechal: "Mal.",
    General: "Gen.",
    Coronel: "Cel.",
  }),
);

/** Only the kind of street and a title after it are shortened, and never the last word. */
export function shortStreetName(name: string): string {
  const words = name.split(" ");
  for (let i = 0; i < Math.min(2, words.length - 1); i++) words[i] = SHORT_WORDS.get(words[i]) ?? words[i];
  return words.join(" ");
}
