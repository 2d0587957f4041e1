import type {Category} from '@mintgauge/core';
import {parseList} from './parseFacts';

export interface Athlete {
  name: string;
  category: Category;
}

function parseAthletes(category: Category, text: string): Athlete[] {
  return parseList(text).map(name => ({name, category}));
}

/** The most collected athletes. Their cards often print no team or league on the front. */
export const ATHLETES = [
  ...parseAthletes(
    'baseball',
    `
    Babe Ruth, Lou Gehrig, Ty Cobb, Honus Wagner, Christy Mathewson, Walter Johnson, Jimmie Foxx, Joe DiMaggio, Ted Williams
    Stan Musial, Jackie Robinson, Satchel Paige, Mickey Mantle, Willie Mays, Hank Aaron, Roberto Clemente, Sandy Koufax
    Yogi Berra, Ernie Banks, Al Kaline, Duke Snider, Roy Campanella, Whitey Ford, Warren Spahn, Bob Feller, Eddie Mathews
    Roger Maris, Frank Robinson, Brooks Robinson, Harmon Killebrew, Willie McCovey, Bob Gibson, Carl Yastrzemski, Lou Brock
    Pete Rose, Johnny Bench, Joe Morgan, Tom Seaver, Nolan Ryan, Steve Carlton, Rod Carew, Reggie Jackson, Thurman Munson
    Mike Schmidt, George Brett, Robin Yount, Dave Winfield, Eddie Murray, Ozzie Smith, Rickey Henderson, Cal Ripken Jr.
    Tony Gwynn, Wade Boggs, Ryne Sandberg, Don Mattingly, Kirby Puckett, Roger Clemens, Mark McGwire, Barry Bonds
    Jose Canseco, Greg Maddux, Randy Johnson, Ken Griffey, Frank Thomas, Sammy Sosa, Chipper Jones, Mike Piazza
    Pedro Martinez, Mariano Rivera, Derek Jeter, Alex Rodriguez, David Ortiz, Ichiro Suzuki, Albert Pujols, Miguel Cabrera
    Justin Verlander, Clayton Kershaw, Max Scherzer, Buster Posey, Mike Trout, Bryce Harper, Freddie Freeman, Jose Altuve
    Manny Machado, Mookie Betts, Francisco Lindor, Aaron Judge, Shohei Ohtani, Ronald Acuña Jr., Juan Soto, Fernando Tatis
    Vladimir Guerrero, Pete Alonso, Yordan Alvarez, Bobby Witt, Julio Rodriguez, Adley Rutschman, Gunnar Henderson
    Corbin Carroll, Elly De La Cruz, Paul Skenes, Jackson Holliday, Jackson Chourio, Yoshinobu Yamamoto, Roki Sasaki`,
  ),
  ...parseAthletes(
    'basketball',
    `
    George Mikan, Bill Russell, Wilt Chamberlain, Bob Cousy, Jerry West, Oscar Robertson, Elgin Baylor, John Havlicek
    Kareem Abdul-Jabbar, Lew Alcindor, Pete Maravich, Julius Erving, Moses Malone, Larry Bird, Magic Johnson, Isiah Thomas
    Dominique Wilkins, Clyde Drexler, Michael Jordan, Hakeem Olajuwon, Charles Barkley, John Stockton, Karl Malone
    Patrick Ewing, Scottie Pippen, Dennis Rodman, Reggie Miller, David Robinson, Gary Payton, Shawn Kemp, Shaquille O'Neal
    Anfernee Hardaway, Grant Hill, Jason Kidd, Kevin Garnett, Kobe Bryant, Allen Iverson, Ray Allen, Steve Nash, Tim Duncan
    Tracy McGrady, Vince Carter, Dirk Nowitzki, Paul Pierce, Yao Ming, LeBron James, Dwyane Wade, Carmelo Anthony, Chris Paul
    Kevin Durant, Russell Westbrook, Derrick Rose, Stephen Curry, James Harden, Klay Thompson, Kyrie Irving, Kawhi Leonard
    Jimmy Butler, Anthony Davis, Damian Lillard, Giannis Antetokounmpo, Joel Embiid, Nikola Jokic, Devin Booker
    Jaylen Brown, Jayson Tatum, Donovan Mitchell, Luka Doncic, Trae Young, Shai Gilgeous-Alexander, Jalen Brunson
    Zion Williamson, Ja Morant, Anthony Edwards, LaMelo Ball, Tyrese Haliburton, Cade Cunningham, Paolo Banchero
    Chet Holmgren, Victor Wembanyama, Cooper Flagg, Caitlin Clark, Angel Reese, A'ja Wilson, Sabrina Ionescu, Paige Bueckers`,
  ),
  ...parseAthletes(
    'football',
    `
    Red Grange, Bronko Nagurski, Sammy Baugh, Otto Graham, Y.A. Tittle, Frank Gifford, Johnny Unitas, Bart Starr, Jim Brown
    Paul Hornung, Mike Ditka, Gale Sayers, Dick Butkus, Joe Namath, Fran Tarkenton, Terry Bradshaw, Roger Staubach
    Franco Harris, Walter Payton, Tony Dorsett, Earl Campbell, Joe Montana, Lawrence Taylor, Ronnie Lott, Dan Marino
    John Elway, Eric Dickerson, Reggie White, Jerry Rice, Steve Young, Troy Aikman, Barry Sanders, Emmitt Smith, Brett Favre
    Ray Lewis, Peyton Manning, Randy Moss, Kurt Warner, Tom Brady, Drew Brees, LaDainian Tomlinson, Troy Polamalu
    Eli Manning, Ben Roethlisberger, Larry Fitzgerald, Aaron Rodgers, Adrian Peterson, Calvin Johnson, Matthew Stafford
    Rob Gronkowski, J.J. Watt, Russell Wilson, Travis Kelce, Derrick Henry, Dak Prescott, Tyreek Hill, Patrick Mahomes
    Christian McCaffrey, T.J. Watt, Josh Allen, Lamar Jackson, Saquon Barkley, Baker Mayfield, Joe Burrow, Justin Herbert
    Jalen Hurts, Jordan Love, Tua Tagovailoa, Justin Jefferson, CeeDee Lamb, Trevor Lawrence, Ja'Marr Chase, Micah Parsons
    Brock Purdy, C.J. Stroud, Bijan Robinson, Puka Nacua, Caleb Williams, Jayden Daniels, Drake Maye, Bo Nix`,
  ),
  ...parseAthletes(
    'hockey',
    `
    Maurice Richard, Gordie Howe, Jean Beliveau, Terry Sawchuk, Jacques Plante, Tim Horton, Bobby Hull, Stan Mikita
    Phil Esposito, Bobby Orr, Bobby Clarke, Ken Dryden, Guy Lafleur, Marcel Dionne, Mike Bossy, Wayne Gretzky, Mark Messier
    Ray Bourque, Paul Coffey, Jari Kurri, Steve Yzerman, Mario Lemieux, Patrick Roy, Brett Hull, Joe Sakic, Mike Modano
    Jaromir Jagr, Sergei Fedorov, Martin Brodeur, Eric Lindros, Pavel Bure, Nicklas Lidstrom, Dominik Hasek, Teemu Selanne
    Peter Forsberg, Joe Thornton, Pavel Datsyuk, Marc-Andre Fleury, Henrik Lundqvist, Sidney Crosby, Alex Ovechkin
    Alexander Ovechkin, Evgeni Malkin, Carey Price, Patrick Kane, Jonathan Toews, Steven Stamkos, Nathan MacKinnon
    Nikita Kucherov, Leon Draisaitl, David Pastrnak, Connor McDavid, Auston Matthews, Mitch Marner, Cale Makar, Quinn Hughes
    Jack Hughes, Kirill Kaprizov, Cole Caufield, Connor Bedard, Macklin Celebrini`,
  ),
  ...parseAthletes(
    'soccer',
    `
    Pelé, Diego Maradona, Johan Cruyff, Franz Beckenbauer, Eusébio, George Best, Bobby Charlton, Michel Platini, Paolo Maldini
    Roberto Baggio, Zinedine Zidane, Ronaldinho, David Beckham, Thierry Henry, Francesco Totti, Gianluigi Buffon
    Steven Gerrard, Frank Lampard, Wayne Rooney, Andrés Iniesta, Andrea Pirlo, Zlatan Ibrahimovic, Lionel Messi
    Cristiano Ronaldo, Neymar Jr., Luis Suárez, Karim Benzema, Luka Modric, Toni Kroos, Sergio Ramos, Manuel Neuer
    Thomas Müller, Robert Lewandowski, Gareth Bale, Antoine Griezmann, Kevin De Bruyne, Mohamed Salah, Virgil van Dijk
    Harry Kane, Son Heung-min, Bruno Fernandes, Marcus Rashford, Christian Pulisic, Kylian Mbappé, Erling Haaland
    Vinícius Jr., Vini Jr., Rodrygo, Phil Foden, Bukayo Saka, Declan Rice, Martin Odegaard, Jude Bellingham, Jamal Musiala
    Florian Wirtz, Pedri, Gavi, Cole Palmer, Julián Álvarez, Lautaro Martínez, Alphonso Davies, Khvicha Kvaratskhelia
    Lamine Yamal, Endrick, Arda Güler, Ousmane Dembélé, Mia Hamm, Alex Morgan, Megan Rapinoe, Trinity Rodman, Sam Kerr
    Alexia Putellas, Aitana Bonmatí`,
  ),
  ...parseAthletes(
    'other_sport',
    `
    Hulk Hogan, Andre the Giant, Ric Flair, Randy Savage, Bret Hart, Shawn Michaels, Undertaker, Steve Austin, Triple H
    John Cena, Randy Orton, Rey Mysterio, Brock Lesnar, CM Punk, Roman Reigns, Seth Rollins, Cody Rhodes, Becky Lynch
    Charlotte Flair, Rhea Ripley, Alexa Bliss, Bianca Belair, Liv Morgan, Muhammad Ali, Mike Tyson, Joe Louis, Rocky Marciano
    Floyd Mayweather, Manny Pacquiao, Conor McGregor, Jon Jones, Khabib Nurmagomedov, Georges St-Pierre, Anderson Silva
    Ronda Rousey, Amanda Nunes, Israel Adesanya, Islam Makhachev, Alex Pereira, Sean O'Malley, Ilia Topuria, Max Holloway
    Richard Petty, Dale Earnhardt, Jeff Gordon, Jimmie Johnson, Chase Elliott, Kyle Larson, Kyle Busch, Danica Patrick
    Ayrton Senna, Michael Schumacher, Lewis Hamilton, Max Verstappen, Charles Leclerc, Lando Norris, Oscar Piastri
    Fernando Alonso, Sebastian Vettel, George Russell, Carlos Sainz, Tiger Woods, Jack Nicklaus, Arnold Palmer
    Phil Mickelson, Rory McIlroy, Scottie Scheffler, Roger Federer, Rafael Nadal, Novak Djokovic, Carlos Alcaraz
    Jannik Sinner, Serena Williams, Venus Williams, Coco Gauff, Naomi Osaka, Usain Bolt, Michael Phelps, Simone Biles, Tony Hawk`,
  ),
];
