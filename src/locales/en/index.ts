import { activity } from './activity';
import { common } from './common';
import { errors } from './errors';
import { forms } from './forms';
import { recall } from './recall';
import { scanner } from './scanner';
import { session } from './session';
import { setup } from './setup';
import { flows, roles, shell } from './shell';
import { staff } from './staff';

export const en = {
  activity,
  common,
  errors,
  flows,
  forms,
  recall,
  roles,
  scanner,
  session,
  setup,
  shell,
  staff,
};
