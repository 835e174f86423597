import { setTimeout as sleep } from 'node:timers/promises';
import { createJumpingClock } from '@homeport/api/dev/jumping-clock';
import { startKillableRelay } from '@homeport/api/dev/killable-relay';
import { END_OF_TIME, MINUTE_MS, SECOND_MS } from '@homeport/shared';
import { invite, syncAll } from '../family';
import { audit } from './audit';
import { createDice } from './dice';
import { callOff, resume, playOneRound } from './doings';
import { FAULTS } from './faults';
import { mayBeStalled, startShakyPhone } from './shaky-phone';

const NAMES = ['Ada', 'Ben', 'Cleo', 'Dara'];
const ROUND_MS = 5 * SECOND_MS;
const LONGEST_FAULT_ROUNDS = 12;
/** A round waits this long for its traffic, in real time. What is slower overlaps the next. */
const PATIENCE_MS = SECOND_MS;
const RECOVERY_STEPS = 20;
const RECONNECT_MS = 100;

/**
 * Has families use the real app against the real server while faults strike, until they have sent
 * `events` points, messages, reactions and alerts. The seed fixes the script, but not the timing.
 */
export async function soak({ seed, events, circles, roundsPerFault }) {
  const clock = createJumpingClock(Date.now());
  const relay = await startKillableRelay(clock);
  const world = { clock, relay, dice: createDice(seed), families: [], phones: [] };
  try {
    while (world.families.length < circles) world.families.push(await startFamily(world));
    const faults = await playRounds(world, { seed, events, roundsPerFault });
    const findings = await recover(world);
    if (relay.crashes > 0) findings.push(`the server crashed ${relay.crashes} times`);
    return { sent: tally(world), faults, findings };
  } finally {
    for (const phone of world.phones) phone.kill();
    clock.stop();
    await relay.dispose();
  }
}

async function startFamily(world) {
  const phones = await Promise.all(NAMES.map((name) => startShakyPhone(world, name)));
  world.phones.push(...phones);
  const [creator, ...joiners] = phones;
  await creator.app.membership.create('Family');
  for (const joiner of joiners) await invite(creator, joiner);
  await syncAll(...phones);
  for (const { app } of phones) app.uploads.goLive('soak', { untilTs: END_OF_TIME });
  const ledger = { points: [], messages: [], reactions: [], alerts: [] };
  return { phones, ledger, startTs: world.clock.now() };
}

/** Gives how often each fault struck. They take turns, so that a short soak meets them all. */
async function playRounds(world, { seed, events, roundsPerFault }) {
  const names = Object.keys(FAULTS);
  const struck = Object.fromEntries(names.map((name) => [name, 0]));
  const script = createDice(`script ${seed}`);
  const sentCount = () => Object.values(tally(world)).reduce((sum, count) => sum + count);
  let endings = [];

  for (let round = 0; round < events && sentCount() < events; round++) {
    passTime(world, ROUND_MS);
    for (const { phones, ledger } of world.families) {
      for (const phone of phones) playOneRound(phone, ledger, script);
    }
    if (round % roundsPerFault === 0) {
      const name = names[(round / roundsPerFault) % names.length];
      const end = await FAULTS[name](world, script.pick(world.phones));
      endings.push({ end, round: round + 1 + script.below(LONGEST_FAULT_ROUNDS) });
      struck[name]++;
    }
    await settle(world);
    for (const ending of endings) if (ending.round === round) await ending.end?.();
    endings = endings.filter((ending) => ending.round > round);
  }

  for (const { end } of endings) await end?.();
  return struck;
}

/** No one wakes the apps. Their own retries have to bring them level, within ten minutes. */
async function recover(world) {
  let findings;
  for (const phone of world.phones) phone.ports.locator.reading = undefined;
  for (let step = 0; step < RECOVERY_STEPS && findings?.length !== 0; step++) {
    passTime(world, MINUTE_MS / 2);
    for (const phone of world.phones) [callOff, resume].forEach((doing) => doing(phone));
    await sleep(RECONNECT_MS);
    await settle(world);
    findings = world.families.flatMap(audit);
  }
  return findings;
}

function passTime({ clock, relay }, ms) {
  clock.jump(ms);
  relay.tellTime();
}

function settle({ phones }) {
  const settled = phones.filter((phone) => !mayBeStalled(phone)).map((phone) => phone.settle());
  const giveUp = sleep(PATIENCE_MS, undefined, { ref: false });
  return Promise.race([Promise.all([sleep(1), ...settled]), giveUp]);
}

function tally({ families }) {
  const count = (kind) => families.reduce((sum, { ledger }) => sum + ledger[kind].length, 0);
  return Object.fromEntries(Object.keys(families[0].ledger).map((kind) => [kind, count(kind)]));
}
