import {parseList} from './parseFacts';

/** Words that sports cards print in headings and that are almost never part of an athlete's name. */
export const NON_NAME_WORDS = parseList(`
  the, of, and, for, in, on, at, to, by, is, was, his, her, with, from, this, that, has, have, are, as, an, it, not, all, you, your
  rookie, rookies, rated, prospect, prospects, draft, drafts, drafted, pick, picks, star, stars, allstar, superstar, future, team
  league, leader, leaders, record, records, breaker, highlights, checklist, series, edition, season, seasons, career, totals
  year, years, game, games, used, worn, jersey, jerseys, patch, patches, relic, material, materials, memorabilia, autograph
  autographs, auto, signature, signatures, ink, certified, authentic, issue, card, cards, trading, collection, collectors, club
  official, licensed, product, company, inc, rights, reserved, printed, congratulations, major, minor, national, american
  world, champion, champions, championship, classic, classics, legend, legends, legendary, hall, fame, award, winner, mvp
  height, weight, born, home, college, university, state, school, acquired, bats, throws, shoots, position, stats, statistics
  batting, pitching, fielding, complete, professional, pro, first, second, third, base, baseman, left, right, wing, center, centre
  pitcher, catcher, outfield, outfielder, infield, infielder, shortstop, manager, coach, designated, hitter, guard, forward
  quarterback, running, back, wide, receiver, tight, end, linebacker, cornerback, safety, tackle, defensive, offensive, kicker
  defense, defence, defenseman, goalie, goaltender, goalkeeper, midfielder, defender, striker, captain, driver, player, players
  baseball, basketball, football, hockey, soccer, mlb, nba, nfl, nhl, wnba, wwe, ufc, uefa, fifa, ncaa, usa, rc, fc, cf
  gold, silver, bronze, platinum, diamond, metal, metallic, chrome, refractor, superfractor, holo, foil, parallel, insert, premier
  premium, special, super, ultra, elite, hot, top, best, great, greats, greatest, most, new, power, action, debut, freshman
  ticket, level, field, court, stadium, city, united, sports, sporting, news, report, analysis, moments, heroes, icons, masters
  nike, adidas, reebok, rawlings, spalding, riddell, ccm, emirates, www, com
`);

/** Position abbreviations that follow or precede a name on the same line. */
export const POSITION_ABBREVIATIONS = parseList(`
  P, C, SP, RP, RHP, LHP, SS, OF, LF, RF, DH, IF, IB, QB, RB, WR, TE, LB, CB, DB, DE, DT, FB, HB, OT, OG, DL, OL, FS, K, S
  G, F, PG, SG, SF, PF, LW, RW, D, GK, MF, FW, DF, MID, DEF, FWD, MGR, TM, R
`);

