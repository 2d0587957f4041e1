import {expect, test} from 'vitest';
import {parseImportFile} from './parseImportFile';

// The rows are invented. Each header row has the shape of that app's export.
const FORMATS = {
  'Dragon Shield': [
    `"sep=,"
Folder Name,Quantity,Trade Quantity,Card Name,Set Code,Set Name,Card Number,Condition,Printing,Language,Price Bought,Date Bought,LOW
Reds,3,1,"Orla, Ember Sage",EMB,Emberfall,12s,NearMint,Foil,German,0.25,2022-01-29,9.99`,
    {
      folderName: 'Reds',
      quantity: 3,
      subjectName: 'Orla, Ember Sage',
      setName: 'Emberfall',
      cardNumber: '12s',
      variant: 'Foil',
      purchasePrice: 0.25,
      savedAt: '2022-01-29T12:00:00.000Z',
      notes: 'Condition: Near mint',
    },
  ],
  ManaBox: [
    `Binder Name,Name,Set name,Collector number,Foil,Quantity,ManaBox ID,Purchase price,Altered,Language,Purchase price currency
Reds,Ash Drake,Emberfall,7,normal,2,1,4.5,false,de,EUR`,
    {
      category: 'mtg',
      variant: null,
      language: 'German',
      purchasePrice: null,
      notes: 'Paid: 4.50 EUR',
    },
  ],
  Deckbox: [
    `Count,Tradelist Count,Name,Edition,Edition Code,Foil,Signed,My Price,Cost,Price
2,0,Ash Drake,Emberfall,emb,foil,signed,$0.00,{1}{R},$5.48`,
    {
      category: 'mtg',
      quantity: 2,
      setName: 'Emberfall',
      variant: 'Foil, signed',
      purchasePrice: null,
    },
  ],
  TCGplayer: [
    `TCGplayer Id,Product Line,Set Name,Product Name,Title,Number,Condition,TCG Market Price,Total Quantity,Add to Quantity
9,YuGiOh,Iron Tides,Reef Knight,,IRT-EN004,Near Mint,1.10,,4`,
    {
      category: 'yugioh',
      subjectName: 'Reef Knight',
      cardNumber: 'IRT-EN004',
      quantity: 4,
    },
  ],
  Collectr: [
    `Portfolio Name,Category,Set,Product Name,Card Number,Variance,Grade,Average Cost Paid,Quantity,Market Price (As of 2026-03-15),Date Added,Notes
Main,Pokemon,Sky Ridge,Voltmouse,004/102,Holofoil,BGS 10.0 Pristine,"1,250.0000",1,9.00,2026-03-01,Gift`,
    {
      category: 'pokemon',
      folderName: 'Main',
      cardNumber: '004/102',
      slab: {company: 'BGS', grade: 10},
      purchasePrice: 1250,
      notes: 'Gift',
    },
  ],
  PSA: [
    `Item Status,Item,Cert Number,Grade Issuer,Grade,Autograph Grade,Year,Set,Card Number,Subject,Variety,Serial,Category,My Cost,PSA Estimate,Date Acquired,My Notes
Active,1999 POKEMON GAME 4 VOLTMOUSE,00123456,PSA,9,-,1999,POKEMON GAME,4,VOLTMOUSE,-,-,TCG Cards,-,80,03/04/2024,-`,
    {
      category: 'pokemon',
      subjectName: 'VOLTMOUSE',
      variant: null,
      serialNumber: null,
      purchasePrice: null,
      notes: '',
      savedAt: '2024-03-04T12:00:00.000Z',
      slab: {company: 'PSA', grade: 9, certificateNumber: '00123456'},
    },
  ],
  Archidekt: [
    `Quantity,Name,Finish,Condition,Language,Edition Name,Edition Code,Multiverse Id,Collector Number
1,Ash Drake,Etched,NM,JP,Emberfall,emb,5,7`,
    {
      category: 'mtg',
      setName: 'Emberfall',
      variant: 'Etched',
      language: 'Japanese',
      notes: 'Condition: NM',
    },
  ],
  Deckstats: [
    `amount,card_name,is_foil,is_pinned,is_signed,set_id,set_code,collector_number,comment
4,Ash Drake,1,1,,231,EMB,7,trade`,
    {
      quantity: 4,
      variant: 'Foil',
      setName: 'EMB',
      cardNumber: '7',
      notes: 'trade',
    },
  ],
  Cardmarket: [
    `idArticle;English Name;Local Name;Exp.;Exp. Name;Price;Language;Foil?;Amount
1;Ash Drake;Aschedrache;EMB;Emberfall;0,50;3;X;2`,
    {
      subjectName: 'Ash Drake',
      setName: 'Emberfall',
      language: 'German',
      variant: 'Foil',
      quantity: 2,
      purchasePrice: null,
    },
  ],
  TopDecked: [
    `QUANTITY,NAME,SETCODE,SETNAME,FINISH,PRICE,ACQUIRED DATE,ACQUIRED PRICE,LANG
1,Ash Drake,emb,Emberfall,nonfoil,3,Sat Jan 01 2022,2.5,en`,
    {variant: null, purchasePrice: 2.5, savedAt: '2022-01-01T12:00:00.000Z'},
  ],
  MTGO: [
    `Card Name,Quantity,ID #,Set,Collector #,Premium,Sideboarded
Ash Drake,1,555,EMB,7/280,Yes,No`,
    {category: 'mtg', cardNumber: '7/280', variant: 'Foil'},
  ],
  CollX: [
    `category,number,name,team,year,brand,set,flags,condition,market_value,purchase_price
Hockey,18,Anders Thornby,Wolves,1979-80,Apex,Ice Stars,RC,SGC 8.5,90,40`,
    {
      category: 'hockey',
      year: 1979,
      manufacturer: 'Apex',
      slab: {company: 'SGC', grade: 8.5},
      purchasePrice: 40,
      notes: 'Team: Wolves',
    },
  ],
  PriceCharting: [
    `id,product-name,console-name,price-in-pennies,include-string,cost-basis-in-pennies,quantity
5,Mateo Calloway [Gold] #12,Baseball Cards 1989 Apex,900,Ungraded,1250,1`,
    {
      category: 'baseball',
      subjectName: 'Mateo Calloway',
      variant: 'Gold',
      cardNumber: '12',
      purchasePrice: 12.5,
      notes: '',
    },
  ],
  'a typed spreadsheet': [
    `Yr,Company,Card,Player,Sport,PSA Grade,Rookie?,How many,Paid ($)
1986,Apex,#57,Darius Whitlock,NBA,8,yes,x2,"$1,200"`,
    {
      category: 'basketball',
      manufacturer: 'Apex',
      cardNumber: '57',
      slab: {company: 'PSA', grade: 8},
      variant: 'Rookie',
      quantity: 2,
      purchasePrice: 1200,
    },
  ],
};

test.each(Object.entries(FORMATS))(
  'reads the columns of %s',
  async (_appName, [csv, expectedFields]) => {
    const {rows, rejectedRows} = await parseImportFile(Buffer.from(csv));
    expect(rejectedRows).toEqual([]);
    expect(
      rows.map(({card, folderName}) => ({...card, folderName})),
    ).toMatchObject([expectedFields]);
  },
);
