export const ROUTES = /** @type {const} */ ({
  firstStart: 'FirstStart',
  tabs: 'Tabs',
  station: 'Station',
  transmit: 'Transmit',
  log: 'Log',
  cluster: 'Cluster',
  setup: 'Setup',
  settings: 'Settings',
  qso: 'Qso',
});

/**
 * @typedef {'Station' | 'Transmit' | 'Log' | 'Cluster' | 'Setup'} TabName
 * @typedef {Record<TabName | 'FirstStart' | 'Settings', undefined> & { Tabs: { screen: TabName } | undefined, Qso: { id?: string } | undefined }} RouteParams
 */

/**
 * @template {keyof RouteParams} Name
 * @typedef {import('@react-navigation/stack').StackScreenProps<RouteParams, Name>} ScreenProps
 */
