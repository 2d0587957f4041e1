import {parseList} from './parseFacts';

/** The most collected Magic cards from before 2003, whose title typeface OCR misreads ("t" as "r", "E" as "G"). */
export const CLASSIC_MAGIC_NAMES = parseList(`
  Black Lotus, Mox Pearl, Mox Sapphire, Mox Jet, Mox Ruby, Mox Emerald, Ancestral Recall, Time Walk, Timetwister, Badlands
  Bayou, Plateau, Savannah, Scrubland, Taiga, Tropical Island, Tundra, Underground Sea, Volcanic Island, Plains, Island, Swamp
  Mountain, Forest, Chaos Orb, Time Vault, Forcefield, Gauntlet of Might, Sol Ring, Mana Vault, Icy Manipulator, Winter Orb
  Howling Mine, Nevinyrral's Disk, Black Vise, Juggernaut, Wheel of Fortune, Lightning Bolt, Fireball, Fork, Shivan Dragon
  Goblin King, Earthquake, Serra Angel, Savannah Lions, White Knight, Swords to Plowshares, Wrath of God, Armageddon, Balance
  Disenchant, Counterspell, Braingeyser, Control Magic, Copy Artifact, Psionic Blast, Mahamoti Djinn, Stasis
  Vesuvan Doppelganger, Lord of Atlantis, Demonic Tutor, Dark Ritual, Mind Twist, Hypnotic Specter, Royal Assassin, Nightmare
  Sengir Vampire, Lord of the Pit, Black Knight, Sinkhole, Animate Dead, Word of Command, Birds of Paradise, Llanowar Elves
  Berserk, Fastbond, Regrowth, Channel, Giant Growth, Force of Nature, Bazaar of Baghdad, Library of Alexandria, Juzám Djinn
  Serendib Efreet, Erhnam Djinn, City of Brass, Diamond Valley, Drop of Honey, Ali from Cairo, Shahrazad, Guardian Beast
  Mishra's Workshop, Mishra's Factory, Candelabra of Tawnos, Strip Mine, Transmute Artifact, Power Artifact, Triskelion
  The Tabernacle at Pendrell Vale, Moat, The Abyss, Nether Void, Chains of Mephistopheles, Mana Drain, Eureka, Karakas
  Sylvan Library, Land Tax, Mirror Universe, Nicol Bolas, Chain Lightning, Blood Moon, Maze of Ith, Ball Lightning
  Hymn to Tourach, Necropotence, Brainstorm, Force of Will, Lake of the Dead, Lion's Eye Diamond, Phyrexian Dreadnought
  Enlightened Tutor, Mystical Tutor, Vampiric Tutor, Null Rod, Wasteland, Ancient Tomb, Intuition, Earthcraft, Lotus Petal
  Mox Diamond, Sliver Queen, Volrath's Stronghold, City of Traitors, Survival of the Fittest, Gaea's Cradle, Serra's Sanctum
  Tolarian Academy, Yawgmoth's Will, Gilded Drake, Time Spiral, Grim Monolith, Memory Jar, Metalworker, Rhystic Study
`);
