import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { createI18n } from '../redux/settings/i18n';
import { HaltContext } from './HaltButton';
import { Select } from './Select';

const OPTIONS = ['20m', '17m', '15m'].map(band => ({ value: band, label: band }));

async function turnWheel(halt = null) {
  const onChange = jest.fn();
  await render(
    <I18nextProvider i18n={createI18n()}>
      <HaltContext value={halt}>
        <Select label="Band" value="20m" options={OPTIONS} onChange={onChange} />
      </HaltContext>
    </I18nextProvider>,
  );
  await fireEvent.press(screen.getByRole('button', { name: 'Band: 20m' }));
  await fireEvent(screen.getByTestId('ios_picker'), 'valueChange', '17m', 1);
  await fireEvent(screen.getByTestId('ios_picker'), 'valueChange', '15m', 2);
  return onChange;
}

test("the rows that iOS's wheel rests on are not chosen, and Done chooses the last", async () => {
  const onChange = await turnWheel();
  expect(onChange).not.toHaveBeenCalled();
  await fireEvent.press(screen.getByText('Done'));
  expect(onChange.mock.calls).toEqual([['15m']]);
});

test('a tap beside the wheel chooses nothing', async () => {
  const onChange = await turnWheel();
  await fireEvent.press(screen.getByTestId('ios_modal_top'));
  expect(onChange).not.toHaveBeenCalled();
});

test('Halt TX stays one tap away while the wheel is open', async () => {
  const halt = jest.fn();
  await turnWheel(halt);
  await fireEvent.press(screen.getByRole('button', { name: 'Halt TX' }));
  expect(halt).toHaveBeenCalledTimes(1);
});
