export * from './centering';
export * from './overallGrade';
export * from './report.schema';
