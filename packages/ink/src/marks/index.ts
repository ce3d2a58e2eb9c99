export * from './placeMarks';
