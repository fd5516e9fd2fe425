import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { cardinalWords, ordinalWords } from "./number-words";
import { spokenName } from "./spoken-name";
import { isMasculineName } from "./street-types";

describe("names in Portuguese", () => {
  it.each([
    ["Av. Dr. Arnaldo", "Avenida Doutor Arnaldo"],
    ["R Cel.Magno Lima", "Rua Coronel Magno Lima"],
    ["Pça. N. Sra. da Paz", "Praça Nossa Senhora da Paz"],
    ["Al. Profª. Ana", "Alameda Professora Ana"],
    ["Av Mal Floriano", "Avenida Marechal Floriano"],
    ["Lgo. S. Francisco", "Largo São Francisco"],
    ["Rua D. Pedro I", "Rua Dom Pedro primeiro"],
    ["Z.Central", "Zona Central"],
    ["Rua Rádio e TV Gaúcha", "Rua Rádio e tê vê Gaúcha"],
    ["Rua Mal-me-quer", "Rua Mal-me-quer"],
    ["Rua Agostinho P. de Oliveira", "Rua Agostinho pê de Oliveira"],
    ["Rua XV de Novembro", "Rua quinze de Novembro"],
    ["Alameda Dom Pedro II", "Alameda Dom Pedro segundo"],
    ["Rua Dona Maria I", "Rua Dona Maria primeira"],
    ["Avenida João XXIII", "Avenida João vinte e três"],
    ["Guará I", "Guará um"],
    ["Rua X", "Rua xis"],
    ["Quadra 5 Bloco I", "Quadra cinco Bloco i"],
    ["2ª Avenida", "segunda Avenida"],
    ["Rua 1 º de Maio", "Rua primeiro de Maio"],
    ["Rua 01 de Maio", "Rua primeiro de Maio"],
    ["Rua 09", "Rua nove"],
    ["Rua 1103-A", "Rua mil cento e três á"],
    ["Rua Vinte E Cinco", "Rua Vinte e Cinco"],
    ["BR-116", "BR cento e dezesseis"],
    ["BR-050", "BR zero cinquenta"],
    ["SE-100", "ésse é cem"],
    ["AL 101", "á éle cento e um"],
    ["W3 Sul", "dáblio três Sul"],
    ["CLS 103/104", "cê éle ésse cento e três, cento e quatro"],
    ["Km 12,5", "quilômetro doze vírgula cinco"],
    ["RUA NOVA IGUAÇU", "Rua Nova Iguaçu"],
    ["Rotatória da CEASA", "Rotatória da Ceasa"],
    ["Rua Julio Gaspar (Autódromo)", "Rua Julio Gaspar"],
    ["Marginal Tietê (Expressa)", "Marginal Tietê, pista Expressa"],
    ["Ponte da Vila Guilherme - Engenheiro Curt Walter Otto Baumgart", "Ponte da Vila Guilherme"],
    ["Rua Joana D'Arc", "Rua Joana D'Arc"],
  ])("%s is %s", (name, spoken) => {
    expect(spokenName(name, "pt-BR")).toBe(spoken);
  });

  it("leaves no digit or markup in any text", () => {
    const unit = fc.constantFrom(..."019 .,-/()<&ºªIVXBRaãÇ😀\n", "Av", "de", "Maio", "constructor");
    fc.assert(
      fc.property(fc.string({ unit, maxLength: 40 }), (name) => {
        expect(spokenName(name, "pt-BR")).not.toMatch(/[\d.<&()/ºª\n]|undefined|NaN|function/);
      }),
      { seed: 1, numRuns: 3000 },
    );
  });
});

it("leaves digits and letters to an English voice, but never a hyphen that it would read as minus", () => {
  expect(["BR-116", "Av. XV de Novembro", "Rua 3-A"].map((name) => spokenName(name, "en"))).toEqual([
    "B R 116",
    "Avenida quinze de Novembro",
    "Rua 3 A",
  ]);
});

it("spells numbers with their gender", () => {
  expect([100, 101, 1000, 1020, 1100, 2345].map((value) => cardinalWords(value))).toEqual([
    "cem",
    "cento e um",
    "mil",
    "mil e vinte",
    "mil e cem",
    "dois mil trezentos e quarenta e cinco",
  ]);
  expect([cardinalWords(202, true), ordinalWords(12, true)]).toEqual(["duzentas e duas", "décima segunda"]);
});

it("knows the gender of a street from its type", () => {
  const masculine = ["Viaduto do Chá", "Túnel Rebouças", "Elev. Costa e Silva", "2º Anel Viário", "EIXO W"];
  const feminine = ["Rua Augusta", "Ponte Estaiada", "BR-116", "1º de Maio", "2ª Avenida"];
  expect([...masculine, ...feminine].filter((name) => isMasculineName(name))).toEqual(masculine);
});
