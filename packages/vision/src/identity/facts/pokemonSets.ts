import {parseSets} from './parseFacts';

/** The first year in which English cards print their set code. */
export const FIRST_POKEMON_SET_CODE_YEAR = 2023;

export const POKEMON_SETS = parseSets(`
  BS|Base Set|1999|102; JU|Jungle|1999|64; FO|Fossil|1999|62; B2|Base Set 2|2000|130; TR|Team Rocket|2000|82
  G1|Gym Heroes|2000|132; G2|Gym Challenge|2000|132; N1|Neo Genesis|2000|111; N2|Neo Discovery|2001|75
  N3|Neo Revelation|2001|64; N4|Neo Destiny|2002|105; SI|Southern Islands|2001|18; LC|Legendary Collection|2002|110
  EX|Expedition Base Set|2002|165; AQ|Aquapolis|2003|147; SK|Skyridge|2003|144; RS|Ruby & Sapphire|2003|109
  SS|Sandstorm|2003|100; DR|Dragon|2003|97; MA|Team Magma vs Team Aqua|2004|95; HL|Hidden Legends|2004|101
  RG|FireRed & LeafGreen|2004|112; TRR|Team Rocket Returns|2004|109; DX|Deoxys|2005|107; EM|Emerald|2005|106
  UF|Unseen Forces|2005|115; DS|Delta Species|2005|113; LM|Legend Maker|2006|92; HP|Holon Phantoms|2006|110
  CG|Crystal Guardians|2006|100; DF|Dragon Frontiers|2006|101; PK|Power Keepers|2007|108; DP|Diamond & Pearl|2007|130
  MT|Mysterious Treasures|2007|123; SW|Secret Wonders|2007|132; GE|Great Encounters|2008|106; MD|Majestic Dawn|2008|100
  LA|Legends Awakened|2008|146; SF|Stormfront|2008|100; PL|Platinum|2009|127; RR|Rising Rivals|2009|111
  SV|Supreme Victors|2009|147; AR|Arceus|2009|99; HS|HeartGold SoulSilver|2010|123; UL|Unleashed|2010|95
  UD|Undaunted|2010|90; TM|Triumphant|2010|102; CL|Call of Legends|2011|95; BLW|Black & White|2011|114
  EPO|Emerging Powers|2011|98; NVI|Noble Victories|2011|101; NXD|Next Destinies|2012|99; DEX|Dark Explorers|2012|108
  DRX|Dragons Exalted|2012|124; DRV|Dragon Vault|2012|20; BCR|Boundaries Crossed|2012|149; PLS|Plasma Storm|2013|135
  PLF|Plasma Freeze|2013|116; PLB|Plasma Blast|2013|101; LTR|Legendary Treasures|2013|113; KSS|Kalos Starter Set|2013|39
  XY|XY|2014|146; FLF|Flashfire|2014|106; FFI|Furious Fists|2014|111; PHF|Phantom Forces|2014|119
  PRC|Primal Clash|2015|160; DCR|Double Crisis|2015|34; ROS|Roaring Skies|2015|108; AOR|Ancient Origins|2015|98
  BKT|BREAKthrough|2015|162; BKP|BREAKpoint|2016|122; GEN|Generations|2016|83; FCO|Fates Collide|2016|124
  STS|Steam Siege|2016|114; EVO|Evolutions|2016|108; SUM|Sun & Moon|2017|149; GRI|Guardians Rising|2017|145
  BUS|Burning Shadows|2017|147; SLG|Shining Legends|2017|73; CIN|Crimson Invasion|2017|111; UPR|Ultra Prism|2018|156
  FLI|Forbidden Light|2018|131; CES|Celestial Storm|2018|168; DRM|Dragon Majesty|2018|70; LOT|Lost Thunder|2018|214
  TEU|Team Up|2019|181; DET|Detective Pikachu|2019|18; UNB|Unbroken Bonds|2019|214; UNM|Unified Minds|2019|236
  HIF|Hidden Fates|2019|68; CEC|Cosmic Eclipse|2019|236; SSH|Sword & Shield|2020|202; RCL|Rebel Clash|2020|192
  DAA|Darkness Ablaze|2020|189; CPA|Champion's Path|2020|73; VIV|Vivid Voltage|2020|185; SHF|Shining Fates|2021|72
  BST|Battle Styles|2021|163; CRE|Chilling Reign|2021|198; EVS|Evolving Skies|2021|203; CEL|Celebrations|2021|25
  FST|Fusion Strike|2021|264; BRS|Brilliant Stars|2022|172; ASR|Astral Radiance|2022|189; PGO|Pokémon GO|2022|78
  LOR|Lost Origin|2022|196; SIT|Silver Tempest|2022|195; CRZ|Crown Zenith|2023|159; SVI|Scarlet & Violet|2023|198
  PAL|Paldea Evolved|2023|193; OBF|Obsidian Flames|2023|197; MEW|151|2023|165; PAR|Paradox Rift|2023|182
  PAF|Paldean Fates|2024|91; TEF|Temporal Forces|2024|162; TWM|Twilight Masquerade|2024|167; SFA|Shrouded Fable|2024|64
  SCR|Stellar Crown|2024|142; SSP|Surging Sparks|2024|191; PRE|Prismatic Evolutions|2025|131; JTG|Journey Together|2025|159
  DRI|Destined Rivals|2025|182; BLK|Black Bolt|2025|86; WHT|White Flare|2025|86; MEG|Mega Evolution|2025|132
  PFL|Phantasmal Flames|2025|94; ASC|Ascended Heroes|2026|217
`);

