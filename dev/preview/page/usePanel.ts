import { SECOND } from '@mitaine/contract';
import { useCallback, useEffect, useRef, useState } from 'react';
import type {
  PanelMessage,
  PanelPath,
  PanelRequest,
  PanelState,
} from '../../demo/panel-protocol';

const PATH: PanelPath = '/demo/panel';

/** The demo's state, or undefined while it does not answer. The socket reopens by itself. */
export function usePanel() {
  const [state, setState] = useState<PanelState>();
  const [refusal, setRefusal] = useState<string>();
  const [attempt, setAttempt] = useState(0);
  const current = useRef<WebSocket>(null);

  useEffect(() => {
    let retry: ReturnType<typeof setTimeout>;
    const socket = new WebSocket(PATH);
    socket.onmessage = (event: MessageEvent<string>) => {
      const message = JSON.parse(event.data) as PanelMessage;
      if (message.type === 'state') setState(message.state);
      if (message.type === 'refused') setRefusal(message.reason);
    };
    socket.onclose = () => {
      setState(undefined);
      retry = setTimeout(() => setAttempt(attempt + 1), SECOND);
    };
    current.current = socket;
    return () => {
      clearTimeout(retry);
      socket.onclose = null;
      socket.close();
    };
  }, [attempt]);

  const send = useCallback((request: PanelRequest) => {
    setRefusal(undefined);
    current.current?.send(JSON.stringify(request));
  }, []);

  return { state, refusal, send };
}
