import { describe, expect, it } from "vitest";
import { drawn, oneWay, road, street } from "../testing/drawn-routes";

describe("silence", () => {
  it("holds through bends, hairpins and a change of name", async () => {
    const { said } = await drawn({
      map: `
        a-------b-------c
            e-----------d
            f-------g`,
      ways: { ab: street("Rua Um"), bcd: street("Rua Dois"), defg: street("Rua Três") },
    });
    expect(said("ag")).toEqual([]);
  });

  it("holds straight across a crossroads, even when the name changes", async () => {
    const { said } = await drawn({
      map: `
              d

        a-----b-----c

              e`,
      ways: { ab: street("Rua Um"), bc: street("Rua Dois"), dbe: road("primary", "Avenida Brasil") },
    });
    expect(said("ac")).toEqual([]);
    expect(said("ad")).toEqual(["Vire à esquerda na Avenida Brasil."]);
    expect(said("dc")).toEqual(["Vire à esquerda na Rua Dois."]);
    expect(said("da")).toEqual(["Vire à direita na Rua Um."]);
  });

  it("holds where a highway curves past a farm track that goes straight on", async () => {
    const { said } = await drawn({
      map: `
        a-----b-----d



                   c`,
      ways: { abc: road("primary", undefined, { ref: "BR-392" }), bd: road("service") },
    });
    expect(said("ac")).toEqual([]);
  });

  it("holds where a road divides into two carriageways", async () => {
    const { said } = await drawn({
      map: `
                  e------f
        a-----b
                  c------d`,
      ways: {
        ab: road("primary", "Avenida Brasil"),
        bcd: oneWay("primary", "Avenida Brasil"),
        feb: oneWay("primary", "Avenida Brasil"),
      },
    });
    expect([said("ad"), said("fa")]).toEqual([[], []]);
  });
});

describe("turns", () => {
  it("are announced where only one way is legal, because the other is there to be taken", async () => {
    const { said } = await drawn({
      map: `
        c-----b-----d


              a`,
      ways: { ab: street("Rua Um"), cbd: oneWay("secondary", "Viaduto do Chá") },
    });
    expect(said("ad")).toEqual(["Vire à direita no Viaduto do Chá."]);
  });

  it("are announced where the street turns and another goes straight on", async () => {
    const { said } = await drawn({
      map: `
        a-----b-----d


              c`,
      ways: { abc: street("Rua Um"), bd: street("Rua Dois") },
    });
    expect(said("ac")).toEqual(["Vire à direita para continuar na Rua Um."]);
    expect(said("ad")).toEqual([]);
  });

  it("tell apart the roads on one side by sharpness", async () => {
    const { steps } = await drawn({
      map: `
        a---------b-------c


          f

                  e     d`,
      ways: {
        abc: street("Rua Um"),
        bd: street("Rua Dois"),
        be: street("Rua Três"),
        bf: street("Rua Quatro"),
      },
    });
    expect(["ad", "ae", "af"].flatMap((trip) => steps(trip))).toMatchObject([
      { side: "right", streetName: "Rua Dois" },
      { type: "turnRight", sharpness: "normal" },
      { type: "turnRight", sharpness: "sharp" },
    ]);
  });

  it("say a name before a road number, and one number only", async () => {
    const { said } = await drawn({
      map: `
        c-----b-----d


              a`,
      ways: {
        ab: street(),
        bc: road("trunk", "Rod. Régis Bittencourt", { ref: "BR-116" }),
        bd: road("trunk", undefined, { ref: "SP-230;BR-116" }),
      },
    });
    expect([...said("ac"), ...said("ad")]).toEqual([
      "Vire à esquerda na Rodovia Régis Bittencourt.",
      "Vire à direita na BR cento e dezesseis.",
    ]);
  });
});

