export * from './placeMarks';
export { numberPaths } from './digits';
