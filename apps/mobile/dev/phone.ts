import { launch } from '../src/native/launch';
import type { Launching } from '../src/native/launching';
import { createNativePorts, type PhonePorts } from '../src/native/ports';
import { createNativeViews } from '../src/native/views';
import { createStandInBilling } from './stand-ins/billing';
import { createStandInPush } from './stand-ins/push';
import { createMemoryStorage } from './stand-ins/storage';

/** A debug build has the real phone, but neither an app store nor a push service. */
function createDebugPorts(launching: Launching): PhonePorts {
  const ports = createNativePorts(launching);
  return {
    ...ports,
    billing: createStandInBilling(ports.clock, createMemoryStorage()),
    push: createStandInPush(ports.network, ports.notifier),
  };
}

launch(createDebugPorts, createNativeViews());
