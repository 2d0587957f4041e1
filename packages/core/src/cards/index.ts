export * from './card.schema';
export * from './folder.schema';
export * from './image.schema';
