import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { createI18n } from '../../redux/settings/i18n';
import { MessageRow } from './MessageRow';

/** As on a phone, the press comes with no blur before it. */
async function typeAndPick(typed) {
  const calls = [];
  await render(
    <I18nextProvider i18n={createI18n()}>
      <MessageRow
        number={6}
        text="CQ K1ABC FN42"
        explain={text => (text.includes('!') ? 'Cannot be sent' : null)}
        onEdit={text => calls.push(text)}
        onPick={() => calls.push('picked')}
      />
    </I18nextProvider>,
  );
  await fireEvent.changeText(screen.getByDisplayValue('CQ K1ABC FN42'), typed);
  await fireEvent.press(screen.getByRole('radio'));
  return calls;
}

test('picking a message that is being edited takes the new text first', async () => {
  expect(await typeAndPick('CQ DX K1ABC FN42')).toEqual(['CQ DX K1ABC FN42', 'picked']);
});

test('a message whose new text cannot be sent is not picked', async () => {
  expect(await typeAndPick('CQ!')).toEqual([]);
  expect(screen.getByText('Cannot be sent')).toBeTruthy();
});
