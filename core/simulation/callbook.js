/** A prefix and a locator in its country. */
const PLACES = `K0 EN34, W1 FN42, N4 EM73, W6 CM97, K7 CN87, VE3 FN03, VE7 CN89, KL7 BP51, KH6 BL11, XE1 EK09, KP4 FK68,
  PY2 GG66, LU1 GF05, CE3 FF46, HK3 FJ24, G9 IO91, GM9 IO85, EI9 IO63, F9 JN18, DL9 JO62, DK0 JN58, PA9 JO22, ON9 JO20,
  HB9 JN47, OE9 JN47, IK0 JN61, EA4 IN80, EA8 IL18, CT1 IM58, SP9 KO00, OK9 JO70, HA9 KN08, SV1 KM17, SM5 JO89, LA9 JO59,
  OH2 KP20, TF3 HP94, UR9 KO50, TA2 KM69, ZS6 KG33, CN8 IM63, JA0 PM97, JA1 PM95, HL1 PM37, BG7 OL62, VU2 MK82, YB0 OI33,
  VK2 QF56, VK6 OF78, ZL1 RF73`
  .split(',')
  .map(place => place.trim().split(' '));

/**
 * Every suffix is ZZ and a letter, so that nobody takes these for real stations. ZZA is left for the user's demo call.
 * @param {import('./random.js').Random} random @param {(call: string) => boolean} isTaken
 * @returns {{myCall: string, myGrid: string}}
 */
export function inventStation(random, isTaken) {
  const [prefix, myGrid] = random.pick(PLACES);
  const myCall = `${prefix}ZZ${random.pick('BCDEFGHIJKLMNOPQRSTUVWXY')}`;
  return isTaken(myCall) ? inventStation(random, isTaken) : { myCall, myGrid };
}
