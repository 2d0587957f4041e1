import {parseSets, parseTable} from './parseFacts';

/** Sets from Magic 2015 on, whose cards print the set code. */
export const CODED_MAGIC_SETS = parseSets(`
  M15|Magic 2015|2014|269; KTK|Khans of Tarkir|2014|269; C14|Commander 2014|2014|337; FRF|Fate Reforged|2015|185
  DTK|Dragons of Tarkir|2015|264; MM2|Modern Masters 2015|2015|249; ORI|Magic Origins|2015|272
  BFZ|Battle for Zendikar|2015|274; EXP|Zendikar Expeditions|2015|45; C15|Commander 2015|2015|342
  OGW|Oath of the Gatewatch|2016|184; SOI|Shadows over Innistrad|2016|297; EMA|Eternal Masters|2016|249
  EMN|Eldritch Moon|2016|205; CN2|Conspiracy: Take the Crown|2016|221; KLD|Kaladesh|2016|264; C16|Commander 2016|2016|351
  MPS|Kaladesh Inventions|2016|54; PCA|Planechase Anthology|2016|156; AER|Aether Revolt|2017|184
  MM3|Modern Masters 2017|2017|249; AKH|Amonkhet|2017|269; CMA|Commander Anthology|2017|320
  HOU|Hour of Devastation|2017|199; C17|Commander 2017|2017|309; XLN|Ixalan|2017|279; IMA|Iconic Masters|2017|249
  UST|Unstable|2017|216; RIX|Rivals of Ixalan|2018|196; A25|Masters 25|2018|249; DOM|Dominaria|2018|269
  BBD|Battlebond|2018|254; CM2|Commander Anthology Volume II|2018|312; M19|Core Set 2019|2018|280
  C18|Commander 2018|2018|307; GRN|Guilds of Ravnica|2018|259; UMA|Ultimate Masters|2018|254
  RNA|Ravnica Allegiance|2019|259; WAR|War of the Spark|2019|264; MH1|Modern Horizons|2019|254; M20|Core Set 2020|2019|280
  C19|Commander 2019|2019|302; ELD|Throne of Eldraine|2019|269; THB|Theros Beyond Death|2020|254
  IKO|Ikoria: Lair of Behemoths|2020|274; C20|Commander 2020|2020|322; M21|Core Set 2021|2020|274; JMP|Jumpstart|2020
  2XM|Double Masters|2020|332; ZNR|Zendikar Rising|2020|280; ZNC|Zendikar Rising Commander|2020
  CMR|Commander Legends|2020|361; KHM|Kaldheim|2021|285; KHC|Kaldheim Commander|2021; TSR|Time Spiral Remastered|2021|289
  STX|Strixhaven: School of Mages|2021|275; STA|Strixhaven Mystical Archive|2021|63; C21|Commander 2021|2021
  MH2|Modern Horizons 2|2021|303; AFR|Adventures in the Forgotten Realms|2021|281; AFC|Forgotten Realms Commander|2021
  MID|Innistrad: Midnight Hunt|2021|277; MIC|Midnight Hunt Commander|2021; VOW|Innistrad: Crimson Vow|2021|277
  VOC|Crimson Vow Commander|2021; NEO|Kamigawa: Neon Dynasty|2022|302; NEC|Neon Dynasty Commander|2022
  SNC|Streets of New Capenna|2022|281; NCC|New Capenna Commander|2022; 2X2|Double Masters 2022|2022|331
  CLB|Commander Legends: Battle for Baldur's Gate|2022|361; DMU|Dominaria United|2022|281; UNF|Unfinity|2022|244
  DMC|Dominaria United Commander|2022; 40K|Warhammer 40,000 Commander|2022; BRO|The Brothers' War|2022|287
  BRC|The Brothers' War Commander|2022; BRR|The Brothers' War Retro Artifacts|2022; J22|Jumpstart 2022|2022
  DMR|Dominaria Remastered|2023|261; ONE|Phyrexia: All Will Be One|2023|271; ONC|Phyrexia: All Will Be One Commander|2023
  MOM|March of the Machine|2023; MOC|March of the Machine Commander|2023; MUL|Multiverse Legends|2023
  MAT|March of the Machine: The Aftermath|2023; LTR|The Lord of the Rings: Tales of Middle-earth|2023
  LTC|Tales of Middle-earth Commander|2023; CMM|Commander Masters|2023; WOE|Wilds of Eldraine|2023
  WOC|Wilds of Eldraine Commander|2023; WOT|Wilds of Eldraine: Enchanting Tales|2023; WHO|Doctor Who|2023
  LCI|The Lost Caverns of Ixalan|2023; LCC|The Lost Caverns of Ixalan Commander|2023; RVR|Ravnica Remastered|2024
  MKM|Murders at Karlov Manor|2024; MKC|Murders at Karlov Manor Commander|2024; PIP|Fallout|2024
  OTJ|Outlaws of Thunder Junction|2024; OTC|Outlaws of Thunder Junction Commander|2024; OTP|Breaking News|2024
  BIG|The Big Score|2024; MH3|Modern Horizons 3|2024; M3C|Modern Horizons 3 Commander|2024; ACR|Assassin's Creed|2024
  BLB|Bloomburrow|2024; BLC|Bloomburrow Commander|2024; DSK|Duskmourn: House of Horror|2024
  DSC|Duskmourn: House of Horror Commander|2024; FDN|Foundations|2024; J25|Foundations Jumpstart|2024
  INR|Innistrad Remastered|2025; DFT|Aetherdrift|2025; DRC|Aetherdrift Commander|2025; TDM|Tarkir: Dragonstorm|2025
  TDC|Tarkir: Dragonstorm Commander|2025; FIN|Final Fantasy|2025; FIC|Final Fantasy Commander|2025
  FCA|Final Fantasy: Through the Ages|2025; EOE|Edge of Eternities|2025; EOC|Edge of Eternities Commander|2025
  SPM|Marvel's Spider-Man|2025; TLA|Avatar: The Last Airbender|2025; ECL|Lorwyn Eclipsed|2026
  SLD|Secret Lair Drop; SPG|Special Guests
`);

