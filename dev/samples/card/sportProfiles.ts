import type {Sport} from './CardDesign';

export const BRAND_NAME = 'Larkspur';

interface SportProfile {
  position: string;
  groundColor: string;
  /** Column heading and the season maximum of each statistic. */
  statistics: Record<string, number>;
  biography: readonly string[];
}

export const SPORT_PROFILES: Record<Sport, SportProfile> = {
  baseball: {
    position: 'Shortstop',
    groundColor: '#2f9455',
    statistics: {G: 160, AB: 610, H: 195, HR: 38, RBI: 118},
    biography: [
      'Learned to hit with a broom handle on the docks.',
      'Last season brought a 31-game hitting streak and',
      'a ninth-inning home run that won the pennant.',
    ],
  },
  basketball: {
    position: 'Guard',
    groundColor: '#d99a4e',
    statistics: {G: 82, REB: 520, AST: 640, STL: 150, PTS: 2150},
    biography: [
      'Nobody leaves for snacks during a fast break.',
      'Scored 48 points in the deciding playoff game,',
      'the last two from well above the rim.',
    ],
  },
  hockey: {
    position: 'Left Wing',
    groundColor: '#e2f1f5',
    statistics: {GP: 78, G: 46, A: 58, PIM: 64, PPG: 15},
    biography: [
      'Skated to school on the river every winter.',
      'Owns the hardest wrist shot in the league and',
      'three overtime goals in a single playoff series.',
    ],
  },
  soccer: {
    position: 'Forward',
    groundColor: '#49ad4f',
    statistics: {APP: 36, MIN: 3100, SH: 120, G: 29, A: 16},
    biography: [
      'Joined the academy at nine, captain at twenty.',
      'Strikes equally well with either foot, and settled',
      'the cup final with a volley from thirty yards.',
    ],
  },
};
