import { common } from './common';
import { errors } from './errors';
import { scanner } from './scanner';
import { flows, roles, shell } from './shell';

export const en = { common, errors, flows, roles, scanner, shell };
