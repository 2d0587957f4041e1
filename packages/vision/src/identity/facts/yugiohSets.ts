import {parseSets, parseTable} from './parseFacts';

export const YUGIOH_SETS = parseSets(`
  LOB|Legend of Blue Eyes White Dragon|2002; MRD|Metal Raiders|2002; MRL|Magic Ruler|2002; SRL|Spell Ruler|2002
  PSV|Pharaoh's Servant|2002; SDY|Starter Deck: Yugi|2002; SDK|Starter Deck: Kaiba|2002; SDJ|Starter Deck: Joey|2003
  SDP|Starter Deck: Pegasus|2003; LON|Labyrinth of Nightmare|2003; LOD|Legacy of Darkness|2003
  PGD|Pharaonic Guardian|2003; MFC|Magician's Force|2003; DCR|Dark Crisis|2003; IOC|Invasion of Chaos|2004
  SYE|Starter Deck: Yugi Evolution|2004; SKE|Starter Deck: Kaiba Evolution|2004; AST|Ancient Sanctuary|2004
  SOD|Soul of the Duelist|2004; RDS|Rise of Destiny|2004; DB1|Dark Beginning 1|2004; DB2|Dark Beginning 2|2005
  DR1|Dark Revelation Volume 1|2005; FET|Flaming Eternity|2005; TLM|The Lost Millennium|2005
  CRV|Cybernetic Revolution|2005; EEN|Elemental Energy|2005; SOI|Shadow of Infinity|2006; EOJ|Enemy of Justice|2006
  POTD|Power of the Duelist|2006; CDIP|Cyberdark Impact|2006; STON|Strike of Neos|2007; FOTB|Force of the Breaker|2007
  TAEV|Tactical Evolution|2007; GLAS|Gladiator's Assault|2007; PTDN|Phantom Darkness|2008; RP01|Retro Pack|2008
  LODT|Light of Destruction|2008; TDGS|The Duelist Genesis|2008; CSOC|Crossroads of Chaos|2008; CRMS|Crimson Crisis|2009
  RGBT|Raging Battle|2009; ANPR|Ancient Prophecy|2009; SOVR|Stardust Overdrive|2009; RP02|Retro Pack 2|2009
  ABPF|Absolute Powerforce|2010; TSHD|The Shining Darkness|2010; DREV|Duelist Revolution|2010
  LC01|Legendary Collection|2010; STBL|Starstrike Blast|2010; STOR|Storm of Ragnarok|2011; EXVC|Extreme Victory|2011
  GENF|Generation Force|2011; PHSW|Photon Shockwave|2011; ORCS|Order of Chaos|2012; GAOV|Galactic Overlord|2012
  REDU|Return of the Duelist|2012; ABYR|Abyss Rising|2012; LCYW|Legendary Collection 3: Yugi's World|2012
  CBLZ|Cosmo Blazer|2013; LTGY|Lord of the Tachyon Galaxy|2013; JOTL|Judgment of the Light|2013
  SHSP|Shadow Specters|2013; LCJW|Legendary Collection 4: Joey's World|2013; LVAL|Legacy of the Valiant|2014
  PRIO|Primal Origin|2014; DUEA|Duelist Alliance|2014; NECH|The New Challengers|2014; SECE|Secrets of Eternity|2015
  CROS|Crossed Souls|2015; CORE|Clash of Rebellions|2015; DOCS|Dimension of Chaos|2015; YGLD|Yugi's Legendary Decks|2015
  BOSH|Breakers of Shadow|2016; SHVI|Shining Victories|2016; TDIL|The Dark Illusion|2016; INOV|Invasion: Vengeance|2016
  LDK2|Legendary Decks II|2016; MVP1|The Dark Side of Dimensions Movie Pack|2016; RATE|Raging Tempest|2017
  MACR|Maximum Crisis|2017; COTD|Code of the Duelist|2017; CIBR|Circuit Break|2017; DUSA|Duelist Saga|2017
  EXFO|Extreme Force|2018; FLOD|Flames of Destruction|2018; CYHO|Cybernetic Horizon|2018; SOFU|Soul Fusion|2018
  LCKC|Legendary Collection Kaiba|2018; SAST|Savage Strike|2019; DANE|Dark Neostorm|2019; RIRA|Rising Rampage|2019
  CHIM|Chaos Impact|2019; DUPO|Duel Power|2019; DUDE|Duel Devastator|2019; IGAS|Ignition Assault|2020
  ETCO|Eternity Code|2020; ROTD|Rise of the Duelist|2020; PHRA|Phantom Rage|2020; DUOV|Duel Overload|2020
  TOCH|Toon Chaos|2020; MAGO|Maximum Gold|2020; BLVO|Blazing Vortex|2021; LIOV|Lightning Overdrive|2021
  DAMA|Dawn of Majesty|2021; BODE|Burst of Destiny|2021; GFTP|Ghosts From the Past|2021
  MGED|Maximum Gold: El Dorado|2021; BACH|Battle of Chaos|2022; DIFO|Dimension Force|2022
  POTE|Power of the Elements|2022; DABL|Darkwing Blast|2022; GFP2|Ghosts From the Past: The 2nd Haunting|2022
  MAMA|Magnificent Mavens|2022; PHHY|Photon Hypernova|2023; CYAC|Cyberstorm Access|2023; DUNE|Duelist Nexus|2023
  AGOV|Age of Overlord|2023; RA01|25th Anniversary Rarity Collection|2023; PHNI|Phantom Nightmare|2024
  LEDE|Legacy of Destruction|2024; INFO|The Infinite Forbidden|2024; ROTA|Rage of the Abyss|2024
  RA02|25th Anniversary Rarity Collection II|2024; RA03|Quarter Century Bonanza|2024; SUDA|Supreme Darkness|2025
  ALIN|Alliance Insight|2025; RA04|Quarter Century Stampede|2025; DUAD|Duelist's Advance|2025; DOOD|Doom of Dimensions|2025
`);

/** Until 2004, French, Italian, Spanish and Portuguese printings abbreviated the translated set name. */
export const YUGIOH_SET_CODE_ALIASES = new Map(
  parseTable(`
    LDD|LOB; LDB|LOB; PMT|MRD; MDM|SRL; SDM|SRL; SDH|SRL; SDF|PSV; LDC|LON; LDI|LON
    DDY|SDY; MIY|SDY; BIY|SDY; DIY|SDY; DDK|SDK; MIK|SDK; BIK|SDK; DIK|SDK; DDJ|SDJ; MIJ|SDJ; BIJ|SDJ; DDP|SDP; MIP|SDP; BIP|SDP
  `).map(([alias, code]) => [alias, code]),
);

/** The letters between the hyphen and the digits of a card number. */
export const YUGIOH_REGION_LANGUAGES = new Map(
  parseTable(`
    EN|English; AE|English; FR|French; DE|German; IT|Italian; SP|Spanish; PT|Portuguese; JP|Japanese; KR|Korean; TC|Chinese
    SC|Chinese; E|English; A|English; F|French; C|French; G|German; I|Italian; S|Spanish; P|Portuguese; K|Korean; |English
  `).map(([region, language]) => [region, language]),
);
