export type {RecognizedText} from './decodeCharacters';
export * from './detectTextBoxes';
export type {ScoredTextBox} from './extractTextBoxes';
export * from './recognizeText';
export * from './TextBox';
export {sampleTextBox, type TextPlane} from './TextPlane';
export * from './loadOcrModels';
