// A store adapter takes the local one's place here.
export { localBilling as billing } from './localBilling';
