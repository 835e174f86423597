import { SECOND_MS } from '@homeport/shared';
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

/** So that the labels that count minutes do not redraw meanwhile. */
async function stopSlowTimers(phone) {
  const after = (ms, task) => (ms > SECOND_MS ? () => undefined : world.clock.after(ms, task));
  phone.ports.clock = { ...world.clock, after };
  await phone.restart();
  await syncAll(phone);
}

function ownerOf(node) {
  return node ? (node.props.member?.name ?? ownerOf(node.parent)) : 'the rest of the screen';
}

it("redraws only that member's pin and row for an incoming point", async () => {
  const [ada, ben, cleo] = await world.circleOf(3);
  await cleo.moveTo(OFFICE);
  await ben.moveTo(SCHOOL);
  ben.goOffline();
  await ben.moveTo(PARK);
  await syncAll(ada, cleo);
  await stopSlowTimers(ada);
  show(ada);
  await screen.findByLabelText(/^Ben on the map/);
  const pinBefore = ada.positionOf(ben);
  const redrawn = watchRedraws();

  await ben.goOnline();

  await waitFor(() => expect(ada.positionOf(ben)).not.toBe(pinBefore));
  await waitFor(() => expect(redrawn()).not.toHaveLength(0));
  expect(new Set(redrawn().map(ownerOf))).toEqual(new Set(['Ben']));
});
