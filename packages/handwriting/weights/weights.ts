import grouping from './grouping.json';
import layout from './layout.json';
import shapes from './shapes.json';

export const weights = { grouping, shapes, layout };
