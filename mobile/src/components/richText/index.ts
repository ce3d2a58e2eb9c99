export { MathLine } from './MathLine';
export { RichText } from './RichText';
