export * from './import.schema';
export * from './spreadsheetCells';
