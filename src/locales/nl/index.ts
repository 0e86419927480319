import type { Translation } from '../translation';
import { activity } from './activity';
import { common } from './common';
import { errors } from './errors';
import { feedback } from './feedback';
import { forms } from './forms';
import { documents, lookup, settings, tasks } from './home';
import { queue } from './queue';
import { recall } from './recall';
import { scanner } from './scanner';
import { session } from './session';
import { setup } from './setup';
import { flows, roles, shell } from './shell';
import { staff } from './staff';
import { review, steps } from './steps';

export const nl: Translation = {
  activity,
  common,
  documents,
  errors,
  feedback,
  flows,
  forms,
  lookup,
  queue,
  recall,
  review,
  roles,
  scanner,
  session,
  settings,
  setup,
  shell,
  staff,
  steps,
  tasks,
};
