import {parseList, parseTable} from './parseFacts';

export interface Brand {
  name: string;
  /** The company that later bought the brand, and the first year of its cards. */
  laterOwner: {name: string; firstYear: number} | null;
  /** Whether an undated card of this brand more often comes from `laterOwner`. */
  isMostlyLater: boolean;
}

export const BRANDS: Brand[] = parseTable(`
  Topps; Panini; Upper Deck; Leaf; Bowman|Topps|1956|later; Donruss|Panini|2009|later; Score|Panini|2009; Playoff|Panini|2009|later
  Pinnacle|Panini|2009; Fleer|Upper Deck|2006; SkyBox|Upper Deck|2006; O-Pee-Chee|Upper Deck|2006; Parkhurst|Upper Deck|2005
  Pro Set; Pacific; Goudey; Press Pass; Wild Card; Futera; Action Packed; In The Game; Collector's Edge; Tristar; Onyx; Maxx
  NetPro; Impel; Merlin|Topps|1995|later
`).map(([name, ownerName, firstYear, era]) => ({
  name,
  laterOwner: ownerName
    ? {name: ownerName, firstYear: Number(firstYear)}
    : null,
  isMostlyLater: era === 'later',
}));

export interface ProductLine {
  /** The words that the card prints. */
  phrase: string;
  setName: string;
  brandName: string;
}

/** Parses rows of `phrase|set name`; the set name defaults to the phrase. */
function parseProductLines(brandName: string, text: string): ProductLine[] {
  return parseTable(text).map(([phrase, setName = phrase]) => ({
    phrase,
    setName,
    brandName,
  }));
}

/** Where brands share a phrase, the first entry is the default. */
export const PRODUCT_LINES = [
  ...parseProductLines(
    'Topps',
    `
    Chrome|Topps Chrome; Topps Chrome; Cosmic Chrome|Topps Cosmic Chrome; Chrome Black|Topps Chrome Black
    Chrome Platinum|Topps Chrome Platinum; Finest|Topps Finest; Topps Finest; Heritage|Topps Heritage; Topps Heritage
    Stadium Club; Stadium Club Chrome; Allen & Ginter; Gypsy Queen; Archives|Topps Archives; Gallery|Topps Gallery
    Gold Label|Topps Gold Label; Tribute|Topps Tribute; Triple Threads; Museum Collection; Tier One; Five Star; Inception
    Dynasty|Topps Dynasty; Definitive Collection; Transcendent; Luminaries; Opening Day|Topps Opening Day; Topps Big League
    Pro Debut|Topps Pro Debut; Topps Now; Topps Total; Topps Fire; Topps 206; Pristine|Topps Pristine; Topps Traded
    Topps Holiday; Topps Midnight; Topps Royalty; Match Attax; Turbo Attax; Slam Attax`,
  ),
  ...parseProductLines(
    'Bowman',
    `
    Bowman Chrome; Chrome|Bowman Chrome; Bowman's Best; Bowman Draft; Bowman Platinum; Bowman Sterling; Bowman Heritage
    Bowman University`,
  ),
  ...parseProductLines(
    'Panini',
    `
    Prizm; Prizm Draft Picks; Select; Mosaic; Contenders; Contenders Optic; Rookie Ticket|Contenders; Season Ticket|Contenders
    National Treasures; Immaculate; Flawless; Chronicles; Absolute; Certified; Totally Certified; Prestige; Phoenix; Spectra
    Obsidian; Origins; Illusions; Revolution; Court Kings; Crown Royale; Noir; Impeccable; Limited; Playbook; Titanium
    Dominion; Luminance; Legacy; Zenith; Rookies & Stars; Gold Standard; Encased; Recon; Flux; Threads; Hoops|NBA Hoops
    NBA Hoops; Adrenalyn|Adrenalyn XL; Panini Instant; PhotoGenic; Three and Two; Stars & Stripes`,
  ),
  ...parseProductLines(
    'Donruss',
    `
    Optic|Donruss Optic; Donruss Optic; Donruss Elite; Elite Extra Edition; Diamond Kings; Studio; Triple Play; Clearly Donruss`,
  ),
  ...parseProductLines(
    'Upper Deck',
    `
    Collector's Choice; SP Authentic; SP Game Used; SPx; The Cup; Exquisite Collection; Ultimate Collection; Black Diamond
    Artifacts; Trilogy; Allure; Synergy; Credentials; Stature; Ovation; Sweet Spot; Upper Deck MVP; Upper Deck Ice
    Victory|Upper Deck Victory; Young Guns|Upper Deck; Future Watch|SP Authentic; Goodwin Champions; UD Canvas|Upper Deck`,
  ),
  ...parseProductLines('O-Pee-Chee', 'O-Pee-Chee Premier; O-Pee-Chee Platinum'),
  ...parseProductLines(
    'Fleer',
    'Ultra|Fleer Ultra; Fleer Ultra; Flair; Flair Showcase; Fleer Tradition; Fleer Metal; Metal Universe',
  ),
  ...parseProductLines(
    'SkyBox',
    'SkyBox Premium; Z-Force|SkyBox Z-Force; Hoops|NBA Hoops',
  ),
  ...parseProductLines(
    'Pinnacle',
    'Select; Select Certified; Zenith; Pinnacle Certified',
  ),
  ...parseProductLines(
    'Score',
    'Select; Rookie & Traded|Score Rookie & Traded',
  ),
  ...parseProductLines(
    'Pacific',
    'Crown Royale; Revolution; Paramount; Invincible; Omega; Aurora',
  ),
  ...parseProductLines(
    'Leaf',
    'Leaf Metal; Leaf Limited; Leaf Draft; Leaf Certified; Leaf Signature; Leaf Trinity; Leaf Vivid',
  ),
];

