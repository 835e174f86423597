import { launch } from '../src/native/launch';
import type { Launching } from '../src/native/launching';
import { createNativePorts, type PhonePorts } from '../src/native/ports';
import { createNativeViews } from '../src/native/views';
import { createStandInPush } from './stand-ins/push';

/** A debug build has the real phone, but neither a store nor a push service. */
function createDebugPorts(launching: Launching): PhonePorts {
  const ports = createNativePorts(launching);
  return { ...ports, push: createStandInPush(ports.network, ports.notifier) };
}

launch(createDebugPorts, createNativeViews());
