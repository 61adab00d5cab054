import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Modal, ScrollView, View } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { FormField } from '../FormField';
import { Sheet } from '../Sheet';
import { SheetProvider } from '../sheet/SheetProvider';
import '@/locales/setUpTranslations';

jest.useFakeTimers();

function renderSheet(sheet: ReactElement) {
  return render(sheet, { wrapper: SheetProvider });
}

function finishAnimations() {
  return act(() => jest.advanceTimersByTimeAsync(1000));
}

async function dragSheet(translationY: number) {
  fireGestureHandler(getByGestureTestId('sheet-drag'), [
    { translationY: 0 },
    { translationY },
    { state: State.END, translationY, velocityY: 0 },
  ]);
  await finishAnimations();
}

function NoteSheet() {
  const { control } = useForm({ defaultValues: { note: '' } });
  return (
    <Sheet title="Report" onClose={jest.fn()}>
      <FormField control={control} name="note" label="Note" />
    </Sheet>
  );
}

test('a sheet that replaces another reuses its Modal', () => {
  renderSheet(<Sheet key="menu" title="Menu" onClose={jest.fn()} />);
  const modal = screen.UNSAFE_getByType(Modal).instance;

  screen.rerender(<Sheet key="report" title="Report" onClose={jest.fn()} />);

  expect(screen.getByRole('heading')).toHaveTextContent('Report');
  expect(screen.UNSAFE_getByType(Modal).instance).toBe(modal);
});

test('a closed sheet stays until its exit animation ends', async () => {
  renderSheet(<Sheet title="Menu" onClose={jest.fn()} />);
  await finishAnimations();

  screen.rerender(<></>);
  expect(screen.getByText('Menu')).toBeTruthy();

  await finishAnimations();
  expect(screen.queryByText('Menu')).toBeNull();
});

test.each([
  [40, 0],
  [160, 1],
])('a drag of %i points closes the sheet %i times', async (distance, expectedCount) => {
  const onClose = jest.fn();
  renderSheet(<Sheet title="Menu" onClose={onClose} />);

  await dragSheet(distance);

  expect(onClose).toHaveBeenCalledTimes(expectedCount);
});

test('dragging a sheet with changes asks before discarding them', async () => {
  const onClose = jest.fn();
  renderSheet(<Sheet title="Report" hasChanges onClose={onClose} />);

  await dragSheet(160);

  expect(screen.getByText('Discard changes?')).toBeTruthy();
  expect(onClose).not.toHaveBeenCalled();
});

test('the focused field is scrolled into the space above the keyboard', () => {
  jest
    .spyOn(View.prototype, 'measureLayout')
    .mockImplementation((_parent, onMeasured) => onMeasured(0, 400, 350, 120));
  renderSheet(<NoteSheet />);
  const scrollView = screen.UNSAFE_getByType(ScrollView);

  fireEvent(screen.getByLabelText('Note'), 'focus');
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 300 } } });

  expect(scrollView.instance.scrollTo).toHaveBeenLastCalledWith({ y: 236, animated: false });
});