/** Sets from Exodus to 2014, whose cards print only a copyright year and the set size. */
export const NUMBERED_MAGIC_SETS = parseSets(`
  EXO|Exodus|1998|143; USG|Urza's Saga|1998|350; ULG|Urza's Legacy|1999|143; 6ED|Classic Sixth Edition|1999|350
  UDS|Urza's Destiny|1999|143; MMQ|Mercadian Masques|1999|350; NEM|Nemesis|2000|143; PCY|Prophecy|2000|143
  INV|Invasion|2000|350; PLS|Planeshift|2001|143; 7ED|Seventh Edition|2001|350; APC|Apocalypse|2001|143
  ODY|Odyssey|2001|350; TOR|Torment|2002|143; JUD|Judgment|2002|143; ONS|Onslaught|2002|350; LGN|Legions|2003|145
  SCG|Scourge|2003|143; 8ED|Eighth Edition|2003|350; MRD|Mirrodin|2003|306; DST|Darksteel|2004|165
  5DN|Fifth Dawn|2004|165; CHK|Champions of Kamigawa|2004|306; BOK|Betrayers of Kamigawa|2005|165
  SOK|Saviors of Kamigawa|2005|165; 9ED|Ninth Edition|2005|350; RAV|Ravnica: City of Guilds|2005|306
  GPT|Guildpact|2006|165; DIS|Dissension|2006|180; CSP|Coldsnap|2006|155; TSP|Time Spiral|2006|301
  PLC|Planar Chaos|2007|165; FUT|Future Sight|2007|180; 10E|Tenth Edition|2007|383; LRW|Lorwyn|2007|301
  MOR|Morningtide|2008|150; SHM|Shadowmoor|2008|301; EVE|Eventide|2008|180; ALA|Shards of Alara|2008|249
  CON|Conflux|2009|145; ARB|Alara Reborn|2009|145; M10|Magic 2010|2009|249; ZEN|Zendikar|2009|249
  WWK|Worldwake|2010|145; ROE|Rise of the Eldrazi|2010|248; M11|Magic 2011|2010|249; SOM|Scars of Mirrodin|2010|249
  MBS|Mirrodin Besieged|2011|155; NPH|New Phyrexia|2011|175; CMD|Commander 2011|2011|318; M12|Magic 2012|2011|249
  ISD|Innistrad|2011|264; DKA|Dark Ascension|2012|158; AVR|Avacyn Restored|2012|244; M13|Magic 2013|2012|249
  RTR|Return to Ravnica|2012|274; GTC|Gatecrash|2013|249; DGM|Dragon's Maze|2013|156; MMA|Modern Masters|2013|229
  M14|Magic 2014|2013|249; THS|Theros|2013|249; C13|Commander 2013|2013|356; BNG|Born of the Gods|2014|165
  JOU|Journey into Nyx|2014|165; CNS|Conspiracy|2014|210
`);

/** Sets from before collector numbers, as `code|name|year|border|printed year`; larger print runs come first. */
export const EARLY_MAGIC_SETS = parseTable(`
  LEB|Limited Edition Beta|1993|black; LEA|Limited Edition Alpha|1993|black; ARN|Arabian Nights|1993|black
  ATQ|Antiquities|1994|black; 3ED|Revised Edition|1994|white; 2ED|Unlimited Edition|1993|white
  FEM|Fallen Empires|1994|black|1994; DRK|The Dark|1994|black|1994; LEG|Legends|1994|black|1994
  4ED|Fourth Edition|1995|white|1995; CHR|Chronicles|1995|white|1995; ICE|Ice Age|1995|black|1995
  HML|Homelands|1995|black|1995; MIR|Mirage|1996|black|1996; ALL|Alliances|1996|black|1996; VIS|Visions|1997|black|1996
  5ED|Fifth Edition|1997|white|1997; TMP|Tempest|1997|black|1997; WTH|Weatherlight|1997|black|1997; POR|Portal|1997|black|1997
`).map(([code, name, year, borderColor, printedYear]) => ({
  code,
  name,
  year: Number(year),
  size: null,
  borderColor,
  printedYear: printedYear ? Number(printedYear) : null,
}));

/** The set of reprints that keep their original set code and add a planeswalker symbol. */
export const MAGIC_LIST_SET_NAME = 'The List';
