import { SECOND_MS } from '@homeport/shared';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { say, textsOf } from '../../integration/chatting';
import { createScreenWorld, show, tap, type } from '../../integration/screen-harness';
import { paidCircleOf } from '../../integration/shopping';

const world = createScreenWorld();

async function openChat(size = 1) {
  const phones = await world.circleOf(size);
  show(phones[0]);
  await tap('Chat');
  return phones;
}

async function touchMicrophone(event, pageX = 350) {
  fireEvent(await screen.findByLabelText('Record a voice note'), event, { nativeEvent: { pageX } });
}

async function speak(phone) {
  await waitFor(() => expect(phone.app.chat.recorder.store.getState().isRecording).toBe(true));
  world.clock.jump(5 * SECOND_MS);
  await screen.findByText(/^0:(?!00)\d\d \/ 2:00/);
}

it('sends what is typed', async () => {
  await openChat();

  await type('Message', '  Dinner at six ');
  await tap('Send');

  expect(await screen.findByLabelText(/^Sent: Dinner at six,/)).toBeOnTheScreen();
});

it('keeps a message that is too long to send', async () => {
  await openChat();

  await type('Message', 'a'.repeat(4001));
  await tap('Send');

  await screen.findByText('A message can have up to 4000 characters.');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('a'.repeat(4001));
});

it('reacts to a message', async () => {
  const [, ben] = await openChat(2);
  await say(ben, 'Pizza?');

  await tap('Pizza?');
  await tap('React with 👍');

  expect(await screen.findByLabelText('Reactions: 👍 1')).toBeOnTheScreen();
});

it('says that photos come with a subscription', async () => {
  await openChat();

  await tap('Add a photo');

  expect(await screen.findByText('See the subscription')).toBeOnTheScreen();
});

it('sends a voice note when the button is let go', async () => {
  const [ada] = await openChat();

  await touchMicrophone('responderGrant');
  await speak(ada);
  await touchMicrophone('responderRelease');

  expect(await screen.findByLabelText(/^Sent: Voice note/)).toBeOnTheScreen();
});

it('deletes a voice note when the finger slides away', async () => {
  const [ada] = await openChat();
  await touchMicrophone('responderGrant');
  await speak(ada);

  await touchMicrophone('responderMove', 100);
  await screen.findByText('Let go to delete');
  await touchMicrophone('responderRelease', 100);

  await screen.findByLabelText('Message');
  await ada.sync();
  expect(textsOf(ada)).toEqual([]);
});

it('records for a screen reader with nothing held', async () => {
  const [ada] = await openChat();

  await touchMicrophone('accessibilityAction');
  await speak(ada);
  await tap('Send');

  expect(await screen.findByLabelText(/^Sent: Voice note/)).toBeOnTheScreen();
});

it('leads to the settings when the microphone is refused', async () => {
  const [ada] = await openChat();
  ada.ports.microphone.willAllow = false;

  await touchMicrophone('responderGrant');
  await tap('Open settings');

  await waitFor(() => expect(ada.ports.permissions.openedPages).toEqual(['app']));
});

it('leaves the photo sheet under an open picker when the lock covers the app', async () => {
  const [ada] = await paidCircleOf(world, 1);
  await ada.app.lock.setOn(true);
  ada.ports.photoPicker.pick = () => new Promise(() => undefined);
  show(ada);
  await tap('Chat');
  await tap('Add a photo');
  await tap('Take a photo');

  act(() => ada.ports.lifecycle.setVisibility('inactive'));

  expect(screen.getByText('Send a photo', { includeHiddenElements: true })).toBeOnTheScreen();
});