describe("forks", () => {
  it("are announced for each prong of equal roads", async () => {
    const { said } = await drawn({
      map: `
                       c

        a-----b---------d

                       e`,
      ways: {
        ab: street("Rua Um"),
        bc: street("Rua Dois"),
        bd: street("Rua Três"),
        be: street("Beco Quatro"),
      },
    });
    expect(["ac", "ad", "ae"].flatMap((trip) => said(trip))).toEqual([
      "Mantenha-se à esquerda para pegar a Rua Dois.",
      "Siga em frente pela Rua Três.",
      "Mantenha-se à direita para pegar o Beco Quatro.",
    ]);
  });

  it("are announced where only the name tells which arm is the way on", async () => {
    const { said } = await drawn({
      map: `
                    c

        a-----b

                    d`,
      ways: { abc: street("Rua Um"), bd: street("Rua Dois") },
    });
    expect(said("ac")).toEqual(["Mantenha-se à esquerda na Rua Um."]);
  });

  it("are announced where a main road bends and takes a new name, and a street goes straight on", async () => {
    const { said } = await drawn({
      map: `
        a-----b-------d


                    c`,
      ways: {
        ab: road("primary", "Avenida Brasil"),
        bc: road("primary", "Avenida Chile"),
        bd: street("Rua Dois"),
      },
    });
    expect(said("ac")).toEqual(["Mantenha-se à direita para pegar a Avenida Chile."]);
  });

  it("are announced for a side street that goes straight on where the avenue bends", async () => {
    const { said } = await drawn({
      map: `
        a-----b-------d


                    c`,
      ways: { abc: road("secondary", "Avenida Brasil"), bd: street("Rua Dois") },
    });
    expect([...said("ad"), ...said("ac")]).toEqual([
      "Mantenha-se à esquerda para pegar a Rua Dois.",
      "Mantenha-se à direita na Avenida Brasil.",
    ]);
  });
});

describe("highways", () => {
  const interchange = () =>
    drawn({
      gridM: 50,
      map: `
        a-----b--------------c
                  d-----e------f
                              g
                h-----------------i---j`,
      ways: {
        abc: road("motorway", undefined, { ref: "BR-116" }),
        bde: oneWay("motorway_link", "Acesso", { destination: "Registro;Curitiba" }),
        ef: oneWay("motorway_link", undefined, { destination: "Registro", "destination:ref": "SP-139" }),
        egi: oneWay("motorway_link", undefined, { destination: "Curitiba" }),
        hij: road("motorway", undefined, { ref: "BR-376" }),
      },
      nodes: { b: { highway: "motorway_junction", ref: "23" } },
    });

  it("say nothing at an exit that is passed", async () => {
    expect((await interchange()).said("ac")).toEqual([]);
  });

  it("say where the sign points, picking the place that the route follows", async () => {
    const { said } = await interchange();
    expect(said("aj")).toEqual([
      "Pegue a saída vinte e três à direita para a BR trezentos e setenta e seis, sentido Curitiba.",
      "Mantenha-se à direita para pegar a BR trezentos e setenta e seis, sentido Curitiba.",
      "Entre na BR trezentos e setenta e seis.",
    ]);
    expect(said("af")).toEqual([
      "Pegue a saída vinte e três à direita, sentido Registro.",
      "Mantenha-se à esquerda para pegar a ésse pê cento e trinta e nove, sentido Registro.",
    ]);
  });
});

describe("roads that are not real choices", () => {
  it("include a street mapped twice", async () => {
    const { said } = await drawn({
      map: "a-----b-----c-----d-----e",
      ways: { abcde: street("Rua Um"), bcd: street() },
    });
    expect(said("ae")).toEqual([]);
  });

  it("include the lanes of a toll plaza", async () => {
    const highway = oneWay("trunk", undefined, { ref: "BR-392" });
    const { said } = await drawn({
      map: `
                      t
        a-----b               c-----d
                      u`,
      ways: { ab: highway, btc: highway, buc: highway, cd: highway },
      nodes: { t: { barrier: "toll_booth" }, u: { barrier: "toll_booth" } },
    });
    expect(said("ad")).toEqual([]);
  });
});
