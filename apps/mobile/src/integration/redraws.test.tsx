import { screen, waitFor } from '@testing-library/react-native';
import { MapScreen } from '../screens/map/MapScreen';
import { OFFICE, PARK, SCHOOL, syncAll } from './family';
import { createScreenWorld, show } from './screen-harness';

const world = createScreenWorld();

/** Gives a function that lists the map screen's parts that a redraw has handed new props since. */
function watchRedraws() {
  // An animated view, which Animated marks with this prop, gets new props on every frame.
  const isStill = ({ props }) => !('collapsable' in props);
  const parts = () => screen.UNSAFE_getByType(MapScreen).findAll(isStill);
  const oldProps = new Set(parts().map(({ props }) => props));
  return () => parts().filter(({ props }) => !oldProps.has(props));
}

/** Drops the timers that the screen starts, so that no clock or address redraws it meanwhile. */
async function showWithoutTimers(phone) {
  let isMounting = false;
  const after = (ms, task) => (isMounting ? () => undefined : world.clock.after(ms, task));
  phone.ports.clock = { ...world.clock, after };
  await phone.restart();
  await syncAll(phone);
  isMounting = true;
  show(phone);
  isMounting = false;
}

function ownerOf(node) {
  if (!node) return 'the rest of the screen';
  const { member, members = member && [member] } = node.props;
  return members?.map(({ name }) => name).join() ?? ownerOf(node.parent);
}

it("redraws only that member's pin and row for an incoming point", async () => {
  const [ada, ben, cleo] = await world.circleOf(3);
  await cleo.moveTo(OFFICE);
  await ben.moveTo(SCHOOL);
  ben.goOffline();
  await ben.moveTo(PARK);
  await syncAll(ada, cleo);
  await showWithoutTimers(ada);
  await screen.findByLabelText(/^Ben on the map/);
  const pinBefore = ada.positionOf(ben);
  const redrawn = watchRedraws();

  await ben.goOnline();

  await waitFor(() => expect(ada.positionOf(ben)).not.toBe(pinBefore));
  await waitFor(() => expect(redrawn()).not.toHaveLength(0));
  expect(new Set(redrawn().map(ownerOf))).toEqual(new Set(['Ben']));
});
