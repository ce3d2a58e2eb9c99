import { buildServerBundle } from './buildServer';
import { buildWeb } from './buildWeb';

await Promise.all([buildServerBundle(), buildWeb()]);
