import type {Category} from '@mintgauge/core';

export interface CategoryWording {
  category: Category;
  /** Publishers, leagues and frame labels that only this category prints. */
  strong: string;
  /** Rules vocabulary, positions and statistics that other categories print now and then. */
  weak: string;
}

export const CATEGORY_WORDING: CategoryWording[] = [
  {
    category: 'pokemon',
    strong: `Pokemon/Nintendo/Creatures/Game Freak, Pokemon, Nintendo, Game Freak, Evolves from, Retreat cost, Supporter card, Poke-Body, Poke-Power, Pocket Monsters
      Energy card, Item cards, Prize cards, VMAX, VSTAR, Faiblesse, Schwache, Debolezza, Debilidad`,
    weak: `Weakness, Resistance, Retreat, Trainer, Supporter, Stage 1, Stage 2, Benched, This attack, Flip a coin, Energy
      Paralyzed, Asleep, Basic, HP, Retraite, Ruckzug, Dresseur`,
  },
  {
    category: 'mtg',
    strong: `Wizards of the Coast, The Gathering, Deckmaster, Sorcery, Enchantment, Planeswalker, Mana pool, Legendary Creature, Artifact Creature
      Enchant Creature, Target creature, Basic Land, Mana cost, Mana value, Mono Artifact, Target player, Target spell, MTG, Your library
      Until end of turn, Equipped creature, Ephemere, Hexerei, Spontanzauber, Stregoneria, Istantaneo, Encantamiento`,
    weak: `Of the Coast, Creature, Instant, Artifact, Interrupt, Mana, Flying, Trample, Upkeep, Untap, Tapped
      Battlefield, Vigilance, Lifelink, Deathtouch, First strike, Haste, Exile, Sacrifice, Toughness, Blocked
      End of turn, Illus, Kreatur, Criatura, Rituel`,
  },
  {
    category: 'yugioh',
    strong: `Konami, Kazuki, Takahashi, Studio Dice, Yu-Gi-Oh, Spell Card, Trap Card, Magic Card, Special Summon, Carte Magie
      Carte Piege, Zauberkarte, Fallenkarte, Carta Magia, Carta Trappola, Carta Magica, Carta de Trampa, Normal Summon`,
    weak: `ATK, DEF, Monster, Monstre, Life Points, Spellcaster, Tribute, Face-up, Fusion, Synchro, Xyz, Pendulum, Effect
      Effet, Effekt, 1st Edition, Auflage, Edizione`,
  },
  {
    category: 'baseball',
    strong: `Baseball, MLB, MLBPA, Pitcher, Outfield, Shortstop, Catcher, First Base, Second Base, Third Base, 1st Base
      2nd Base, 3rd Base, Designated Hitter, Batting Record, Pitching Record, World Series, Infield, Cy Young`,
    weak: `Major League, Minor League, Bats, Throws, RBI, ERA, SLG, WHIP, Innings, Homers, Home run, Strikeouts, Batting
      Pitching, American League, National League`,
  },
  {
    category: 'basketball',
    strong:
      'Basketball, NBA, WNBA, NBPA, NBA Properties, Point Guard, Rebounds',
    weak: 'Guard, REB, PPG, RPG, APG, BLK, STL, Dunk, Hoops, Three-point, Triple-double',
  },
  {
    category: 'football',
    strong: `NFL, NFLPA, NFL Properties, National Football League, Quarterback, Running Back, Wide Receiver, Tight End
      Linebacker, Cornerback, Touchdown, Super Bowl, Defensive End, Defensive Back, Halfback, Pro Bowl`,
    weak: 'Football, Yards, YDS, Rushing, Receiving, Receptions, Passing, Tackle, Sacks, Interceptions, Safety, QB, WR, RB, TD',
  },
  {
    category: 'hockey',
    strong: `Hockey, NHL, NHLPA, LNH, Stanley Cup, Left Wing, Right Wing, Defenseman, Defenceman, Goaltender, Young Guns`,
    weak: 'Goalie, PIM, GAA, Puck, Ailier, Gardien, O-Pee-Chee, Parkhurst, Bauer, CCM, Power play',
  },
  {
    category: 'soccer',
    strong: `Soccer, UEFA, FIFA, Premier League, Champions League, Bundesliga, La Liga, Serie A, Ligue 1, MLS, NWSL
      Midfielder, Goalkeeper, Match Attax, Copa America, Futbol, Fussball, Calciatori, Football Club`,
    weak: 'World Cup, Striker, Defender, Winger, FC, Clean sheets, Adrenalyn',
  },
  {
    category: 'other_sport',
    strong: `WWE, WWF, WCW, AEW, NXT, SmackDown, WrestleMania, Wrestling, UFC, Zuffa, MMA, Octagon, NASCAR, Formula 1
      Formula One, Grand Prix, IndyCar, Motorsports, PGA, LPGA, Golf, Tennis, Wimbledon, Boxing, Cricket, Rugby, Lacrosse
      Heavyweight, Lightweight, Middleweight, Welterweight, Featherweight, Bantamweight, Flyweight, Strawweight`,
    weak: 'Racing, Speedway, Driver, Knockout, Olympic, F1, AFL, NRL',
  },
  {
    category: 'other_tcg',
    strong: `Card Game, Garbage Pail Kids, Wacky Packages, Lucasfilm, Star Wars, Star Trek, DC Comics, Marvel Entertainment
      Marvel Comics, Warner Bros, Paramount Pictures, Century Fox, Harry Potter, X-Men, Kakawow`,
    weak: 'Marvel, Disney, Pixar, Super Heroes, First Appearance, Avengers, Episode, Jedi',
  },
];
