import { common } from './common';
import { errors } from './errors';
import { forms } from './forms';
import { scanner } from './scanner';
import { session } from './session';
import { flows, roles, shell } from './shell';

export const en = {
  common,
  errors,
  flows,
  forms,
  roles,
  scanner,
  session,
  shell,
};