/** The sets that Wizards of the Coast published. */
export const WIZARDS_SETS = POKEMON_SETS.slice(
  0,
  POKEMON_SETS.findIndex(set => set.code === 'SK') + 1,
);

/** Promotional series, by the prefix of their collector numbers. */
export const POKEMON_PROMO_SETS = parseSets(`
  SWSH|SWSH Black Star Promos; HGSS|HGSS Black Star Promos; SVP|SVP Black Star Promos; MEP|MEP Black Star Promos
  SM|SM Black Star Promos; XY|XY Black Star Promos; BW|BW Black Star Promos; DP|DP Black Star Promos
`);

/** Japanese sets under the English names that collectors and marketplaces use. */
export const JAPANESE_POKEMON_SETS = parseSets(`
  CP6|20th Anniversary|2016|87; SM1S|Collection Sun|2016|60; SM1M|Collection Moon|2016|60; SM2K|Islands Await You|2017|50
  SM2L|Alolan Moonlight|2017|50; SM3H|To Have Seen the Battle Rainbow|2017|51; SM3N|Darkness that Consumes Light|2017|51
  SM3+|Shining Legends|2017|72; SM4S|Awakened Heroes|2017|50; SM4A|Ultradimensional Beasts|2017|50
  SM4+|GX Battle Boost|2017|114; SM5S|Ultra Sun|2017|66; SM5M|Ultra Moon|2017|66; SM5+|Ultra Force|2018|50
  SM6|Forbidden Light|2018|94; SM6a|Dragon Storm|2018|53; SM6b|Champion Road|2018|66; SM7|Sky-Splitting Charisma|2018|96
  SM7a|Thunderclap Spark|2018|60; SM7b|Fairy Rise|2018|50; SM8|Super-Burst Impact|2018|95; SM8a|Dark Order|2018|52
  SM8b|GX Ultra Shiny|2018|150; SM9|Tag Bolt|2018|95; SM9a|Night Unison|2019|55; SM9b|Full Metal Wall|2019|54
  SM10|Double Blaze|2019|95; SM10a|GG End|2019|54; SM10b|Sky Legend|2019|54; SM11|Miracle Twin|2019|94
  SM11a|Remix Bout|2019|64; SM11b|Dream League|2019|49; SM12|Alter Genesis|2019|95; SM12a|Tag All Stars|2019|173
  S1W|Sword|2019|60; S1H|Shield|2019|60; S1a|VMAX Rising|2020|70; S2|Rebellion Crash|2020|96; S2a|Explosive Walker|2020|70
  S3|Infinity Zone|2020|100; S3a|Legendary Heartbeat|2020|76; S4|Amazing Volt Tackle|2020|100; S4a|Shiny Star V|2020|190
  S5I|Single Strike Master|2021|70; S5R|Rapid Strike Master|2021|70; S5a|Matchless Fighters|2021|70
  S6H|Silver Lance|2021|70; S6K|Jet-Black Spirit|2021|70; S6a|Eevee Heroes|2021|69; S7D|Skyscraping Perfection|2021|67
  S7R|Blue Sky Stream|2021|67; S8|Fusion Arts|2021|100; S8a|25th Anniversary Collection|2021|28; S8b|VMAX Climax|2021|184
  S9|Star Birth|2022|100; S9a|Battle Region|2022|67; S10D|Time Gazer|2022|67; S10P|Space Juggler|2022|67
  S10a|Dark Phantasma|2022|71; S10b|Pokémon GO|2022|71; S11|Lost Abyss|2022|100; S11a|Incandescent Arcana|2022|68
  S12|Paradigm Trigger|2022|98; S12a|VSTAR Universe|2022|172; SV1S|Scarlet ex|2023|78; SV1V|Violet ex|2023|78
  SV1a|Triplet Beat|2023|73; SV2P|Snow Hazard|2023|71; SV2D|Clay Burst|2023|71; SV2a|Pokémon Card 151|2023|165
  SV3|Ruler of the Black Flame|2023|108; SV3a|Raging Surf|2023|62; SV4K|Ancient Roar|2023|66; SV4M|Future Flash|2023|66
  SV4a|Shiny Treasure ex|2023|190; SV5K|Wild Force|2024|71; SV5M|Cyber Judge|2024|71; SV5a|Crimson Haze|2024|66
  SV6|Mask of Change|2024|101; SV6a|Night Wanderer|2024|64; SV7|Stellar Miracle|2024|102; SV7a|Paradise Dragona|2024|64
  SV8|Super Electric Breaker|2024|106; SV8a|Terastal Festival ex|2024|187; SV9|Battle Partners|2025|100
  SV9a|Heat Wave Arena|2025|63; SV10|Glory of Team Rocket|2025|98; SV11B|Black Bolt|2025|86; SV11W|White Flare|2025|86
  M1L|Mega Brave|2025|63; M1S|Mega Symphonia|2025|63; M2|Inferno X|2025|80; M2a|Mega Dream ex|2025|193
`);
