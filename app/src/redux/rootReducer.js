import { combineReducers } from '@reduxjs/toolkit';
import clock from './clock/slice';
import cluster from './cluster/slice';
import connection from './connection/slice';
import contact from './contact/slice';
import decodes from './decodes/slice';
import log from './log/slice';
import relay from './relay/slice';
import reporter from './reporter/slice';
import rig from './rig/slice';
import settings, { dataCleared } from './settings/slice';
import transmit from './transmit/slice';
import tuning from './tuning/slice';
import voice from './voice/slice';

const reduceDomains = combineReducers({
  clock,
  cluster,
  connection,
  contact,
  decodes,
  log,
  relay,
  reporter,
  rig,
  settings,
  transmit,
  tuning,
  voice,
});

/** @typedef {ReturnType<typeof reduceDomains>} RootState */

/** Clearing all data starts every domain afresh. @type {typeof reduceDomains} */
export const rootReducer = (state, action) => reduceDomains(dataCleared.match(action) ? undefined : state, action);
