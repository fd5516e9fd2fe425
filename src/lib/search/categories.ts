interface CategoryTerms {
  /** OSM tags, as "key=value". */
  tags: string;
  /** What people type, in Portuguese and English. The first names a place that has no name. */
  phrases: string;
}

/** Packages store the position of each, so new categories go last. */
export const CATEGORY_TERMS = {
  fuel: {
    tags: "amenity=fuel",
    phrases:
      "Posto de combustível,posto,posto de gasolina,gasolina,combustível,etanol,diesel,fuel,gas,gas station,petrol,petrol station",
  },
  charging: {
    tags: "amenity=charging_station",
    phrases: "Eletroposto,recarga,carregador,charger,charging,charging station,ev charging",
  },
  parking: { tags: "amenity=parking", phrases: "Estacionamento,parking,car park" },
  pharmacy: {
    tags: "amenity=pharmacy shop=chemist",
    phrases: "Farmácia,drogaria,pharmacy,drugstore,chemist",
  },
  hospital: { tags: "amenity=hospital", phrases: "Hospital,hospitais,pronto socorro,emergência,emergency" },
  police: { tags: "amenity=police", phrases: "Polícia,delegacia,police,police station" },
  atm: { tags: "amenity=atm", phrases: "Caixa eletrônico,atm,cash machine" },
  tyres: { tags: "shop=tyres", phrases: "Borracharia,borracheiro,pneu,tyre,tire" },
  carRepair: {
    tags: "shop=car_repair",
    phrases: "Oficina,mecânica,mecânico,oficina mecânica,mechanic,car repair",
  },
  carWash: { tags: "amenity=car_wash", phrases: "Lava-jato,lava rápido,lavagem,car wash" },
  clinic: {
    tags: "amenity=clinic amenity=doctors",
    phrases: "Clínica,posto de saúde,médico,clinic,doctor",
  },
  dentist: { tags: "amenity=dentist", phrases: "Dentista,dentist" },
  restaurant: {
    tags: "amenity=restaurant amenity=food_court",
    phrases: "Restaurante,comida,restaurant,food",
  },
  fastFood: { tags: "amenity=fast_food", phrases: "Lanchonete,lanche,fast food" },
  cafe: { tags: "amenity=cafe", phrases: "Café,cafeteria,coffee" },
  bar: { tags: "amenity=bar amenity=pub", phrases: "Bar,bares,boteco,pub" },
  bakery: { tags: "shop=bakery", phrases: "Padaria,panificadora,bakery" },
  supermarket: {
    tags: "shop=supermarket shop=convenience",
    phrases: "Supermercado,mercado,mercearia,supermarket,grocery,groceries",
  },
  mall: { tags: "shop=mall", phrases: "Shopping,shopping center,mall" },
  bank: { tags: "amenity=bank", phrases: "Banco,bank" },
  hotel: {
    tags: "tourism=hotel tourism=motel tourism=guest_house tourism=hostel",
    phrases: "Hotel,hotéis,pousada,hospedagem,motel,hostel",
  },
  airport: { tags: "aeroway=aerodrome aeroway=terminal", phrases: "Aeroporto,airport" },
  busStation: { tags: "amenity=bus_station", phrases: "Rodoviária,terminal,terminal de ônibus,bus station" },
  trainStation: { tags: "railway=station", phrases: "Estação,metrô,trem,station,train station,subway" },
  school: { tags: "amenity=school amenity=kindergarten", phrases: "Escola,colégio,creche,school" },
  university: {
    tags: "amenity=university amenity=college",
    phrases: "Universidade,faculdade,university,college",
  },
  church: { tags: "amenity=place_of_worship", phrases: "Igreja,templo,church" },
  park: { tags: "leisure=park place=square", phrases: "Parque,praça,park,square" },
  beach: { tags: "natural=beach", phrases: "Praia,beach" },
  stadium: { tags: "leisure=stadium", phrases: "Estádio,stadium" },
  gym: { tags: "leisure=fitness_centre", phrases: "Academia,gym" },
  museum: { tags: "tourism=museum", phrases: "Museu,museum" },
  theatre: { tags: "amenity=theatre", phrases: "Teatro,theatre,theater" },
  cinema: { tags: "amenity=cinema", phrases: "Cinema,movies" },
  postOffice: { tags: "amenity=post_office", phrases: "Correios,correio,post office" },
} satisfies Record<string, CategoryTerms>;

export type Category = keyof typeof CATEGORY_TERMS;

export const CATEGORIES = Object.keys(CATEGORY_TERMS) as Category[];
