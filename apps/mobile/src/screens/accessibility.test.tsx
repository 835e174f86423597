import { SECOND_MS } from '@homeport/shared';
import { isHiddenFromAccessibility, screen, waitFor, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { sendSos } from '../integration/alerts';
import { createScreenWorld, show, tap } from '../integration/screen-harness';

const world = createScreenWorld();
const spoken = AccessibilityInfo.announceForAccessibility;

const WALK = [
  ['Family', 'Rename this circle', 'Close', 'Family', 'Join with invite', 'Back'],
  ['Invite someone', 'Not now', /^Ben on the map/, 'Close'],
  ['Requests', 'On my way', 'Choose on the map', 'Back', 'Back'],
  ['Ben', 'Find', 'Back', 'Help near them', 'Back', 'Today', 'Close', 'Driving report', 'Back'],
  ['Mark phone lost', 'Cancel', 'Back', 'View', 'Back'],
  ['Pick me up', 'Ask for a pickup', 'Cancel', 'Keep it', 'Back', 'SOS', 'Back'],
  ['Chat', 'Hello', 'Close', 'Add a photo', 'Not now', 'Places', 'Add home', 'Back', 'Safety'],
  ['Settings', 'Ada', 'Back', 'Pause sharing', 'Close', 'Sharing status', 'Back'],
  ['Members', 'Back', 'Subscription', 'Back', 'Color and map', 'Back', 'Appearance', 'Back'],
  ['Transfer to new phone', 'Show code', 'Cancel', 'Privacy', 'Back'],
  ['Members', 'Leave circle', 'Leave', 'Restore from old phone', 'Back', 'Get started'],
].flat();

function isControl({ type, props }) {
  const handler = props.onClick ?? props.onPress ?? props.onAccessibilityAction;
  return typeof type === 'string' && (type === 'TextInput' || handler !== undefined);
}

function controlsOnScreen() {
  const controls = screen.UNSAFE_root.findAll(isControl);
  return controls
    .filter((control) => !isHiddenFromAccessibility(control))
    .map((control) => {
      const { type, props } = control;
      const [text] = within(control).queryAllByText(/\S/);
      return {
        role: type === 'TextInput' ? 'textbox' : (props.role ?? props.accessibilityRole),
        name: props['aria-label'] ?? props.accessibilityLabel ?? text?.children.join(''),
      };
    });
}

it('leaves no control on a walk through the screens undescribed', async () => {
  const [ada, ben] = await world.circleOf(2);
  ben.app.chat.react(ben.circle.id, ben.app.chat.sendText(ben.circle.id, 'Hello'), '❤️');
  await sendSos(ben);
  show(ada);

  const controls = [];
  for (const step of WALK) {
    await tap(step);
    controls.push(...controlsOnScreen().map((control) => ({ ...control, after: step })));
  }

  expect(controls.length).toBeGreaterThan(WALK.length);
  expect(controls.filter(({ role, name }) => !role || !name)).toEqual([]);
});

it("speaks someone's SOS on whichever screen is open", async () => {
  const [ada, , cleo] = await world.circleOf(3);
  show(ada);
  await tap('Places');

  await sendSos(cleo);

  await waitFor(() => expect(spoken).toHaveBeenCalledWith('Cleo sent an SOS'));
});

it('speaks the time left to answer a crash prompt', async () => {
  const [ada] = await world.circleOf(1);
  ada.app.safety.crashPrompt.open();
  show(ada);

  world.clock.jump(15 * SECOND_MS);

  await waitFor(() => expect(spoken).toHaveBeenCalledWith(expect.stringMatching(/seconds left$/)));
});