/** Brands and product lines that are also ordinary words: they count as a logo or in the legal lines, not in prose. */
export const GENERIC_PRODUCT_WORDS = new Set(
  parseList(`
    Leaf, Score, Playoff, Pinnacle, Pacific, Wild Card, In The Game, Onyx, Merlin, Finest, Heritage, Archives, Gallery, Tribute
    Five Star, Tier One, Inception, Dynasty, Transcendent, Opening Day, Pro Debut, Pristine, Select, Contenders, Immaculate, Flawless
    Absolute, Certified, Prestige, Phoenix, Origins, Revolution, Impeccable, Limited, Playbook, Legacy, Zenith, Threads, Hoops
    Studio, Triple Play, The Cup, Trilogy, Allure, Synergy, Credentials, Stature, Ovation, Sweet Spot, Victory, Ultra, Flair
    Paramount, Invincible, Omega, Aurora, Recon, Flux, Dominion, Noir`),
);

/** Words that distinguish releases of one product line, most specific first, as `phrase|suffix of the set name`. */
export const RELEASE_QUALIFIERS = parseTable(`
  Series One; Series Two; Series 1|Series One; Series 2|Series Two; Update Series|Update; High Number; Sapphire
  Premier League; World Cup; Bundesliga; La Liga; Serie A; UEFA; FIFA; MLS; WNBA; WWE; AEW; UFC; Formula 1; NASCAR
`).map(([phrase, suffix = phrase]) => ({phrase, suffix}));

/** Card number prefixes of releases whose legal lines name only the brand. */
export const TOPPS_SET_NAMES_BY_PREFIX = new Map(
  parseTable(`
    US|Topps Update; USC|Topps Chrome Update; HMT|Topps Chrome Update; BD|Bowman Draft; BDC|Bowman Draft Chrome
    CDA|Bowman Draft Chrome; BCP|Bowman Chrome; CPA|Bowman Chrome
  `).map(([prefix, setName]) => [prefix, setName]),
);
