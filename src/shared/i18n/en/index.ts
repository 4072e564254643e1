import { agendaItem } from './agendaItem';
import { app } from './app';
import { auth } from './auth';
import { committees } from './committees';
import { common } from './common';
import { documents } from './documents';
import { drafts } from './drafts';
import { errors } from './errors';
import { funnel } from './funnel';
import { leadDetail } from './leadDetail';
import { leads } from './leads';
import { media } from './media';
import { meeting } from './meeting';
import { outbox } from './outbox';
import { recording } from './recording';
import { scoring } from './scoring';
import { settings } from './settings';
import { tasks } from './tasks';
import { today } from './today';
import { visits } from './visits';

export const en = {
  agendaItem,
  app,
  auth,
  committees,
  common,
  documents,
  drafts,
  errors,
  funnel,
  leadDetail,
  leads,
  media,
  meeting,
  outbox,
  recording,
  scoring,
  settings,
  tasks,
  today,
  visits,
};
