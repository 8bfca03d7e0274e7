import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { Platform } from 'react-native';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { inviteSchema } from '#domain/schemas/members.js';

import { Button } from '@/components/Button';
import { DateField } from '@/components/fields/DateField';
import { SelectField } from '@/components/fields/SelectField';
import { TextField } from '@/components/fields/TextField';
import { KitProvider } from '@/components/KitProvider';
import { PersonName } from '@/components/PersonName';
import { ProgressRing } from '@/components/progress/ProgressRing';
import { Sheet } from '@/components/Sheet';
import { schemaResolver, showFieldErrors } from '@/i18n/validation';
import { confirm } from '@/utils/confirm';
import { showToast } from '@/utils/toast';

import { fill, press } from './support/app';

const show = (element) => render(element, { wrapper: KitProvider });

test('a button needs a label, and takes no press while busy', async () => {
  expect(() => Button({})).toThrow('Button needs a label');
  const onPress = jest.fn();
  show(<Button label="Send" busy onPress={onPress} />);
  await press('Send');
  expect(onPress).not.toHaveBeenCalled();
  screen.rerender(<Button label="Send" onPress={onPress} />);
  await press('Send');
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a bound field shows the problems of its schema and of the server, and keeps what was typed', async () => {
  const sent = jest.fn();
  function Form() {
    const form = useForm({ resolver: schemaResolver(inviteSchema) });
    const send = (values) => {
      sent(values);
      showFieldErrors(form, { fields: { email: 'Already invited.' } });
    };
    return (
      <>
        <TextField control={form.control} name="email" label="Address" />
        <Button label="Send" onPress={form.handleSubmit(send)} />
      </>
    );
  }
  show(<Form />);
  await fill('Address', 'noor@');
  await press('Send');
  await screen.findByText('Enter an e-mail address, such as name@example.com.');
  expect(sent).not.toHaveBeenCalled();

  await fill('Address', 'Noor@Example.test');
  await press('Send');
  await screen.findByText('Already invited.');
  expect(sent).toHaveBeenCalledWith(expect.objectContaining({ email: 'noor@example.test' }));
  expect(screen.getByLabelText('Address')).toHaveDisplayValue('Noor@Example.test');
});

test('a long select is searched without regard to case or accents', async () => {
  const names = ['Łódź', ...Array.from({ length: 30 }, (_name, index) => `Town ${index}`)];
  const onChange = jest.fn();
  show(
    <SelectField
      label="Town"
      options={names.map((name) => ({ value: name, label: name }))}
      onChange={onChange}
    />,
  );
  await press('Town: Choose');
  await fill('Search', 'LODZ');
  expect(screen.getAllByRole('radio')).toHaveLength(1);
  await press('Łódź', 'radio');
  expect(onChange).toHaveBeenCalledWith('Łódź');
});

test("the system's picker gives an instant in UTC", async () => {
  const picked = new Date('2027-03-28T07:30:00Z');
  const onChange = jest.fn();
  const open = jest
    .spyOn(DateTimePickerAndroid, 'open')
    .mockImplementation(({ onValueChange }) => onValueChange({}, picked));
  show(<DateField mode="instant" label="Due" value="2027-01-01T10:00:00Z" onChange={onChange} />);
  if (Platform.OS === 'ios') fireEvent(screen.getByLabelText('Due'), 'valueChange', {}, picked);
  else await press('Due');
  expect(open.mock.calls.map(([{ mode }]) => mode)).toEqual(Platform.OS === 'ios' ? [] : ['date', 'time']);
  expect(onChange).toHaveBeenCalledWith('2027-03-28T07:30:00.000Z');
});

test('toasts and questions show once, also over a sheet', async () => {
  show(<Sheet visible title="Sheet" onClose={() => {}} />);
  const retry = jest.fn();
  act(() => showToast({ message: 'Not sent.', action: { label: 'Try again', onPress: retry } }));
  await press('Try again');
  expect(retry).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Not sent.')).toBeNull();

  let answer;
  act(() => void (answer = confirm({ title: 'Sure?' })));
  await press('Confirm');
  expect(await answer).toBe(true);
});

test('someone who left has no name, and a partner is marked', () => {
  show(<PersonName person={{ displayName: null, former: true, external: true }} />);
  expect(screen.getByText('Former member')).toBeOnTheScreen();
  expect(screen.getByText('External')).toBeOnTheScreen();
});

test('progress says 100% only when nothing is outstanding', () => {
  show(<ProgressRing label="Done" value={399} total={400} />);
  expect(screen.getByText('99%')).toBeOnTheScreen();
});
