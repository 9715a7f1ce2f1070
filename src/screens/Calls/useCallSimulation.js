import { useState } from 'react';
import { useSimulateCallQuery } from '../../api/callsApi';

/** The server keeps no state for a simulation, so each request carries every utterance so far. */
export function useCallSimulation(script) {
  const [utterances, setUtterances] = useState([]);
  const query = useSimulateCallQuery({ ...script, utterances });
  const isAwaitingReply = query.currentData === undefined;
  const pendingTurns = isAwaitingReply
    ? utterances.slice(-1).map((text) => ({ speaker: 'caller', text }))
    : [];

  return {
    query,
    isAwaitingReply,
    turns: [...(query.data?.turns ?? []), ...pendingTurns],
    sendUtterance: (text) => setUtterances([...utterances, text]),
    restartCall: () => setUtterances([]),
  };
}
