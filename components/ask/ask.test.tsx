import { fireEvent, screen } from '@testing-library/react-native';
import { askAnalyst } from '@/lib/contract/analyst';
import { fakeApi, renderScreen, uuid } from '@/tests/support/app';
import { AskScreen } from './ask-screen';

const START = { type: 'start', chatId: uuid(7), turn: 1, analyst: 'model' };

/** A stream that arrives one byte at a time. */
function streamOf(...events: object[]) {
  const bytes = [
    ...Buffer.from(events.map((event) => `data: ${JSON.stringify(event)}\n\n`).join('')),
  ];
  const read = async () =>
    bytes.length > 0 ? { value: Uint8Array.from(bytes.splice(0, 1)) } : { done: true };
  return { ...fakeApi.raw(200, ''), body: { getReader: () => ({ read }) } };
}

async function send(question: string) {
  await renderScreen(AskScreen);
  fireEvent.changeText(await screen.findByLabelText('Question'), question);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
}

test('a reply that stops short is withdrawn, and Try again asks the same chat', async () => {
  fakeApi.serve(askAnalyst, () => streamOf(START, { type: 'delta', text: 'Half a' }));
  await send('How bad?');
  await screen.findByText('Analyst unavailable, try again');
  expect(screen.queryByText('Half a')).toBeNull();

  fakeApi.serve(askAnalyst, () =>
    streamOf(START, { type: 'delta', text: 'Très grave' }, { type: 'done' }),
  );
  fireEvent.press(await screen.findByText('Try again'));
  await screen.findByText('Très grave');
  expect(screen.getAllByText('How bad?')).toHaveLength(1);
  expect(fakeApi.sent(askAnalyst)[1].body).toMatchObject({ chatId: uuid(7), message: 'How bad?' });
});

test.each([
  ['rate_limited', 'Too many questions'],
  ['internal', 'Analyst unavailable, try again'],
] as const)('a question refused as %s stays in the field', async (code, shown) => {
  fakeApi.serve(askAnalyst, () => fakeApi.refuse(code, 'Too many questions'));
  await send('How bad?');
  await screen.findByText(shown);
  expect(screen.getByLabelText('Question').props.value).toBe('How bad?');
});
