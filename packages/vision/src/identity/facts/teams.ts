import type {Category} from '@mintgauge/core';
import {parseList, parseTable} from './parseFacts';

export interface Franchise {
  category: Category;
  nickname: string;
  locations: string[];
}

function parseFranchises(category: Category, text: string): Franchise[] {
  return parseTable(text).map(([nickname, locations]) => ({
    category,
    nickname,
    locations: parseList(locations),
  }));
}

/** Present and former teams of the North American leagues. */
export const FRANCHISES = [
  ...parseFranchises(
    'baseball',
    `
    Diamondbacks|Arizona; Braves|Atlanta, Milwaukee, Boston; Orioles|Baltimore; Red Sox|Boston; Cubs|Chicago
    White Sox|Chicago; Reds|Cincinnati; Redlegs|Cincinnati; Guardians|Cleveland; Indians|Cleveland; Rockies|Colorado
    Tigers|Detroit; Astros|Houston; Royals|Kansas City; Angels|Los Angeles, California, Anaheim
    Dodgers|Los Angeles, Brooklyn; Marlins|Miami, Florida; Brewers|Milwaukee; Twins|Minnesota; Mets|New York
    Yankees|New York; Athletics|Oakland, Kansas City, Philadelphia; Phillies|Philadelphia; Pirates|Pittsburgh
    Padres|San Diego; Giants|San Francisco, New York; Mariners|Seattle; Pilots|Seattle; Cardinals|St. Louis
    Rays|Tampa Bay; Devil Rays|Tampa Bay; Rangers|Texas; Blue Jays|Toronto; Nationals|Washington; Senators|Washington
    Expos|Montreal; Browns|St. Louis`,
  ),
  ...parseFranchises(
    'basketball',
    `
    Hawks|Atlanta, St. Louis; Celtics|Boston; Nets|Brooklyn, New Jersey, New York; Hornets|Charlotte, New Orleans
    Bobcats|Charlotte; Bulls|Chicago; Cavaliers|Cleveland; Mavericks|Dallas; Nuggets|Denver; Pistons|Detroit
    Warriors|Golden State, San Francisco, Philadelphia; Rockets|Houston, San Diego; Pacers|Indiana
    Clippers|Los Angeles, San Diego; Lakers|Los Angeles, Minneapolis; Grizzlies|Memphis, Vancouver; Heat|Miami
    Bucks|Milwaukee; Timberwolves|Minnesota; Pelicans|New Orleans; Knicks|New York; Thunder|Oklahoma City; Magic|Orlando
    76ers|Philadelphia; Suns|Phoenix; Trail Blazers|Portland; Kings|Sacramento, Kansas City; Spurs|San Antonio
    Raptors|Toronto; Jazz|Utah, New Orleans; Wizards|Washington; Bullets|Washington, Baltimore; SuperSonics|Seattle
    Fever|Indiana; Aces|Las Vegas; Liberty|New York; Lynx|Minnesota; Sparks|Los Angeles; Mercury|Phoenix; Storm|Seattle
    Mystics|Washington; Sky|Chicago; Wings|Dallas; Dream|Atlanta; Sun|Connecticut; Valkyries|Golden State`,
  ),
  ...parseFranchises(
    'football',
    `
    Cardinals|Arizona, Phoenix, St. Louis, Chicago; Falcons|Atlanta; Ravens|Baltimore; Bills|Buffalo; Panthers|Carolina
    Bears|Chicago; Bengals|Cincinnati; Browns|Cleveland; Cowboys|Dallas; Broncos|Denver; Lions|Detroit; Packers|Green Bay
    Texans|Houston; Oilers|Houston, Tennessee; Colts|Indianapolis, Baltimore; Jaguars|Jacksonville; Chiefs|Kansas City
    Raiders|Las Vegas, Oakland, Los Angeles; Chargers|Los Angeles, San Diego; Rams|Los Angeles, St. Louis; Dolphins|Miami
    Vikings|Minnesota; Patriots|New England, Boston; Saints|New Orleans; Giants|New York; Jets|New York
    Eagles|Philadelphia; Steelers|Pittsburgh; 49ers|San Francisco; Seahawks|Seattle; Buccaneers|Tampa Bay
    Titans|Tennessee; Commanders|Washington; Redskins|Washington`,
  ),
  ...parseFranchises(
    'hockey',
    `
    Ducks|Anaheim; Coyotes|Arizona, Phoenix; Bruins|Boston; Sabres|Buffalo; Flames|Calgary, Atlanta; Hurricanes|Carolina
    Blackhawks|Chicago; Avalanche|Colorado; Blue Jackets|Columbus; Stars|Dallas; North Stars|Minnesota; Red Wings|Detroit
    Oilers|Edmonton; Panthers|Florida; Kings|Los Angeles; Wild|Minnesota; Canadiens|Montreal; Predators|Nashville
    Devils|New Jersey; Islanders|New York; Rangers|New York; Senators|Ottawa; Flyers|Philadelphia; Penguins|Pittsburgh
    Sharks|San Jose; Kraken|Seattle; Blues|St. Louis; Lightning|Tampa Bay; Maple Leafs|Toronto; Canucks|Vancouver
    Golden Knights|Vegas; Capitals|Washington; Jets|Winnipeg; Whalers|Hartford; Nordiques|Quebec; Thrashers|Atlanta
    Mammoth|Utah`,
  ),
];

