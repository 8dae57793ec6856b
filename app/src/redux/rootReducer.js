import { combineReducers } from '@reduxjs/toolkit';
import activity from './activity/slice';
import clock from './clock/slice';
import cluster from './cluster/slice';
import connection from './connection/slice';
import contact from './contact/slice';
import decodes from './decodes/slice';
import log from './log/slice';
import logger from './logger/slice';
import modem from './modem/slice';
import place from './place/slice';
import ptt from './ptt/slice';
import receiver from './receiver/slice';
import relay from './relay/slice';
import reporter from './reporter/slice';
import rig from './rig/slice';
import settings, { dataCleared } from './settings/slice';
import transmit from './transmit/slice';
import voice from './voice/slice';

const reduceDomains = combineReducers({
  activity,
  clock,
  cluster,
  connection,
  contact,
  decodes,
  log,
  logger,
  modem,
  place,
  ptt,
  receiver,
  relay,
  reporter,
  rig,
  settings,
  transmit,
  voice,
});

/** @typedef {ReturnType<typeof reduceDomains>} RootState */

/** What is not the operator's data. Without its PTT and its CAT, a radio that is still keyed would stay so. @param {RootState} state */
const deviceStateOf = ({ connection, ptt, rig }) => ({ connection, ptt, rig });

/** Clearing all data starts every other domain afresh. @type {typeof reduceDomains} */
export const rootReducer = (state, action) =>
  reduceDomains(state && dataCleared.match(action) ? deviceStateOf(/** @type {RootState} */ (state)) : state, action);
