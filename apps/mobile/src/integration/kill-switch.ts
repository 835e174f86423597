const UNSWITCHED = ['primitives', 'inviteCost', 'platform'];

/**
 * Wraps a phone's ports for one launch of the app. After `kill()` that launch can neither reach
 * the phone nor hear from it, which is all that a killed process amounts to.
 */
export function withKillSwitch(ports) {
  let isAlive = true;

  function whileAlive(fn, afterwards) {
    return (...args) => (isAlive ? fn(...args.map(switchListener)) : afterwards);
  }

  function switchListener(value) {
    return typeof value === 'function' ? whileAlive(value) : value;
  }

  function switchPort(name, port) {
    if (UNSWITCHED.includes(name)) return port;
    if (typeof port === 'function') return whileAlive(port);
    const isSynchronous = name === 'storage' || name === 'clock';
    const afterwards = isSynchronous ? undefined : new Promise(() => {});
    return new Proxy(port, {
      get: (_, key) =>
        typeof port[key] === 'function'
          ? whileAlive((...args) => port[key](...args), afterwards)
          : port[key],
    });
  }

  const entries = Object.entries(ports).map(([name, port]) => [name, switchPort(name, port)]);
  return { ports: Object.fromEntries(entries), kill: () => (isAlive = false) };
}
