import {type CardSet, parseSets} from './parseFacts';

export interface OtherGame {
  title: string;
  manufacturer: string;
  /** Comma-separated phrases that only this game prints. */
  wording: string;
  /** A form of card number that only this game prints. */
  signaturePattern?: RegExp;
  /** Vertical range of the name, as fractions of the card's height. */
  nameRange: [number, number];
  /** Whether a smaller line under the name is part of the card's full name. */
  hasSubtitle: boolean;
  /** Matches the footer, with the named groups `cardNumber` and, optionally, `setCode`. */
  numberPattern: RegExp;
  sets: CardSet[];
}

const TOP_NAME_RANGE: [number, number] = [0.02, 0.13];

export const OTHER_GAMES: OtherGame[] = [
  {
    title: 'Disney Lorcana',
    manufacturer: 'Ravensburger',
    wording:
      'Lorcana, Storyborn, Dreamborn, Floodborn, Inkwell, Chosen character',
    signaturePattern: /\d\/2\d\d\W{1,3}(?:EN|FR|DE|IT|JA)\W{1,3}\d/,
    nameRange: [0.51, 0.63],
    hasSubtitle: true,
    numberPattern:
      /(?<cardNumber>\d{1,3}\/(?:2\d\d|[PCD]\d))\W*(?:EN|FR|DE|IT|JA)?\W*(?<setCode>\d{1,2})?/,
    sets: parseSets(`
      1|The First Chapter|2023; 2|Rise of the Floodborn|2023; 3|Into the Inklands|2024; 4|Ursula's Return|2024
      5|Shimmering Skies|2024; 6|Azurite Sea|2024; 7|Archazia's Island|2025; 8|Reign of Jafar|2025; 9|Fabled|2025
      10|Whispers in the Well|2025; 11|Winterspell|2026`),
  },
  {
    title: 'One Piece',
    manufacturer: 'Bandai',
    wording: `One Piece, Eiichiro Oda, Straw Hat Crew, DON cards, DON deck, Your Leader, Character cards, Supernovas
      Whitebeard Pirates, Animal Kingdom Pirates, Big Mom Pirates, Land of Wano, Revolutionary Army`,
    signaturePattern: /(?:[O0]P|EB|PRB)[\dO]\d-\d{3}|COUNTER ?\+\d000/i,
    nameRange: [0.85, 0.93],
    hasSubtitle: false,
    numberPattern:
      /(?<cardNumber>(?<setCode>(?:[O0]P|ST|EB|PRB)[\dO]\d)-\d{3})/,
    sets: parseSets(`
      OP01|Romance Dawn|2022; OP02|Paramount War|2023; OP03|Pillars of Strength|2023; OP04|Kingdoms of Intrigue|2023
      OP05|Awakening of the New Era|2023; OP06|Wings of the Captain|2024; OP07|500 Years in the Future|2024
      OP08|Two Legends|2024; OP09|Emperors in the New World|2024; OP10|Royal Blood|2025; OP11|A Fist of Divine Speed|2025
      OP12|Legacy of the Master|2025; OP13|Carrying on His Will|2025; OP14|The Azure Sea's Seven|2026
      EB01|Memorial Collection|2024; EB02|Anime 25th Collection|2025; PRB01|The Best|2024; ST01|Straw Hat Crew|2022`),
  },
  {
    title: 'Flesh and Blood',
    manufacturer: 'Legend Story Studios',
    wording:
      'Legend Story, Story Studios, Flesh and Blood, Go again, Attack Reaction, Defense Reaction',
    nameRange: TOP_NAME_RANGE,
    hasSubtitle: false,
    numberPattern: /(?<cardNumber>(?<setCode>[A-Z]{3})\d{3})(?![\d/])/,
    sets: parseSets(`
      WTR|Welcome to Rathe|2019; ARC|Arcane Rising|2020; CRU|Crucible of War|2020; MON|Monarch|2021; ELE|Tales of Aria|2021
      EVR|Everfest|2022; UPR|Uprising|2022; DYN|Dynasty|2022; OUT|Outsiders|2023; DTD|Dusk till Dawn|2023
      EVO|Bright Lights|2023; HVY|Heavy Hitters|2024; MST|Part the Mistveil|2024; ROS|Rosetta|2024; HNT|The Hunted|2025
      SEA|High Seas|2025; SUP|Super Slam|2025`),
  },
  {
    title: 'Star Wars: Unlimited',
    manufacturer: 'Fantasy Flight Games',
    wording:
      'FFG, LFL FFG, Fantasy Flight, When Played, When Defeated, Epic Action, Units in this arena',
    nameRange: TOP_NAME_RANGE,
    hasSubtitle: true,
    numberPattern:
      /(?:(?<setCode>[A-Z]{3})\W*(?:EN|FR|DE|IT|ES)\b[^/]*?)?(?<cardNumber>\d{1,3}\/2\d\d)/,
    sets: parseSets(`
      SOR|Spark of Rebellion|2024|252; SHD|Shadows of the Galaxy|2024|262; TWI|Twilight of the Republic|2024|257
      JTL|Jump to Lightspeed|2025|262; LOF|Legends of the Force|2025|264; SEC|Secrets of Power|2025|264`),
  },
  {
    title: 'Riftbound',
    manufacturer: 'Riot Games',
    wording: `Riftbound, Riot Games, RGI, Champion Unit, Signature Spell, When you play me, Showdowns, Bilgewater, Demacia
      Freljord, Noxus, Piltover, Shurima, Bandle City, Shadow Isles, Ionia, Zaun`,
    signaturePattern: /^[A-Z]{3} ?[·•-] ?\d{3}[a*]?\/\d{3}/m,
    nameRange: [0.54, 0.75],
    hasSubtitle: true,
    numberPattern: /(?:(?<setCode>[A-Z]{3})\W*)?(?<cardNumber>\d{3}A?\/\d{3})/,
    sets: parseSets(
      'OGN|Origins|2025|298; OGS|Proving Grounds|2025|24; SFD|Spiritforged|2026|221',
    ),
  },
  {
    title: 'Digimon',
    manufacturer: 'Bandai',
    wording:
      'Digimon, Digivolve, Digivolution, Inherited Effect, Akiyoshi Hongo',
    nameRange: [0.76, 0.86],
    hasSubtitle: false,
    numberPattern: /(?<cardNumber>(?<setCode>(?:BT|EX|ST|RB)\d{1,2})-\d{2,3})/,
    sets: [],
  },
  {
    title: 'Dragon Ball Super',
    manufacturer: 'Bandai',
    wording: 'Dragon Ball, Bird Studio, Saiyan, Battle Cards',
    nameRange: TOP_NAME_RANGE,
    hasSubtitle: false,
    numberPattern:
      /(?<cardNumber>(?<setCode>(?:BT|FB|FS|TB|EX|SD)\d{1,2})-\d{2,3})/,
    sets: [],
  },
  {
    title: 'Weiss Schwarz',
    manufacturer: 'Bushiroad',
    wording: 'Weiss Schwarz, Waiting room, Climax area',
    nameRange: [0.87, 0.95],
    hasSubtitle: false,
    numberPattern:
      /(?<cardNumber>(?<setCode>[A-Z]{2,4}\/[A-Z]{1,3}\d{2,3})-[A-Z]{0,2}\d{2,3})/,
    sets: [],
  },
  {
    title: 'Cardfight!! Vanguard',
    manufacturer: 'Bushiroad',
    wording: 'Cardfight, Rear-guard, Twin Drive, Your vanguard',
    nameRange: [0.86, 0.94],
    hasSubtitle: false,
    numberPattern:
      /(?<cardNumber>(?<setCode>(?:[A-Z]{1,2}-)?[A-Z]{2,3}\d\d)\/\d{3}(?:EN)?)/,
    sets: [],
  },
  {
    title: 'Final Fantasy Trading Card Game',
    manufacturer: 'Square Enix',
    wording: 'Break Zone, EX Burst, Choose 1 Forward',
    nameRange: TOP_NAME_RANGE,
    hasSubtitle: false,
    numberPattern: /(?<cardNumber>\d{1,2}-\d{3}[CRHLS])/,
    sets: [],
  },
  {
    title: 'MetaZoo',
    manufacturer: 'MetaZoo Games',
    wording: 'MetaZoo, Beastie, Per Spellbook',
    nameRange: TOP_NAME_RANGE,
    hasSubtitle: false,
    numberPattern: /(?<cardNumber>\d{1,3}\/\d{2,3})/,
    sets: [],
  },
];
