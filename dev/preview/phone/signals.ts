import { channelOf, type PhoneSignals } from './protocol';

export function signalPhone<Name extends keyof PhoneSignals>(
  name: Name,
  payload: PhoneSignals[Name],
) {
  const channel = new BroadcastChannel(channelOf(name));
  channel.postMessage(payload);
  channel.close();
}

/** Listens until the returned function is called. */
export function onSignal<Name extends keyof PhoneSignals>(
  name: Name,
  listener: (payload: PhoneSignals[Name]) => void,
) {
  const channel = new BroadcastChannel(channelOf(name));
  channel.onmessage = (event: MessageEvent<PhoneSignals[Name]>) =>
    listener(event.data);
  return () => channel.close();
}
