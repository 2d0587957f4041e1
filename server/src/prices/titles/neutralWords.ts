import {createTermPattern} from './normalizeTitle';

/** Teams, honours, uniforms and labels whose names contain a colour or a product line. */
export const NEUTRAL_PHRASE_PATTERN = createTermPattern(`
  (?:red|white) sox, blue (?:jays|jackets|devils), red (?:wings|raiders|bulls?|hot), green bay, black hawks, new jersey, ice hockey,
  gold (?:glove|cup|medal), silver slugger, (?:gold|silver|black) label, ultra (?:rare|pro), jersey number, team japan,
  mba (?:gold|silver), black mamba, (?:blue|white|gr[ae]y|red|black|green|home|away|road) (?:jersey|jr?sy|shirt|uniform)
`);

/** Words that say nothing about which card is for sale: places, teams, positions, condition and praise. */
export const NEUTRAL_WORD_PATTERN = createTermPattern(`
  \\w*\\d\\w*, \\w\\w?,
  anaheim, angeles, antonio, arizona, atlanta, baltimore, bay, boston, brooklyn, buffalo, calgary, california, carolina, charlotte,
  chicago, cincinnati, city, cleveland, colorado, columbus, dallas, denver, detroit, diego, edmonton, england, florida, francisco,
  golden, houston, indiana, indianapolis, jacksonville, jose, kansas, las, los, louis, memphis, miami, milwaukee, minnesota,
  montreal, nashville, new, oakland, oklahoma, orlando, orleans, ottawa, philadelphia, phoenix, pittsburgh, portland, sacramento,
  san, seattle, state, tampa, tennessee, texas, toronto, utah, vancouver, vegas, washington, winnipeg, york,
  angels, astros, athletics, braves, brewers, cardinals, cubs, diamondbacks, dodgers, expos, giants, guardians, indians, mariners,
  marlins, mets, nationals, orioles, padres, phillies, pirates, rangers, rays, reds, rockies, royals, tigers, twins, yankees,
  blazers, bucks, bulls, cavaliers, cavs, celtics, clippers, grizzlies, gsw, hawks, heat, hornets, jazz, kings, knicks, lakers, magic,
  mavericks, mavs, nets, nuggets, pacers, pelicans, pistons, raptors, rockets, sixers, sonics, spurs, suns, thunder, timberwolves,
  trail, warriors, wizards, bears, bengals, bills, broncos, browns, buccaneers, chargers, chiefs, colts, commanders, cowboys,
  dolphins, eagles, falcons, jaguars, jets, lions, packers, panthers, patriots, raiders, rams, ravens, saints, seahawks, steelers,
  texans, titans, vikings, avalanche, blackhawks, blues, bruins, canadiens, canucks, capitals, coyotes, devils, ducks, flames,
  flyers, hurricanes, islanders, knights, kraken, leafs, lightning, maple, oilers, penguins, predators, sabres, senators, sharks, wild,
  baseball, basketball, football, hockey, soccer, mlb, nba, nfl, nhl, panini, topps, donruss, upper deck, series, one, two, set, break,
  pokemon, yugioh, mtg, gathering, konami, wotc, nintendo, tcg, ccg, trading, game, english, eng, unlimited, regular, nonfoil, nonholo,
  holo, common, uncommon, rare, mythic, super, secret, cards?, base, single, number, rookies?, rated, true, hof, hall, fame, mvp, roy, goat,
  legend, champ, champions?, bowl, vintage, original, authentic, iconic, psa, bgs, sgc, cgc, csg, tag, beckett, graded?, ungraded,
  raw, slab, gem, mint, near, nmt, nmmt, nrmt, exmint, exmt, vgex, excellent, very, good, fair, poor, pristine, condition, lightly, moderately,
  heavily, played, damaged, creased?, centered, centering, sharp, corners, clean, nice, beautiful, great, hot, invest, investment,
  pack, fresh, pop, low, high, subs?, subgrades, quad, ready, possible, free, fast, ship, shipping, see, pics, photos, look, wow,
  amazing, awesome, gorgeous, stunning, perfect, flawless, beauty, grail, looks, better, nicer, well, dead, eye, appeal, easy, potential,
  worthy, candidate, gradeable, brand, label, case, holder, sleeve, toploader, authenticated, gma, hga, ksa, bccg, bvg, qty, quantity,
  nonauto, flagship, superstar, the, and, with, for, from
`);
