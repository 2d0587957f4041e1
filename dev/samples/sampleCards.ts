// The web preview imports this module, so it must not import Node.js code.

/** The fictional cards in photos/, as `<id>-front.jpg` and `<id>-back.jpg`. */
export const SAMPLE_CARDS = [
  {id: 'baseball', subjectName: 'Mateo Calloway', conditionLabel: 'Pack fresh'},
  {
    id: 'basketball',
    subjectName: 'Darius Whitlock',
    conditionLabel: 'Off-center',
  },
  {
    id: 'fantasy',
    subjectName: 'Cinderwing Phoenix',
    conditionLabel: 'Edge wear',
  },
  {id: 'soccer', subjectName: 'Renata Valcourt', conditionLabel: 'Worn corner'},
  {id: 'hockey', subjectName: 'Anders Thornby', conditionLabel: 'Creased'},
] as const;

export type SampleCard = (typeof SAMPLE_CARDS)[number];
export type SampleCardId = SampleCard['id'];
