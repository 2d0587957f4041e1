export type {RecognizedText} from './decodeCharacters';
export * from './detectTextBoxes';
export * from './recognizeText';
export * from './TextBox';
export {sampleTextBox, type TextPlane} from './TextPlane';
export {loadOcrModels} from './ocrModels';
export * from './findTextRows';