export const GIVEN_NAMES = parseList(`
  Aaron, Abby, Adam, Adrian, Aidan, Al, Alan, Albert, Alberto, Alec, Alejandro, Alessandro, Alex, Alexa, Alexander, Alexandre
  Alexei, Alexis, Alfonso, Alfredo, Allan, Allen, Alonzo, Alvaro, Alvin, Alyssa, Amanda, Amari, Anders, Andre, Andrea, Andreas
  Andrei, Andres, Andrew, Andy, Angel, Anna, Anthony, Antoine, Anton, Antonio, Archie, Armando, Arnold, Art, Artem, Arthur
  Ashley, Austin, Barry, Bart, Becky, Ben, Benjamin, Benny, Bernard, Bernie, Bert, Bill, Billy, Blake, Bo, Bob, Bobby, Brad
  Braden, Bradley, Brady, Brandon, Brayden, Brendan, Brent, Bret, Brett, Brian, Brock, Brooks, Bruce, Bruno, Bryan, Bryant
  Bryce, Bryson, Bubba, Buck, Bud, Buddy, Butch, Byron, Cade, Cal, Caleb, Calvin, Cam, Cameron, Carl, Carlos, Carlton, Carson
  Carter, Casey, Cecil, Cedric, Cesar, Chad, Chandler, Charles, Charley, Charlie, Charlotte, Chase, Chet, Chris, Christian
  Christopher, Chuck, Clarence, Clark, Claude, Clay, Clayton, Cliff, Clint, Clyde, Cody, Colby, Cole, Colin, Collin, Colt
  Colton, Connor, Conor, Cooper, Corbin, Corey, Cory, Craig, Cristian, Curt, Curtis, Dale, Dalton, Damian, Damon, Dan, Dana
  Daniel, Danny, Dante, Darius, Darnell, Darrell, Darren, Darryl, Daryl, Dave, David, Dean, DeAndre, Denis, Dennis, Denny, Derek
  Derrick, Desmond, Devin, Devon, Dexter, Dick, Diego, Dillon, Dion, Dmitri, Dominic, Dominik, Don, Donald, Donnie, Donovan, Doug
  Drake, Drew, Duane, Duke, Duncan, Dustin, Dusty, Dwayne, Dwight, Dylan, Earl, Ed, Eddie, Edgar, Eduardo, Edward, Edwin, Eli
  Elias, Elijah, Elmer, Elvis, Emil, Emily, Emma, Emmanuel, Enrique, Eric, Erik, Ernie, Ethan, Eugene, Evan, Evgeni, Fabian
  Federico, Felipe, Felix, Fernando, Filip, Floyd, Francisco, Frank, Frankie, Fred, Freddie, Freddy, Gabe, Gabriel, Garrett
  Garry, Gary, Gavin, Gene, Geoff, George, Gerald, Gerry, Gil, Gilbert, Giovanni, Glen, Glenn, Gord, Gordie, Gordon, Graham
  Grant, Greg, Gregg, Gregory, Gus, Gustavo, Guy, Hal, Hank, Harold, Harrison, Harry, Harvey, Hayden, Hector, Henrik, Henry
  Herb, Herman, Howard, Howie, Hugh, Hugo, Hunter, Ian, Igor, Ilya, Isaac, Isaiah, Ivan, Jack, Jackie, Jackson, Jacob, Jacques
  Jaden, Jaime, Jake, Jakob, Jakub, Jalen, Jamal, James, Jamie, Jan, Jared, Jarrett, Jason, Javier, Jay, Jayden, Jaylen, Jayson
  Jean, Jeff, Jeffrey, Jeremiah, Jeremy, Jermaine, Jerome, Jerry, Jesper, Jesse, Jessica, Jesus, Jim, Jimmie, Jimmy, Joao, Jody
  Joe, Joel, Joey, Johan, John, Johnny, Jon, Jonas, Jonathan, Jordan, Jorge, Jose, Joseph, Josh, Joshua, Juan, Julian, Julio
  Julius, Junior, Justin, Kai, Karl, Keith, Kelly, Kelsey, Kelvin, Ken, Kendall, Kenneth, Kenny, Kent, Kerry, Kevin, Kirby, Kirk
  Kris, Kurt, Kyle, Lamar, Lance, Landon, Lane, Larry, Lauren, Lawrence, Lee, Len, Lenny, Leo, Leon, Leonard, Leroy, Lewis
  Liam, Lisa, Lloyd, Logan, Lonnie, Lorenzo, Lou, Louis, Luc, Luca, Lucas, Luis, Lukas, Luke, Malcolm, Malik, Manny, Manuel
  Marc, Marcel, Marcelo, Marco, Marcos, Marcus, Maria, Mario, Mark, Markus, Marlon, Marquis, Marshall, Martin, Marty, Marv
  Marvin, Mason, Mateo, Mathieu, Mats, Matt, Matteo, Matthew, Mattias, Maurice, Max, Megan, Mel, Melvin, Micah, Michael, Michel
  Mickey, Miguel, Mikael, Mike, Mikko, Miles, Milt, Mitch, Mitchell, Mohamed, Morgan, Moses, Myles, Nate, Nathan, Neal, Neil
  Nelson, Nicholas, Nick, Nico, Nicolas, Nikita, Niklas, Nikola, Noah, Nolan, Norm, Oliver, Omar, Orlando, Oscar, Otis, Otto
  Owen, Ozzie, Pablo, Parker, Pat, Patrick, Patrik, Paul, Paulo, Pavel, Pedro, Pete, Peter, Petr, Phil, Philip, Phillip, Pierre
  Preston, Quentin, Quincy, Quinn, Rafael, Ralph, Ramon, Randall, Randy, Rasmus, Raul, Ray, Raymond, Reggie, Rene, Rex, Ricardo
  Rich, Richard, Richie, Rick, Rickey, Ricky, Riley, Rob, Robbie, Robert, Roberto, Robin, Rocky, Rod, Rodney, Rodrigo, Roger
  Roland, Roman, Ron, Ronald, Ronnie, Ross, Roy, Royce, Ruben, Rudy, Russ, Russell, Rusty, Ryan, Sal, Sam, Sammy, Samuel, Sandy
  Santiago, Sarah, Scott, Scottie, Sean, Sebastian, Sergei, Sergio, Seth, Shane, Shannon, Shaun, Shawn, Sid, Simon, Sonny
  Sophia, Spencer, Stan, Stanley, Stefan, Stephane, Stephen, Sterling, Steve, Steven, Tanner, Taylor, Ted, Teddy, Terrance
  Terrell, Terry, Theo, Thiago, Thomas, Tim, Timo, Toby, Todd, Tom, Tomas, Tommy, Tony, Tracy, Travis, Trent, Trevor, Trey
  Tristan, Troy, Ty, Tyler, Tyrone, Tyson, Vern, Vernon, Vic, Victor, Viktor, Vince, Vincent, Vladimir, Wade, Walker, Wally
  Walt, Walter, Warren, Wayne, Wendell, Wes, Wesley, Will, William, Willie, Willy, Wilson, Wyatt, Xavier, Zac, Zach, Zack
`);
