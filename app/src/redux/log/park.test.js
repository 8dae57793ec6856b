import { goOnAir, T0 } from '../../../test/onAir';
import { selectMessages } from '../contact/selectors';
import { cqPressed } from '../contact/slice';
import { settingsChanged } from '../settings/slice';
import { selectParkCount } from './park';

const TODAY = Math.floor(T0 / 86_400_000);

test('with my park set, the CQ is CQ POTA and a contact is stamped and counted, until it is cleared', async () => {
  const app = await goOnAir({ settings: { park: 'GB-0001' } });
  app.dispatch(cqPressed());
  await app.untilDecodesOf(1);
  app.hear('G9ZZA K0ZZB EN34');
  await app.untilDecodesOf(3);
  app.hear('G9ZZA K0ZZB R-05');
  await app.untilDecodesOf(5);
  app.expectSent(['CQ POTA G9ZZA IO91', 'K0ZZB G9ZZA -10', 'K0ZZB G9ZZA RR73']);
  expect(app.log()).toMatchObject([{ call: 'K0ZZB', extra: { MY_SIG: 'POTA', MY_SIG_INFO: 'GB-0001' } }]);
  expect([TODAY, TODAY + 1].map(day => selectParkCount(app.state(), day))).toEqual([1, 0]);

  app.dispatch(settingsChanged({ park: '' }));
  expect(app.select(selectMessages).cq).toBe('CQ G9ZZA IO91');
});

test.each([
  ['G9ZZA/P', 'CQ POTA G9ZZA/P IO91'],
  ['EA8/G9ZZA', 'CQ EA8/G9ZZA'],
])('from a park, %s calls %s, which the protocol can carry', async (callsign, cq) => {
  const app = await goOnAir({ settings: { park: 'GB-0001', callsign } });
  app.dispatch(cqPressed());
  await app.untilDecodesOf(0);
  app.expectSent([cq]);
});