/** Nicknames that are common words on other cards, and so count fully only after their location. */
export const GENERIC_NICKNAMES = new Set(
  parseList(`Magic, Heat, Thunder, Wizards, Stars, Wild, Lightning, Fever, Aces, Liberty, Sparks, Mercury, Storm, Sky
    Wings, Dream, Sun, Pilots, Mammoth, Lynx`),
);

export const SOCCER_CLUBS = parseList(`
  Arsenal, Aston Villa, Bournemouth, Brentford, Brighton & Hove, Burnley, Chelsea, Crystal Palace, Everton, Fulham
  Leeds United, Leicester City, Liverpool, Manchester City, Manchester United, Newcastle United, Nottingham Forest
  Southampton, Sunderland, Tottenham Hotspur, West Ham United, Wolverhampton, Celtic FC, Rangers FC, Real Madrid, Barcelona
  Atletico de Madrid, Atletico Madrid, Athletic Club, Sevilla, Valencia CF, Villarreal, Real Sociedad, Real Betis, Girona
  Bayern Munchen, Bayern Munich, Borussia Dortmund, Monchengladbach, Leverkusen, RB Leipzig, Eintracht Frankfurt, Schalke
  VfB Stuttgart, Wolfsburg, Werder Bremen, Union Berlin, Hoffenheim, Freiburg, Juventus, AC Milan, Internazionale
  Inter Milan, Napoli, AS Roma, Lazio, Atalanta, Fiorentina, Paris Saint-Germain, Olympique, AS Monaco, LOSC Lille, Ajax
  PSV Eindhoven, Feyenoord, Benfica, FC Porto, Sporting Clube, Galatasaray, Fenerbahce, Salzburg, Club Brugge, Shakhtar
  Inter Miami, LA Galaxy, Los Angeles FC, Atlanta United, Seattle Sounders, Portland Timbers, New York Red Bulls
  New York City FC, Toronto FC, Columbus Crew, Philadelphia Union, Orlando City, D.C. United, FC Dallas, Real Salt Lake
  Boca Juniors, River Plate, Flamengo, Palmeiras, Santos FC, Corinthians, Club America, Al Nassr, Al Hilal
`);

/** A line that holds only a country's name is the team line of a soccer card. */
export const NATIONAL_TEAMS = parseList(`
  Argentina, Brazil, Brasil, England, France, Germany, Deutschland, Spain, Espana, Portugal, Italy, Italia, Netherlands
  Belgium, Croatia, Uruguay, Colombia, Mexico, United States, Norway, Denmark, Poland, Serbia, Switzerland, Morocco
  Senegal, Nigeria, Ghana, Cameroon, Egypt, Korea Republic, Wales, Scotland, Ecuador, Chile, Peru, Costa Rica, Austria
`);
