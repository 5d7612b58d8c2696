import { spellEnglishNumber } from "./numbers";

/** By spelling without the apostrophe. Both the index and the query use the long form. */
const LONG_FORMS = new Map<string, string[]>([
  ["im", ["i", "am"]],
  ["cant", ["can", "not"]],
  ["cannot", ["can", "not"]],
  ["wont", ["will", "not"]],
  ["lets", ["let", "us"]],
  ["thanks", ["thank", "you"]],
  ["thx", ["thank", "you"]],
  ["wanna", ["want", "to"]],
  ["gonna", ["going", "to"]],
]);
const CONTRACTIONS = [
  ["s", "is", "it he she that there here what where when who how"],
  ["re", "are", "you we they"],
  ["ve", "have", "i you we they"],
  ["ll", "will", "i you we they he it"],
  ["d", "would", "i you we they"],
  ["nt", "not", "do does did is are was were has have could should would"],
];
for (const [suffix, longForm, stems] of CONTRACTIONS) {
  for (const stem of stems.split(" ")) LONG_FORMS.set(stem + suffix, [stem, longForm]);
}

/** Words that are contractions only when written with an apostrophe. */
export const CONTRACTION_HOMOGRAPHS = new Set("ill well were its id wed hell lets".split(" "));

/** Pairs of endings that make forms of one word in English, Spanish or Portuguese. */
const INFLECTIONS =
  "/s /es y/ies fe/ves /ing e/ing /ed e/ed z/ces ao/oes ao/aes l/is m/ns our/or ise/ize tre/ter"
    .split(" ")
    .map((pair) => pair.split("/"))
    .flatMap(([first, second]) => [
      [first, second],
      [second, first],
    ]);
const MIN_INFLECTED_LENGTH = 3;

const SYNONYM_GROUPS = [
  // British and American English, informal words and irregular plurals
  "toilet toilets restroom bathroom washroom lavatory loo wc, bill check, check cheque",
  "lift elevator, taxi cab, subway metro underground tube mtr, flat apartment",
  "takeaway takeout, phone mobile cellphone smartphone, pharmacy chemist drugstore, queue line",
  "rubbish trash garbage, trousers pants, trainers sneakers, jumper sweater, holiday vacation",
  "film movie, cinema movies, shop store, luggage baggage, petrol gas, chips fries",
  "biscuit cookie, sweets candy, prawn shrimp, aubergine eggplant, coriander cilantro",
  "nappy diaper, nappies diapers, plaster plasters bandaid bandage, football soccer, autumn fall",
  "pavement sidewalk, tap faucet, fridge refrigerator, torch flashlight, grey gray, tyre tire",
  "mum mom mother, dad father, grandma grandmother, grandpa grandfather, ill sick, hello hi hey",
  "bye goodbye, ok okay, yes yeah, please pls plz, photo picture, bike bicycle, tv television",
  "delicious tasty yummy, child children kid kids, person people, man men, woman women",
  "tooth teeth, foot feet, consulate embassy",
  // Regional Spanish and Portuguese
  "bano aseo lavabo, celular movil telemovel, autobus bus, coche carro auto, jugo zumo",
  "ascensor elevador, boleto billete, computadora ordenador, banheiro toalete, onibus autocarro",
  "trem comboio, suco sumo, obrigado obrigada",
  // Digits become English words, which these link to the other languages
  "one uno um, two dos dois duas, three tres, four cuatro quatro, five cinco, six seis",
  "seven siete sete, eight ocho oito, nine nueve nove, ten diez dez, first 1st, second 2nd",
  "third 3rd",
].flatMap((line) => line.split(", ").map((group) => group.split(" ")));

export const SYNONYMS = new Map<string, string[]>();
for (const group of SYNONYM_GROUPS) {
  for (const word of group) {
    SYNONYMS.set(word, [...(SYNONYMS.get(word) ?? []), ...group.filter((other) => other !== word)]);
  }
}

/** Words that say too little to match a query by themselves. */
export const STOP_WORDS = new Set(
  (
    "a an the i me my you your we it this that is am are be do does can could would will have " +
    "to of in on at for with and or some any there please want need like get " +
    "el la los las un una de del en y que es por para con mi yo favor quiero necesito " +
    "o os as uma da no na em e eu com meu minha quero preciso"
  ).split(" "),
);

/** Returns the long form of a contraction or a number, or undefined for any other word. */
export function findLongForm(word: string): string[] | undefined {
  if (word < ":" && /^\d{1,6}$/.test(word)) return spellEnglishNumber(Number(word));
  return LONG_FORMS.get(word);
}

function canInflect(word: string): boolean {
  return word.length >= MIN_INFLECTED_LENGTH && !STOP_WORDS.has(word);
}

/** Returns possible plurals, singulars and other forms of `word`; most are not real words. */
export function listInflections(word: string): string[] {
  if (!canInflect(word)) return [];
  return INFLECTIONS.filter(([ending]) => word.endsWith(ending))
    .map(([ending, replacement]) => word.slice(0, word.length - ending.length) + replacement)
    .filter(canInflect);
}

/** Returns whether one insertion, deletion, substitution or transposition turns `a` into `b`. */
export function isOneEditApart(a: string, b: string): boolean {
  let index = 0;
  while (index < a.length && a[index] === b[index]) index++;
  if (a.length > b.length) return a.slice(index + 1) === b.slice(index);
  if (a.length < b.length) return a.slice(index) === b.slice(index + 1);
  const isTransposed = a[index] === b[index + 1] && a[index + 1] === b[index];
  const tailStart = index + (isTransposed ? 2 : 1);
  return a.slice(tailStart) === b.slice(tailStart);
}
